import { useMemo } from 'react';

import { useEntries } from '@/hooks/journal/useEntries';
import { useJournalFilter } from '@/hooks/journal/useJournalFilter';
import { listGalleryPhotos, type EntryPhoto } from '@/lib/gallery/galleryPhotos';
import { filterEntries } from '@/lib/journal/filterEntries';
import type { PregnancyView } from '@/lib/pregnancy/pregnancyView';

/** The photos that match the shared filter, newest first. */
export function useGalleryPhotos(view: PregnancyView): EntryPhoto[] {
  const entries = useEntries(view.id);
  const { filter } = useJournalFilter();
  return useMemo(
    () => listGalleryPhotos(filterEntries(view, entries, filter)),
    [view, entries, filter],
  );
}
