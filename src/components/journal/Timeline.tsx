import { FlashList } from '@shopify/flash-list';
import { useMemo } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { EmptyView } from '@/components/ui/EmptyView';
import { SCREEN_GUTTER } from '@/constants/theme';
import { filterEntries } from '@/lib/journal/filterEntries';
import { searchEntries } from '@/lib/journal/searchEntries';
import {
  buildSearchRows,
  buildTimelineRows,
  findInitialRowIndex,
  getRowKey,
  type TimelineRow,
} from '@/lib/journal/timeline';
import type { PregnancyView } from '@/lib/pregnancy/pregnancyView';
import type { Entry, JournalFilter } from '@/types/journal';

import { ADD_BUTTON_SIZE } from './AddEntryButton';
import { TimelineItem } from './TimelineItem';

interface TimelineListProps {
  view: PregnancyView;
  rows: TimelineRow[];
  initialIndex?: number;
}

function TimelineList({ view, rows, initialIndex }: TimelineListProps) {
  return (
    <FlashList
      data={rows}
      renderItem={({ item }) => <TimelineItem view={view} row={item} />}
      keyExtractor={getRowKey}
      getItemType={(row) => row.type}
      initialScrollIndex={initialIndex}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={styles.content}
    />
  );
}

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

const styles = StyleSheet.create({
  content: { paddingBottom: ADD_BUTTON_SIZE + 2 * SCREEN_GUTTER },
});
