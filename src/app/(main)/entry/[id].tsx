import { useLocalSearchParams } from 'expo-router';

import { EntryPage } from '@/components/journal/EntryPage';
import { NotFoundScreen } from '@/components/shell/NotFoundScreen';
import { useEntry } from '@/hooks/journal/useEntries';
import { usePregnancyView } from '@/hooks/pregnancy/usePregnancyView';

export default function EntryRoute() {
  const entry = useEntry(useLocalSearchParams<{ id: string }>().id);
  const view = usePregnancyView(entry?.pregnancyId);
  return entry && view ? <EntryPage view={view} entry={entry} /> : <NotFoundScreen />;
}
