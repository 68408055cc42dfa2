import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { ActionButton } from '@/components/ui/ActionButton';
import { AppText } from '@/components/ui/AppText';
import { BottomSheet } from '@/components/ui/BottomSheet';
import { FilterChip } from '@/components/ui/FilterChip';
import { Row } from '@/components/ui/Layout';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { SPACING } from '@/constants/theme';
import { useChangeAnnouncement } from '@/hooks/useAnnouncement';
import {
  formatHour,
  formatTime,
  HOURS_PER_PERIOD,
  type ClockTime,
} from '@/lib/reminders/reminderTime';

const PERIOD_OPTIONS = [
  { value: 0, label: 'AM' },
  { value: HOURS_PER_PERIOD, label: 'PM' },
];

const MINUTE_OPTIONS = [
  { value: 0, label: ':00' },
  { value: 15, label: ':15' },
  { value: 30, label: ':30' },
  { value: 45, label: ':45' },
];

interface ReminderTimeSheetProps {
  initialTime: ClockTime;
  uses24HourClock: boolean;
  onSelect(time: ClockTime): void;
  onClose(): void;
}

export function ReminderTimeSheet({
  initialTime,
  uses24HourClock,
  onSelect,
  onClose,
}: ReminderTimeSheetProps) {
  const [hour, setHour] = useState(initialTime.hour);
  const [minute, setMinute] = useState(initialTime.minute);
  const hourCount = uses24HourClock ? 2 * HOURS_PER_PERIOD : HOURS_PER_PERIOD;
  const hourOffset = hour % hourCount;
  const firstHour = hour - hourOffset;
  const hourOptions = Array.from({ length: hourCount }, (_, index) => firstHour + index);
  const timeText = formatTime({ hour, minute }, uses24HourClock);
  useChangeAnnouncement(timeText);

  return (
    <BottomSheet title="Reminder time" onClose={onClose}>
      <Row justify="space-between" gap="sm" wrap>
        <AppText variant="display" color="teal" style={styles.time}>
          {timeText}
        </AppText>
        {!uses24HourClock && (
          <View style={styles.period}>
            <SegmentedControl
              label="AM or PM"
              options={PERIOD_OPTIONS}
              value={firstHour}
              onChange={(periodStartHour) => setHour(periodStartHour + hourOffset)}
            />
          </View>
        )}
      </Row>
      <Row role="radiogroup" aria-label="Hour" wrap style={styles.hourGrid}>
        {hourOptions.map((option) => (
          <View key={option} style={styles.hourCell}>
            <FilterChip
              label={formatHour(option, uses24HourClock)}
              accessibilityLabel={`${formatHour(option, uses24HourClock)} o’clock`}
              isSelected={option === hour}
              onPress={() => setHour(option)}
            />
          </View>
        ))}
      </Row>
      <SegmentedControl
        label="Minutes"
        options={MINUTE_OPTIONS}
        value={minute}
        onChange={setMinute}
      />
      <ActionButton label="Set time" icon="check" onPress={() => onSelect({ hour, minute })} />
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  time: { paddingLeft: SPACING.xs },
  period: { width: 128 },
  hourGrid: { rowGap: SPACING.sm },
  hourCell: { minWidth: '16.66%', alignItems: 'center' },
});
