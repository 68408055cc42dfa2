import { ActionButton } from '@/components/ui/ActionButton';
import { Notice } from '@/components/ui/Notice';
import { PermissionNotice } from '@/components/ui/PermissionNotice';
import type { MissingPermission } from '@/hooks/reminders/useReminderPermission';

const MESSAGE = 'Notifications are off for Plumlet, so reminders can’t reach you yet.';

interface ReminderPermissionNoticeProps {
  permission: MissingPermission;
  onRequest(): void;
}

export function ReminderPermissionNotice({ permission, onRequest }: ReminderPermissionNoticeProps) {
  if (permission === 'denied') return <PermissionNotice message={MESSAGE} />;
  // iOS lists no notification setting for an app that has not asked, as on a restored phone.
  return (
    <Notice icon="bell-off" message={MESSAGE}>
      <ActionButton label="Allow notifications" variant="text" size="small" onPress={onRequest} />
    </Notice>
  );
}
