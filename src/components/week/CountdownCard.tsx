import { router } from 'expo-router';
import { StyleSheet } from 'react-native';

import { ActionButton } from '@/components/ui/ActionButton';
import { AppText } from '@/components/ui/AppText';
import { Row } from '@/components/ui/Layout';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { SurfaceCard } from '@/components/ui/SurfaceCard';
import { MAX_BAR_FONT_SCALE, SPACING, TYPE_SCALE } from '@/constants/theme';
import { useIsCompactLayout } from '@/hooks/useIsCompactLayout';
import { formatDate } from '@/lib/dates/formatDate';
import { getTrimester, LAST_WEEK, TRIMESTER_DETAILS } from '@/lib/pregnancy/gestation';
import type { Countdown, PregnancyView } from '@/lib/pregnancy/pregnancyView';
import { formatCount } from '@/lib/text';

const SECOND_TRIMESTER_START = TRIMESTER_DETAILS[2].firstWeek / LAST_WEEK;
const THIRD_TRIMESTER_START = TRIMESTER_DETAILS[3].firstWeek / LAST_WEEK;

const SEGMENTS = [
  { trimester: 1, label: 'First', fraction: SECOND_TRIMESTER_START },
  { trimester: 2, label: 'Second', fraction: THIRD_TRIMESTER_START - SECOND_TRIMESTER_START },
  { trimester: 3, label: 'Third', fraction: 1 - THIRD_TRIMESTER_START },
];

export function CountdownCard({ view, countdown }: { view: PregnancyView; countdown: Countdown }) {
  const { stage, daysLeft, daysPastDue, progress, age } = countdown;
  const currentTrimester = getTrimester(age.week);
  const isCompact = useIsCompactLayout();

  return (
    <SurfaceCard style={styles.card}>
      <Row justify="space-between" align="baseline" wrap>
        {daysLeft > 0 ? (
          <AppText variant="heading" style={styles.countdown}>
            <AppText variant="title" color="teal">
              {daysLeft}
            </AppText>
            {daysLeft === 1 ? ' day to go' : ' days to go'}
          </AppText>
        ) : (
          <AppText variant="headline" color="teal">
            Due date reached
          </AppText>
        )}
        <AppText variant="caption" color="textMuted">
          Due {formatDate(view.dueDate, 'long')}
        </AppText>
      </Row>
      {stage === 'notStarted' && (
        <AppText color="textMuted">Counting starts on {formatDate(view.lmpDate, 'long')}.</AppText>
      )}
      {stage === 'dueDateReached' && daysPastDue > 0 && (
        <AppText color="textMuted">{formatCount(daysPastDue, 'day')} past your due date</AppText>
      )}
      <ProgressBar
        label="Pregnancy progress"
        progress={progress}
        dividers={[SECOND_TRIMESTER_START, THIRD_TRIMESTER_START]}
      />
      <Row align="flex-start">
        {SEGMENTS.map(({ trimester, label, fraction }) => (
          <AppText
            key={trimester}
            variant="smallLabel"
            color={trimester === currentTrimester ? 'teal' : 'textMuted'}
            maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
            style={{ width: `${fraction * 100}%` }}
          >
            {trimester === currentTrimester && !isCompact
              ? TRIMESTER_DETAILS[trimester].name
              : label}
          </AppText>
        ))}
      </Row>
      {stage === 'dueDateReached' && (
        <ActionButton
          label="I have news"
          variant="tonal"
          size="small"
          onPress={() => router.navigate('/update-pregnancy')}
        />
      )}
    </SurfaceCard>
  );
}

const styles = StyleSheet.create({
  card: { gap: 6, paddingTop: SPACING.md, paddingBottom: 14 },
  countdown: { lineHeight: TYPE_SCALE.title.lineHeight },
});
