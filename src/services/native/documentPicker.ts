import { getDocumentAsync } from 'expo-document-picker';

import type { DocumentPicker } from '../documentPicker';

export const nativeDocumentPicker: DocumentPicker = {
  async pickFile() {
    // Providers disagree on the MIME type of a zip, so a `type` filter could hide a backup. Without
    // the copy, Android returns a `content://` URI of the user's own file, which may not be seekable.
    const result = await getDocumentAsync({ copyToCacheDirectory: true });
    return result.assets?.[0]?.uri ?? null;
  },
};
