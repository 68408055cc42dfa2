import { useDeferredValue, useState } from 'react';
import { StyleSheet } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { Column } from '@/components/ui/Layout';
import { Notice } from '@/components/ui/Notice';
import { ScreenFrame } from '@/components/ui/Screen';
import { SCREEN_GUTTER, SPACING } from '@/constants/theme';
import { useEntries } from '@/hooks/journal/useEntries';
import { useIsCompactLayout } from '@/hooks/useIsCompactLayout';
import type { PregnancyView } from '@/lib/pregnancy/pregnancyView';
import type { JournalFilter } from '@/types/journal';

import { AddEntryButton } from './AddEntryButton';
import { DraftBanner } from './DraftBanner';
import { FilterBar } from './FilterBar';
import { JournalHeader } from './JournalHeader';
import { SearchBar } from './SearchBar';
import { SearchResults } from './SearchResults';
import { Timeline } from './Timeline';

interface JournalScreenProps {
  view: PregnancyView;
  filter: JournalFilter;
  onFilterChange(filter: JournalFilter): void;
  initialEntryId?: string;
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
  // On a narrow screen the filter chips need the whole row.
  const isCompact = useIsCompactLayout();
  const searchButton = query === null && (
    <IconButton icon="search" label="Search" onPress={() => setQuery('')} />
  );

  return (
    <ScreenFrame>
      <JournalHeader view={view} entries={entries}>
        {isCompact && searchButton}
      </JournalHeader>
      {query === null ? (
        <FilterBar view={view} filter={filter} onChange={onFilterChange}>
          {!isCompact && searchButton}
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
