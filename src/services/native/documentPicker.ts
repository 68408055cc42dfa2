import { getDocumentAsync } from 'expo-document-picker';

import type { DocumentPicker } from '../documentPicker';

export const nativeDocumentPicker: DocumentPicker = {
  async pickFile() {
    const result = await getDocumentAsync({ copyToCacheDirectory: true });
    return result.assets?.[0]?.uri ?? null;
  },
};
