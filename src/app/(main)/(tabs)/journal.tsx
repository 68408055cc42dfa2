import { JournalScreen } from '@/components/journal/JournalScreen';
import { NoPregnancyScreen } from '@/components/shell/NoPregnancyScreen';
import { useJournalFilter } from '@/hooks/journal/useJournalFilter';
import { useActivePregnancyView } from '@/hooks/pregnancy/usePregnancyView';

export default function JournalRoute() {
  const view = useActivePregnancyView();
  const { filter, setFilter, revealedEntry } = useJournalFilter();

  if (!view) return <NoPregnancyScreen title="Journal" />;
  return (
    <JournalScreen
      // Each save closes the search and opens the timeline at the saved entry.
      key={`${view.id}:${revealedEntry?.updatedAt}`}
      view={view}
      filter={filter}
      onFilterChange={setFilter}
      initialEntryId={revealedEntry?.id}
    />
  );
}
