import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { ActionButton } from '@/components/ui/ActionButton';
import { IllustratedText } from '@/components/ui/IllustratedText';
import { Row } from '@/components/ui/Layout';
import { SurfaceCard } from '@/components/ui/SurfaceCard';
import { useChangeAnnouncement } from '@/hooks/useAnnouncement';
import { useActivePregnancyView } from '@/hooks/pregnancy/usePregnancyView';
import { useReminderPermission } from '@/hooks/reminders/useReminderPermission';
import { useAction } from '@/hooks/useAction';
import { useAppContext } from '@/hooks/useAppContext';
import { useStoredData } from '@/hooks/useStoredData';
import { hasRemainingWeeks } from '@/lib/reminders/reminderSchedule';
import { formatRecurrence, formatTime, parseTime } from '@/lib/reminders/reminderTime';
import { updateSettings } from '@/lib/settings/updateSettings';

import { ReminderPermissionNotice } from './ReminderPermissionNotice';

interface OfferProps {
  recurrence: string;
  onAccept(): void;
  onClose(): void;
}

function Offer({ recurrence, onAccept, onClose }: OfferProps) {
  const context = useAppContext();
  const { remindersOn, reminderTime } = useStoredData((data) => data.settings);
  const { missingPermission, enableAction } = useReminderPermission();
  const declineAction = useAction(() =>
    updateSettings(context, { remindersOn: false, reminderOfferDismissed: true }),
  );
  const isEnabled = remindersOn && !missingPermission;
  useChangeAnnouncement(isEnabled ? 'Weekly reminders are on' : undefined);

  function acceptOffer() {
    onAccept();
    void enableAction.run();
  }

  if (isEnabled) {
    const { uses24HourClock } = context.services.device.getLocalePreferences();
    const time = formatTime(parseTime(reminderTime), uses24HourClock);
    return (
      <SurfaceCard>
        <IllustratedText
          illustration="bell"
          title="You’re all set"
          message={`See you ${recurrence} at ${time}. You can change the time in Settings.`}
        />
        <ActionButton label="Got it" icon="check" variant="tonal" size="small" onPress={onClose} />
      </SurfaceCard>
    );
  }

  return (
    <SurfaceCard>
      <IllustratedText
        illustration="bell"
        title="Never miss a week"
        message={`Get the new size in a note ${recurrence}.`}
      />
      {missingPermission && (
        <ReminderPermissionNotice permission={missingPermission} onRequest={acceptOffer} />
      )}
      <Row gap="sm" wrap>
        <ActionButton
          label="No thanks"
          variant="neutral"
          size="small"
          style={styles.button}
          onPress={declineAction.run}
        />
        {!missingPermission && (
          <ActionButton
            label="Remind me"
            icon="bell"
            variant="tonal"
            size="small"
            isLoading={enableAction.isRunning}
            style={styles.button}
            onPress={acceptOffer}
          />
        )}
      </Row>
    </SurfaceCard>
  );
}

/** Offers reminders once. After the user accepts, it stays to show the result. */
export function ReminderOfferCard() {
  const view = useActivePregnancyView();
  const { remindersOn, reminderOfferDismissed } = useStoredData((data) => data.settings);
  const [isResultVisible, setIsResultVisible] = useState(false);
  const isVisible = remindersOn ? isResultVisible : !reminderOfferDismissed;

  if (!isVisible || !hasRemainingWeeks(view)) return null;
  return (
    <Offer
      recurrence={formatRecurrence(view.lmpDate)}
      onAccept={() => setIsResultVisible(true)}
      onClose={() => setIsResultVisible(false)}
    />
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1 },
});
