export interface DocumentPicker {
  /** Resolves to the URI of a cache copy that the caller deletes, or to `null` on cancel. */
  pickFile(): Promise<string | null>;
}
