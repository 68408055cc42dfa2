import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { ActionButton } from '@/components/ui/ActionButton';
import { IconButton } from '@/components/ui/IconButton';
import { PageHeader } from '@/components/ui/PageHeader';
import { useIsCompactLayout } from '@/hooks/useIsCompactLayout';
import { formatJournalCounts } from '@/lib/journal/journalCounts';
import { getJournalTitle } from '@/lib/pregnancy/pregnancyTitles';
import type { PregnancyView } from '@/lib/pregnancy/pregnancyView';
import type { Entry } from '@/types/journal';

import { openBook } from './journalRoutes';

// A longer name would push the word "journal" out of the title.
const MAX_TITLE_NAME_LENGTH = 16;

const IMPORT_ACTION = {
  label: 'Import photos',
  icon: 'download',
  onPress: () => router.navigate('/import'),
} as const;

interface JournalHeaderProps {
  view: PregnancyView;
  entries: Entry[];
  /** A control before the main action. */
  children: ReactNode;
}

function MainAction({ view }: { view: PregnancyView }) {
  const isCompact = useIsCompactLayout();
  if (view.isArchived)
    return <IconButton icon="book-open" label="Make a book" onPress={() => openBook(view.id)} />;
  if (isCompact) return <IconButton {...IMPORT_ACTION} color="teal" />;
  return <ActionButton {...IMPORT_ACTION} variant="tonal" size="small" />;
}

export function JournalHeader({ view, entries, children }: JournalHeaderProps) {
  return (
    <PageHeader
      navigation={view.isArchived ? 'back' : 'none'}
      caption={entries.length > 0 ? formatJournalCounts(entries) : 'Week by week'}
      title={view.babyName.length > MAX_TITLE_NAME_LENGTH ? 'Journal' : getJournalTitle(view)}
      actions={
        <>
          {children}
          <MainAction view={view} />
        </>
      }
    />
  );
}
