export interface PhotoLibrary {
  requestWritePermission(): Promise<boolean>;
  saveImage(uri: string): Promise<void>;
}
