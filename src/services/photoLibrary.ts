export interface PhotoLibrary {
  requestWritePermission(): Promise<boolean>;
  /** `uri` needs a file extension, from which both platforms read the media type. */
  saveImage(uri: string): Promise<void>;
}
