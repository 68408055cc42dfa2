import { useMemo } from 'react';

import { listGalleryPhotos, type EntryPhoto } from '@/lib/gallery/galleryPhotos';
import { filterEntries } from '@/lib/journal/filterEntries';
import type { PregnancyView } from '@/lib/pregnancy/pregnancyView';

import { useEntries } from '../useEntries';
import { useJournalFilter } from '../useJournalFilter';

/** The photos that match the shared filter, newest first. */
export function useGalleryPhotos(view: PregnancyView): EntryPhoto[] {
  const entries = useEntries(view.id);
  const { filter } = useJournalFilter();
  return useMemo(
    () => listGalleryPhotos(filterEntries(view, entries, filter)),
    [view, entries, filter],
  );
}
