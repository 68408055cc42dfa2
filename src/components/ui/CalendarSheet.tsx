import { useCalendar } from '@marceloterreiro/flash-calendar';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { MAX_BAR_FONT_SCALE, SPACING } from '@/constants/theme';
import { useChangeAnnouncement } from '@/hooks/useAnnouncement';
import { useAppContext } from '@/hooks/useAppContext';
import { useToday } from '@/hooks/useToday';
import { clampDate, getMonthStart } from '@/lib/dates/calendarDate';
import { formatDate } from '@/lib/dates/formatDate';
import type { CalendarDate, DateRange } from '@/types/common';

import { AppText } from './AppText';
import { BottomSheet } from './BottomSheet';
import { CalendarDay, DAY_HEIGHT } from './CalendarDay';
import { IconButton } from './IconButton';
import { Column, Row } from './Layout';

// The grid always has room for this many rows, so the month arrows stay under the thumb.
const MAX_ROW_COUNT = 6;

interface CalendarSheetProps {
  title: string;
  value: CalendarDate | null;
  range?: DateRange;
  onSelect(date: CalendarDate): void;
  onClose(): void;
}

export function CalendarSheet({ title, value, range, onSelect, onClose }: CalendarSheetProps) {
  const { device } = useAppContext().services;
  const today = useToday();
  const initialDate = range ? clampDate(value ?? today, range) : (value ?? today);
  const [month, setMonth] = useState(getMonthStart(initialDate));
  const nextMonth = getMonthStart(month, 1);
  const monthName = formatDate(month, 'month');
  useChangeAnnouncement(monthName);

  const { weeksList } = useCalendar({
    calendarMonthId: month,
    calendarMinDateId: range?.startDate,
    calendarMaxDateId: range?.endDate,
    calendarFirstDayOfWeek:
      device.getLocalePreferences().firstDayOfWeek === 1 ? 'monday' : 'sunday',
    // The default constructs an `Intl.DateTimeFormat` for each day.
    getCalendarDayFormat: (date) => String(date.getDate()),
  });

  return (
    <BottomSheet title={title} onClose={onClose} horizontalPadding={SPACING.xs}>
      <Row justify="space-between" style={styles.monthRow}>
        <IconButton
          icon="chevron-left"
          label="Previous month"
          variant="plain"
          color="teal"
          disabled={range && month <= range.startDate}
          onPress={() => setMonth(getMonthStart(month, -1))}
        />
        <AppText variant="figure" color="terracotta" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
          {monthName}
        </AppText>
        <IconButton
          icon="chevron-right"
          label="Next month"
          variant="plain"
          color="teal"
          disabled={range && nextMonth > range.endDate}
          onPress={() => setMonth(nextMonth)}
        />
      </Row>
      <Column gap="xs">
        <Row aria-hidden>
          {weeksList[0]?.map(({ id }) => (
            <AppText
              key={id}
              variant="caption"
              color="textMuted"
              align="center"
              maxFontSizeMultiplier={1}
              style={styles.weekday}
            >
              {formatDate(id, 'shortWeekday')}
            </AppText>
          ))}
        </Row>
        <Column style={styles.grid}>
          {weeksList.map((days, rowIndex) => (
            <Row key={rowIndex}>
              {days.map((day, columnIndex) => (
                <Column key={columnIndex} fill>
                  {!day.isDifferentMonth && (
                    <CalendarDay
                      day={day}
                      isSelected={day.id === value}
                      onPress={() => onSelect(day.id)}
                    />
                  )}
                </Column>
              ))}
            </Row>
          ))}
        </Column>
      </Column>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  monthRow: { paddingHorizontal: SPACING.md, marginBottom: -SPACING.sm },
  weekday: { flex: 1 },
  grid: { height: MAX_ROW_COUNT * DAY_HEIGHT },
});
