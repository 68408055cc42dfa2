/** Every write creates missing parent directories. Directory URIs end with a slash. */
export interface FileStore {
  /** Changes between launches on iOS, so it must never be stored. */
  documentDirectory: string;
  cacheDirectory: string;
  /** Resolves to an empty list when the directory does not exist. */
  listFileNames(directoryUri: string): Promise<string[]>;
  /** Resolves to `null` when the file does not exist. */
  getFileSize(uri: string): Promise<number | null>;
  calculateHash(uri: string): Promise<string>;
  readText(uri: string): Promise<string>;
  readBase64(uri: string): Promise<string>;
  /** Resolves to fewer than `length` bytes at the end of the file. */
  readBytes(uri: string, offset: number, length: number): Promise<Uint8Array>;
  /** Never leaves partial content at `uri`. */
  writeText(uri: string, text: string): Promise<void>;
  /** Creates the file when it does not exist. An interruption can leave partial content. */
  appendBytes(uri: string, bytes: Uint8Array): Promise<void>;
  /** Replaces an existing destination. */
  moveFile(sourceUri: string, destinationUri: string): Promise<void>;
  /** Does nothing when the file does not exist. */
  deleteFile(uri: string): Promise<void>;
  /** Does nothing when the directory does not exist. */
  deleteDirectory(directoryUri: string): Promise<void>;
}
