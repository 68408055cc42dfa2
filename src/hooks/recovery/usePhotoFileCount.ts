import { useEffect, useState } from 'react';

import { useAppContext } from '@/hooks/useAppContext';
import { listPhotoFileNames } from '@/lib/storage/photoDirectory';

/** `null` while the photo directory is being listed, and when it cannot be listed. */
export function usePhotoFileCount(): number | null {
  const { fileStore } = useAppContext().services;
  const [photoCount, setPhotoCount] = useState<number | null>(null);

  useEffect(() => {
    listPhotoFileNames(fileStore).then(
      (fileNames) => setPhotoCount(fileNames.length),
      () => setPhotoCount(null),
    );
  }, [fileStore]);

  return photoCount;
}
