/** A cache copy of a picked file. The caller deletes it. */
export interface PickedPhoto {
  /** Empty when the picker made no copy. */
  uri: string;
  fileName: string | null;
  /** Not positive when the picker could not read the file. */
  width: number;
  height: number;
  exif: Record<string, unknown> | null;
}

/** Cancelling resolves to an empty list. */
export interface PhotoPicker {
  /** Without `selectionLimit`, any number of photos can be selected. */
  pickPhotos(selectionLimit?: number): Promise<PickedPhoto[]>;
  requestCameraPermission(): Promise<boolean>;
  takePhoto(): Promise<PickedPhoto[]>;
  /** The result of a picker that was open when Android destroyed the activity. */
  getPendingPhotos(): Promise<PickedPhoto[]>;
}
