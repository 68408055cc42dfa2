import { memo } from 'react';

import { formatDate } from '@/lib/dates/formatDate';
import type { TimelineRow } from '@/lib/journal/timeline';
import { TRIMESTER_DETAILS } from '@/lib/pregnancy/gestation';
import type { PregnancyView } from '@/lib/pregnancy/pregnancyView';
import { isolateText } from '@/lib/text';

import { EmptyJournalCard } from './EmptyJournalCard';
import { EmptyWeek } from './EmptyWeek';
import { EntryCard } from './EntryCard';
import { openKeepsake } from './journalRoutes';
import { SectionBanner } from './SectionBanner';
import { TimelineHeader, TimelineIndent } from './TimelineLayout';
import { WeekHeader } from './WeekHeader';

export const TimelineItem = memo(function TimelineItem({
  view,
  row,
}: {
  view: PregnancyView;
  row: TimelineRow;
}) {
  switch (row.type) {
    case 'trimester':
      return (
        <SectionBanner
          title={TRIMESTER_DETAILS[row.trimester].name}
          onMakeKeepsake={() => openKeepsake(view.id, { trimester: row.trimester })}
        />
      );
    case 'week':
      return <WeekHeader view={view} week={row.week} />;
    case 'entry':
      return (
        <TimelineIndent>
          <EntryCard entry={row.entry} />
        </TimelineIndent>
      );
    case 'emptyWeek':
      return (
        <TimelineIndent>
          <EmptyWeek view={view} week={row.week} />
        </TimelineIndent>
      );
    case 'emptyJournal':
      return (
        <TimelineIndent>
          <EmptyJournalCard view={view} week={row.week} filter={row.filter} />
        </TimelineIndent>
      );
    case 'dueDate':
      return (
        <TimelineHeader
          marker="bassinet"
          title="Due date"
          caption={formatDate(view.dueDate, 'weekdayWithYear')}
        />
      );
    case 'birth':
      return (
        <TimelineHeader
          marker="baby-booties"
          isHighlighted
          title={`${isolateText(view.babyName) || 'Your baby'} arrived`}
          caption={formatDate(row.birth.date, 'weekdayWithYear')}
          keepsakeAction={{
            label: 'Make a birth announcement',
            onPress: () => openKeepsake(view.id, { birth: 'true' }),
          }}
        />
      );
    case 'uncountedHeader':
      return <SectionBanner title="Since then" />;
  }
});
