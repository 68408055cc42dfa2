import { router } from 'expo-router';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { ListGroup } from '@/components/ui/ListGroup';
import { LinkRow, SwitchRow } from '@/components/ui/ListRow';
import { SPACING } from '@/constants/theme';
import { useActivePregnancyView } from '@/hooks/pregnancy/usePregnancyView';
import { useReminderPermission } from '@/hooks/reminders/useReminderPermission';
import { useAction } from '@/hooks/useAction';
import { useAppContext } from '@/hooks/useAppContext';
import { useStoredData } from '@/hooks/useStoredData';
import { hasRemainingWeeks } from '@/lib/reminders/reminderSchedule';
import {
  formatRecurrence,
  formatTime,
  parseTime,
  serializeTime,
  type ClockTime,
} from '@/lib/reminders/reminderTime';
import { updateSettings } from '@/lib/settings/updateSettings';
import type { Settings } from '@/types/settings';

import { ReminderPermissionNotice } from './ReminderPermissionNotice';
import { ReminderTimeSheet } from './ReminderTimeSheet';

export function ReminderSettingsGroup() {
  const context = useAppContext();
  const view = useActivePregnancyView();
  const { remindersOn, reminderTime, discreetReminders } = useStoredData((data) => data.settings);
  const { missingPermission, enableAction } = useReminderPermission();
  const saveAction = useAction((changes: Partial<Settings>) => updateSettings(context, changes));
  const [isTimeSheetOpen, setIsTimeSheetOpen] = useState(false);
  const { uses24HourClock } = context.services.device.getLocalePreferences();
  const time = parseTime(reminderTime);

  function saveTime(selectedTime: ClockTime) {
    setIsTimeSheetOpen(false);
    void saveAction.run({ reminderTime: serializeTime(selectedTime) });
  }

  return (
    <>
      <ListGroup title="Reminders and widgets">
        <View>
          <SwitchRow
            icon="bell"
            tone="amber"
            title="Weekly reminders"
            description={
              hasRemainingWeeks(view)
                ? `One note ${formatRecurrence(view.lmpDate)}`
                : 'None are coming up'
            }
            isOn={remindersOn}
            onChange={(isOn) =>
              isOn ? enableAction.run() : saveAction.run({ remindersOn: false })
            }
          />
          {missingPermission && (
            <View style={styles.notice}>
              <ReminderPermissionNotice
                permission={missingPermission}
                onRequest={enableAction.run}
              />
            </View>
          )}
        </View>
        {remindersOn && (
          <LinkRow
            icon="clock"
            tone="teal"
            title="Reminder time"
            description={formatTime(time, uses24HourClock)}
            onPress={() => setIsTimeSheetOpen(true)}
          />
        )}
        {remindersOn && (
          <SwitchRow
            icon="eye-off"
            tone="rose"
            title="Discreet reminders"
            description="Keep the name, size and week off the lock screen"
            isOn={discreetReminders}
            onChange={(isOn) => saveAction.run({ discreetReminders: isOn })}
          />
        )}
        <LinkRow
          icon="grid"
          tone="terracotta"
          title="Home screen widgets"
          description="See both sizes and add one"
          onPress={() => router.navigate('/widgets')}
        />
      </ListGroup>
      {isTimeSheetOpen && (
        <ReminderTimeSheet
          initialTime={time}
          uses24HourClock={uses24HourClock}
          onSelect={saveTime}
          onClose={() => setIsTimeSheetOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  notice: { paddingBottom: SPACING.md },
});
