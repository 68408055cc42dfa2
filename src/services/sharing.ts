export type SharedFileType = 'jpeg' | 'pdf' | 'zip' | 'text';

export interface Sharing {
  /** Resolves when the share sheet closes, whether or not the user shared the file. */
  shareFile(uri: string, fileType: SharedFileType): Promise<void>;
}
