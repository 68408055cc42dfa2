import { Redirect, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

import { JournalScreen } from '@/components/journal/JournalScreen';
import { NotFoundScreen } from '@/components/shell/NotFoundScreen';
import { usePregnancyView } from '@/hooks/pregnancy/usePregnancyView';
import type { JournalFilter } from '@/types/journal';

export default function ArchivedJournalRoute() {
  const view = usePregnancyView(useLocalSearchParams<{ id: string }>().id);
  const [filter, setFilter] = useState<JournalFilter>({ type: 'all' });

  if (!view) return <NotFoundScreen />;
  if (!view.isArchived) return <Redirect href="/journal" />;
  return <JournalScreen view={view} filter={filter} onFilterChange={setFilter} />;
}
