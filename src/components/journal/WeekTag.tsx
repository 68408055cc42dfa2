import { AppText } from '@/components/ui/AppText';
import { Illustration } from '@/components/ui/Illustration';
import { Row } from '@/components/ui/Layout';
import { MAX_BAR_FONT_SCALE, RADIUS, SPACING } from '@/constants/theme';
import { useStoredData } from '@/hooks/useStoredData';
import { createStylesHook } from '@/hooks/useTheme';
import { getEffectiveThemeId, getSizeComparison } from '@/lib/content/sizeComparison';
import { getWeekOfDate, type PregnancyView } from '@/lib/pregnancy/pregnancyView';
import type { CalendarDate } from '@/types/common';

/** The week of `date` with its drawing. Renders nothing for a date that belongs to no week. */
export function WeekTag({ view, date }: { view: PregnancyView; date: CalendarDate }) {
  const styles = useStyles();
  const themeId = useStoredData(getEffectiveThemeId);
  const week = getWeekOfDate(view, date);
  if (week === null) return null;

  return (
    <Row gap="xs" style={styles.tag}>
      {!view.isQuiet && (
        <Illustration source={getSizeComparison(themeId, week).illustration} size={28} />
      )}
      <AppText variant="controlLabel" color="teal" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
        Week {week}
      </AppText>
    </Row>
  );
}

const useStyles = createStylesHook((colors) => ({
  tag: {
    alignSelf: 'flex-start',
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.tealContainer,
  },
}));
