import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { AppText } from '@/components/ui/AppText';
import { IconButton } from '@/components/ui/IconButton';
import { IllustrationBadge } from '@/components/ui/Illustration';
import { Column, Row } from '@/components/ui/Layout';
import { StatTile } from '@/components/ui/StatTile';
import { SurfaceCard } from '@/components/ui/SurfaceCard';
import { SPACING } from '@/constants/theme';
import { useChangeAnnouncement } from '@/hooks/useAnnouncement';
import { useSizeComparison } from '@/hooks/content/useSizeComparison';
import { useStoredData } from '@/hooks/useStoredData';
import { formatLength, formatWeight } from '@/lib/content/measurements';
import { getComparisonSubject } from '@/lib/content/sizeComparison';
import { FIRST_CROWN_HEEL_WEEK, getLengthLabel, getWeekContent } from '@/lib/content/weekContent';
import { clampWeek, FIRST_WEEK, LAST_WEEK } from '@/lib/pregnancy/gestation';

const SWIPE_ACTIVATION_DISTANCE = 20;
const MIN_SWIPE_DISTANCE = 30;
const MAX_ILLUSTRATION_SIZE = 224;
// The screen gutters, the card padding and both arrows.
const RESERVED_WIDTH = 172;

interface SizeCardProps {
  week: number;
  currentWeek: number;
  babyName: string;
  onWeekChange(week: number): void;
}

function getVerb(week: number, currentWeek: number): string {
  if (week === currentWeek) return 'is';
  return week < currentWeek ? 'was' : 'will be';
}

export function SizeCard({ week, currentWeek, babyName, onWeekChange }: SizeCardProps) {
  const units = useStoredData((data) => data.settings.units);
  const comparison = useSizeComparison(week);
  const { lengthCm, weightG } = getWeekContent(week);
  const illustrationSize = Math.min(
    MAX_ILLUSTRATION_SIZE,
    useSafeAreaFrame().width - RESERVED_WIDTH,
  );
  useChangeAnnouncement(`Week ${week}, ${comparison.objectName}`);

  const swipeGesture = Gesture.Pan()
    .withTestId('weekSwipe')
    .runOnJS(true)
    .activeOffsetX([-SWIPE_ACTIVATION_DISTANCE, SWIPE_ACTIVATION_DISTANCE])
    .failOffsetY([-SWIPE_ACTIVATION_DISTANCE, SWIPE_ACTIVATION_DISTANCE])
    .onEnd(({ translationX }) => {
      if (Math.abs(translationX) < MIN_SWIPE_DISTANCE) return;
      onWeekChange(clampWeek(week - Math.sign(translationX)));
    });

  return (
    <GestureDetector gesture={swipeGesture} touchAction="pan-y">
      <View collapsable={false}>
        <SurfaceCard style={styles.card}>
          <Row justify="space-between">
            <IconButton
              icon="chevron-left"
              label="Previous week"
              disabled={week === FIRST_WEEK}
              onPress={() => onWeekChange(week - 1)}
            />
            <View accessible role="img" aria-label={`Drawing of ${comparison.objectName}`}>
              <IllustrationBadge source={comparison.illustration} size={illustrationSize} />
            </View>
            <IconButton
              icon="chevron-right"
              label="Next week"
              disabled={week === LAST_WEEK}
              onPress={() => onWeekChange(week + 1)}
            />
          </Row>
          <Column accessible>
            <AppText variant="label" color="terracotta" align="center">
              {getComparisonSubject(comparison, babyName)} {getVerb(week, currentWeek)} about the
              size of
            </AppText>
            <AppText variant="display" align="center">
              {comparison.objectName}
            </AppText>
          </Column>
          <Row gap="sm" align="stretch">
            <StatTile
              value={formatLength(lengthCm, units)}
              label={lengthCm === null ? 'length' : getLengthLabel(week)}
            />
            <StatTile value={formatWeight(weightG, units)} label="weight" />
          </Row>
          {comparison.comparesEggCell && (
            <AppText variant="caption" color="textMuted" align="center">
              Weeks are counted from about two weeks before conception, so there is no baby to
              measure yet.
            </AppText>
          )}
          {week === FIRST_CROWN_HEEL_WEEK && (
            <AppText variant="caption" color="textMuted" align="center">
              Why the jump? From this week on, length is measured to the heel, so the legs count
              too.
            </AppText>
          )}
        </SurfaceCard>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  card: { padding: SPACING.lg, gap: SPACING.sm },
});
