import { createStore } from 'zustand/vanilla';

import type { PickedPhoto } from '@/services/photoPicker';

/** Passes a picker result that was recovered at launch to Bulk Import, which empties the store. */
export function createPendingImportStore() {
  return createStore<{ pickedPhotos: PickedPhoto[] }>(() => ({
    pickedPhotos: [],
  }));
}
