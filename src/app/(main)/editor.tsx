import { Redirect, useLocalSearchParams } from 'expo-router';
import { useMemo } from 'react';

import { EntryEditor } from '@/components/editor/EntryEditor';
import { NotFoundScreen } from '@/components/shell/NotFoundScreen';
import { usePregnancyView } from '@/hooks/pregnancy/usePregnancyView';
import { useAppContext } from '@/hooks/useAppContext';
import { getDraftForEntry, getDraftForNewEntry } from '@/lib/journal/findDraft';

export default function EditorRoute() {
  const context = useAppContext();
  const { entryId, date } = useLocalSearchParams<{ entryId?: string; date?: string }>();
  const initialDraft = useMemo(
    () => (entryId ? getDraftForEntry(context, entryId) : getDraftForNewEntry(context, date)),
    [context, entryId, date],
  );
  const view = usePregnancyView(initialDraft?.pregnancyId);

  if (!initialDraft || !view) return <NotFoundScreen />;
  if (view.isArchived) return <Redirect href={`/entry/${initialDraft.entryId}`} />;
  return <EntryEditor key={initialDraft.entryId} view={view} initialDraft={initialDraft} />;
}
