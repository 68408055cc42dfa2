import { useState } from 'react';
import { Keyboard, StyleSheet } from 'react-native';

import { SPACING } from '@/constants/theme';
import { formatDate } from '@/lib/dates/formatDate';
import type { CalendarDate, DateRange } from '@/types/common';

import { AppText } from './AppText';
import { CalendarSheet } from './CalendarSheet';
import { FieldContainer, useFieldStyles } from './FieldContainer';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface DateInputProps {
  label: string;
  value: CalendarDate | null;
  /** The days that the calendar offers. */
  range?: DateRange;
  error?: string;
  onChange(date: CalendarDate): void;
}

export function DateInput({ label, value, range, error, onChange }: DateInputProps) {
  const fieldStyles = useFieldStyles();
  const [isOpen, setIsOpen] = useState(false);
  const text = value ? formatDate(value, 'longWithYear') : 'Choose a date';

  function openCalendar() {
    Keyboard.dismiss();
    setIsOpen(true);
  }

  function selectDate(date: CalendarDate) {
    setIsOpen(false);
    onChange(date);
  }

  return (
    <FieldContainer label={label} error={error}>
      <Touchable
        aria-label={`${label}: ${text}`}
        onPress={openCalendar}
        style={[fieldStyles.box, styles.button, error !== undefined && fieldStyles.invalid]}
      >
        <AppText color={value ? 'text' : 'textMuted'}>{text}</AppText>
        <Icon name="calendar" />
      </Touchable>
      {isOpen && (
        <CalendarSheet
          title={label}
          value={value}
          range={range}
          onSelect={selectDate}
          onClose={() => setIsOpen(false)}
        />
      )}
    </FieldContainer>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.sm,
  },
});
