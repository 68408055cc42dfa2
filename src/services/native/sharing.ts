import { shareAsync, type SharingOptions } from 'expo-sharing';

import type { SharedFileType, Sharing } from '../sharing';

const OPTIONS_BY_FILE_TYPE: Record<SharedFileType, SharingOptions> = {
  jpeg: { mimeType: 'image/jpeg', UTI: 'public.jpeg' },
  pdf: { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' },
  zip: { mimeType: 'application/zip', UTI: 'public.zip-archive' },
  text: { mimeType: 'text/plain', UTI: 'public.plain-text' },
};

export const nativeSharing: Sharing = {
  shareFile: (uri, fileType) => shareAsync(uri, OPTIONS_BY_FILE_TYPE[fileType]),
};
