import { parseISO } from 'date-fns/parseISO';
import DateTimePicker from 'react-native-ui-datepicker';

import { MIN_TARGET_SIZE, RADIUS, SPACING, TYPE_SCALE } from '@/constants/theme';
import { useAppContext } from '@/hooks/useAppContext';
import { createStylesHook } from '@/hooks/useTheme';
import { toCalendarDate } from '@/lib/dates/calendarDate';
import type { CalendarDate, DateRange } from '@/types/common';

import { BottomSheet } from './BottomSheet';
import { Icon } from './Icon';

const WEEKDAYS_HEIGHT = 32;
const MAX_ROW_COUNT = 6;

const NAVIGATION_ICONS = {
  IconPrev: <Icon name="chevron-left" color="teal" size={24} />,
  IconNext: <Icon name="chevron-right" color="teal" size={24} />,
};

interface CalendarSheetProps {
  title: string;
  value: CalendarDate | null;
  range?: DateRange;
  onSelect(date: CalendarDate): void;
  onClose(): void;
}

export function CalendarSheet({ title, value, range, onSelect, onClose }: CalendarSheetProps) {
  const { device } = useAppContext().services;
  const styles = useStyles();

  return (
    <BottomSheet title={title} onClose={onClose} horizontalPadding={SPACING.xs}>
      <DateTimePicker
        mode="single"
        date={value ? parseISO(value) : undefined}
        minDate={range && parseISO(range.startDate)}
        maxDate={range && parseISO(range.endDate)}
        onChange={({ date }) => date instanceof Date && onSelect(toCalendarDate(date))}
        firstDayOfWeek={device.getLocalePreferences().firstDayOfWeek}
        weekdaysHeight={WEEKDAYS_HEIGHT}
        containerHeight={WEEKDAYS_HEIGHT + MAX_ROW_COUNT * (MIN_TARGET_SIZE + SPACING.xs)}
        components={NAVIGATION_ICONS}
        styles={styles}
      />
    </BottomSheet>
  );
}

const useStyles = createStylesHook((colors) => {
  const target = {
    minWidth: MIN_TARGET_SIZE,
    minHeight: MIN_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.field,
  } as const;
  const label = { ...TYPE_SCALE.heading, color: colors.text };
  const selected = { backgroundColor: colors.accent };
  const selectedLabel = { color: colors.onAccent };

  return {
    header: { paddingHorizontal: SPACING.sm },
    button_prev: target,
    button_next: target,
    month_selector: target,
    month_selector_label: label,
    year_selector: target,
    year_selector_label: label,
    weekday_label: { ...TYPE_SCALE.caption, color: colors.textMuted },
    day: target,
    day_label: label,
    today: { backgroundColor: colors.tealContainer },
    today_label: { color: colors.teal },
    disabled: { opacity: 0.3 },
    selected,
    selected_label: selectedLabel,
    month: target,
    month_label: label,
    selected_month: selected,
    selected_month_label: selectedLabel,
    year: target,
    year_label: label,
    selected_year: selected,
    selected_year_label: selectedLabel,
  };
});
