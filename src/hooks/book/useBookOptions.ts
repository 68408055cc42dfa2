import { useMemo, useState } from 'react';

import { useContentContext } from '@/hooks/content/useContentContext';
import { useEntries } from '@/hooks/journal/useEntries';
import { useAppContext } from '@/hooks/useAppContext';
import type { BookOptions } from '@/lib/book/bookOptions';
import { getDefaultPaper } from '@/lib/book/paper';
import { listVolumes, type Volume } from '@/lib/book/volumes';
import type { PregnancyView } from '@/lib/pregnancy/pregnancyView';

/** `options` is `null` while the journal has no entries. */
export function useBookOptions(view: PregnancyView) {
  const { printer } = useAppContext().services;
  const entries = useEntries(view.id);
  const contentContext = useContentContext(view);
  const [paper, selectPaper] = useState(() => getDefaultPaper(printer.getRegionCode()));
  const [volumeName, setVolumeName] = useState('');

  const volumes = useMemo(() => listVolumes(view, entries), [view, entries]);
  const volume = volumes.find(({ name }) => name === volumeName) ?? volumes[0];
  const options: BookOptions | null = volume ? { ...contentContext, volume, paper } : null;
  const selectVolume = ({ name }: Volume) => setVolumeName(name);

  return { options, volumes, selectVolume, selectPaper };
}
