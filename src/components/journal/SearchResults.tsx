import { useMemo } from 'react';
import { ScrollView } from 'react-native';

import { EmptyView } from '@/components/ui/EmptyView';
import { searchEntries } from '@/lib/journal/searchEntries';
import { buildSearchRows } from '@/lib/journal/timeline';
import type { PregnancyView } from '@/lib/pregnancy/pregnancyView';
import type { Entry } from '@/types/journal';

import { TimelineList } from './TimelineList';

/** Searches the whole journal, whatever the filter. */
export function SearchResults({
  view,
  entries,
  query,
}: {
  view: PregnancyView;
  entries: Entry[];
  query: string;
}) {
  const rows = useMemo(
    () => buildSearchRows(view, searchEntries(entries, query)),
    [view, entries, query],
  );
  if (rows.length > 0) return <TimelineList key={query} view={view} rows={rows} />;
  return (
    <ScrollView tabIndex={0} keyboardDismissMode="on-drag">
      <EmptyView
        illustration="magnifying-glass"
        title="Nothing found"
        message="No entry has those words. Try fewer or different ones."
      />
    </ScrollView>
  );
}
