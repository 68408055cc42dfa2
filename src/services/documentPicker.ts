export interface DocumentPicker {
  /** Resolves to the URI of a readable file, or to `null` when the user cancels. */
  pickFile(): Promise<string | null>;
}
