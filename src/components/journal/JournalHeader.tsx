import type { ReactNode } from 'react';

import { HeaderButton } from '@/components/ui/HeaderButton';
import { PageHeader } from '@/components/ui/PageHeader';
import { formatJournalCounts } from '@/lib/journal/journalCounts';
import { getJournalTitle } from '@/lib/pregnancy/pregnancyTitles';
import type { PregnancyView } from '@/lib/pregnancy/pregnancyView';
import type { Entry } from '@/types/journal';

import { IMPORT_ACTION } from './journalRoutes';

// A longer name would push the word "journal" out of the title.
const MAX_TITLE_NAME_LENGTH = 16;

interface JournalHeaderProps {
  view: PregnancyView;
  entries: Entry[];
  /** A control before the main action. */
  children: ReactNode;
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
          {!view.isArchived && <HeaderButton {...IMPORT_ACTION} />}
        </>
      }
    />
  );
}
