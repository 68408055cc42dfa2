import { useMemo } from 'react';

import { filterEntries } from '@/lib/journal/filterEntries';
import { buildTimelineRows, findInitialRowIndex } from '@/lib/journal/timeline';
import type { PregnancyView } from '@/lib/pregnancy/pregnancyView';
import type { Entry, JournalFilter } from '@/types/journal';

import { TimelineList } from './TimelineList';

interface TimelineProps {
  view: PregnancyView;
  entries: Entry[];
  filter: JournalFilter;
  initialEntryId?: string;
}

export function Timeline({ view, entries, filter, initialEntryId }: TimelineProps) {
  const rows = useMemo(
    () => buildTimelineRows(view, filterEntries(view, entries, filter), filter),
    [view, entries, filter],
  );
  // The key opens each filter at its own initial row.
  return (
    <TimelineList
      key={JSON.stringify(filter)}
      view={view}
      rows={rows}
      initialIndex={findInitialRowIndex(view, rows, initialEntryId)}
    />
  );
}
