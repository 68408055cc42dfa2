import { router } from 'expo-router';
import { useDeferredValue, useState } from 'react';
import { StyleSheet } from 'react-native';

import { ActionButton } from '@/components/ui/ActionButton';
import { IconButton } from '@/components/ui/IconButton';
import { Column } from '@/components/ui/Layout';
import { Notice } from '@/components/ui/Notice';
import { PageHeader } from '@/components/ui/PageHeader';
import { ScreenFrame } from '@/components/ui/Screen';
import { SCREEN_GUTTER, SPACING } from '@/constants/theme';
import { useEntries } from '@/hooks/useEntries';
import { useIsCompactLayout } from '@/hooks/useIsCompactLayout';
import { formatJournalCounts } from '@/lib/journal/journalCounts';
import { getJournalTitle } from '@/lib/pregnancy/pregnancyTitles';
import type { PregnancyView } from '@/lib/pregnancy/pregnancyView';
import type { JournalFilter } from '@/types/journal';

import { AddEntryButton } from './AddEntryButton';
import { DraftBanner } from './DraftBanner';
import { FilterBar } from './FilterBar';
import { openBook } from './journalRoutes';
import { SearchBar } from './SearchBar';
import { SearchResults, Timeline } from './Timeline';

interface JournalScreenProps {
  view: PregnancyView;
  filter: JournalFilter;
  onFilterChange(filter: JournalFilter): void;
  initialEntryId?: string;
}

function ImportButton() {
  const props = {
    label: 'Import photos',
    icon: 'download',
    onPress: () => router.navigate('/import'),
  } as const;
  return useIsCompactLayout() ? (
    <IconButton {...props} color="teal" />
  ) : (
    <ActionButton {...props} variant="tonal" size="small" />
  );
}

export function JournalScreen({
  view,
  filter,
  onFilterChange,
  initialEntryId,
}: JournalScreenProps) {
  const entries = useEntries(view.id);
  // `null` while the search bar is closed.
  const [query, setQuery] = useState<string | null>(null);
  const deferredQuery = useDeferredValue(query?.trim());

  return (
    <ScreenFrame>
      <PageHeader
        navigation={view.isArchived ? 'back' : 'none'}
        caption={formatJournalCounts(entries)}
        title={getJournalTitle(view)}
        actions={
          view.isArchived ? (
            <IconButton icon="book-open" label="Make a book" onPress={() => openBook(view.id)} />
          ) : (
            <ImportButton />
          )
        }
      />
      {query === null ? (
        <FilterBar view={view} filter={filter} onChange={onFilterChange}>
          <IconButton icon="search" label="Search" onPress={() => setQuery('')} />
        </FilterBar>
      ) : (
        <SearchBar query={query} onChange={setQuery} onClose={() => setQuery(null)} />
      )}
      {view.isArchived ? (
        <Column style={styles.banner}>
          <Notice tone="teal" icon="archive" message="Archived and read-only" />
        </Column>
      ) : (
        <DraftBanner pregnancyId={view.id} style={styles.banner} />
      )}
      {deferredQuery ? (
        <SearchResults view={view} entries={entries} query={deferredQuery} />
      ) : (
        <Timeline view={view} entries={entries} filter={filter} initialEntryId={initialEntryId} />
      )}
      {!view.isArchived && query === null && <AddEntryButton />}
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  banner: { marginHorizontal: SCREEN_GUTTER, marginBottom: SPACING.sm },
});
