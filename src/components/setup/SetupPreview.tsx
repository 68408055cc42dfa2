import { StyleSheet } from 'react-native';

import { IllustratedText } from '@/components/ui/IllustratedText';
import { SurfaceCard } from '@/components/ui/SurfaceCard';
import { SPACING } from '@/constants/theme';
import { useChangeAnnouncement } from '@/hooks/useAnnouncement';
import { useSizeComparison } from '@/hooks/content/useSizeComparison';
import { useToday } from '@/hooks/useToday';
import { formatDate } from '@/lib/dates/formatDate';
import {
  calculateDueDate,
  calculateGestationalAge,
  formatLongAge,
} from '@/lib/pregnancy/gestation';
import type { CalendarDate } from '@/types/common';

function formatDueDate(lmpDate: CalendarDate): string {
  return `Due ${formatDate(calculateDueDate(lmpDate), 'weekdayWithYear')}`;
}

function DatedPreview({ lmpDate }: { lmpDate: CalendarDate }) {
  const today = useToday();
  const age = calculateGestationalAge(lmpDate, today);
  return (
    <IllustratedText
      illustration={useSizeComparison(age.week).illustration}
      title={
        lmpDate > today ? `Counting starts on ${formatDate(lmpDate, 'long')}` : formatLongAge(age)
      }
      message={formatDueDate(lmpDate)}
    />
  );
}

export function SetupPreview({ lmpDate }: { lmpDate: CalendarDate | null }) {
  useChangeAnnouncement(lmpDate ? formatDueDate(lmpDate) : undefined);
  return (
    <SurfaceCard tone="teal" style={styles.card}>
      {lmpDate ? (
        <DatedPreview lmpDate={lmpDate} />
      ) : (
        <IllustratedText
          illustration="calendar"
          title="One date is enough"
          message="We’ll work out your week and your due date from it."
        />
      )}
    </SurfaceCard>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: SPACING.md },
});
