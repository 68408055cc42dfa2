import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Illustration } from '@/components/ui/Illustration';
import { Column, Row } from '@/components/ui/Layout';
import { Touchable } from '@/components/ui/Touchable';
import { MAX_BAR_FONT_SCALE, MIN_TARGET_SIZE, RADIUS } from '@/constants/theme';
import { useSizeComparison } from '@/hooks/content/useSizeComparison';
import { useIsCompactLayout } from '@/hooks/useIsCompactLayout';
import { createStylesHook } from '@/hooks/useTheme';
import { listWeeks, TRIMESTER_DETAILS } from '@/lib/pregnancy/gestation';
import { listTimelineTrimesters, type PregnancyView } from '@/lib/pregnancy/pregnancyView';

interface WeekGridProps {
  view: PregnancyView;
  selectedWeek: number | null;
  onSelect(week: number): void;
}

function WeekCell({ view, selectedWeek, onSelect, week }: WeekGridProps & { week: number }) {
  const styles = useStyles();
  const { illustration } = useSizeComparison(week);
  const isSelected = week === selectedWeek;

  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={`Week ${week}`}
      onPress={() => onSelect(week)}
      style={[styles.cell, { width: useIsCompactLayout() ? '20%' : '14.28%' }]}
    >
      <View
        style={[
          styles.tile,
          week === view.countdown?.age.week && styles.currentTile,
          isSelected && styles.selectedTile,
        ]}
      >
        {!view.isQuiet && <Illustration source={illustration} size={32} />}
        <AppText
          variant="controlLabel"
          color={isSelected ? 'onAccent' : 'text'}
          maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        >
          {week}
        </AppText>
      </View>
    </Touchable>
  );
}

/** The weeks of the timeline, by trimester. */
export function WeekGrid(props: WeekGridProps) {
  const { lastTimelineWeek } = props.view;
  return listTimelineTrimesters(props.view).map((trimester) => {
    const { name, firstWeek, lastWeek } = TRIMESTER_DETAILS[trimester];
    return (
      <Column key={trimester} gap="xs">
        <AppText variant="label" color="terracotta">
          {name}
        </AppText>
        <Row role="radiogroup" aria-label={name} wrap>
          {listWeeks(firstWeek, Math.min(lastWeek, lastTimelineWeek)).map((week) => (
            <WeekCell key={week} {...props} week={week} />
          ))}
        </Row>
      </Column>
    );
  });
}

const useStyles = createStylesHook((colors) => ({
  cell: { padding: 2 },
  tile: {
    minHeight: MIN_TARGET_SIZE,
    paddingVertical: 2,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.tile,
    borderWidth: 1.5,
    borderColor: colors.background,
    backgroundColor: colors.background,
  },
  currentTile: { borderColor: colors.accent },
  selectedTile: { borderColor: colors.accent, backgroundColor: colors.accent },
}));
