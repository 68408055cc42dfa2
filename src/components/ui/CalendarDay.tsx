import type { CalendarDayMetadata } from '@marceloterreiro/flash-calendar';

import { MAX_BAR_FONT_SCALE, RADIUS } from '@/constants/theme';
import { createStylesHook } from '@/hooks/useTheme';
import { formatDate } from '@/lib/dates/formatDate';

import { AppText } from './AppText';
import { Touchable } from './Touchable';

export const DAY_HEIGHT = 48;

interface CalendarDayProps {
  day: CalendarDayMetadata;
  isSelected: boolean;
  onPress(): void;
}

export function CalendarDay({ day, isSelected, onPress }: CalendarDayProps) {
  const styles = useStyles();
  const label = formatDate(day.id, 'weekdayWithYear');

  return (
    <Touchable
      aria-label={isSelected ? `${label}, selected` : label}
      disabled={day.isDisabled}
      onPress={onPress}
      style={[styles.day, day.isToday && styles.today, isSelected && styles.selected]}
    >
      <AppText
        variant="heading"
        color={isSelected ? 'onAccent' : 'text'}
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
      >
        {day.displayLabel}
      </AppText>
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) => ({
  day: {
    height: DAY_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.field,
  },
  today: { backgroundColor: colors.tealContainer },
  selected: { backgroundColor: colors.accent },
}));
