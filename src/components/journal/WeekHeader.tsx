import { useSizeComparison } from '@/hooks/content/useSizeComparison';
import { formatDateRange } from '@/lib/dates/formatDate';
import { getWeekDateRange } from '@/lib/pregnancy/gestation';
import type { PregnancyView } from '@/lib/pregnancy/pregnancyView';

import { openKeepsake } from './journalRoutes';
import { TimelineHeader } from './TimelineLayout';

export function WeekHeader({ view, week }: { view: PregnancyView; week: number }) {
  const { illustration } = useSizeComparison(week);
  const isCurrentWeek = week === view.countdown?.age.week;

  return (
    <TimelineHeader
      marker={view.isQuiet ? null : illustration}
      title={`Week ${week}`}
      caption={formatDateRange(getWeekDateRange(view.lmpDate, week))}
      tag={isCurrentWeek ? 'This week' : undefined}
      isHighlighted={isCurrentWeek}
      keepsakeAction={{
        label: `Make a keepsake of week ${week}`,
        onPress: () => openKeepsake(view.id, { week }),
      }}
    />
  );
}
