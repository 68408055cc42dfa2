import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useAppContext } from '@/hooks/useAppContext';

import { ActionButton } from './ActionButton';
import { Notice } from './Notice';

export function PermissionNotice({ message }: { message: string }) {
  const { device } = useAppContext().services;
  useAnnouncement(message);
  return (
    <Notice icon="lock" message={message}>
      <ActionButton
        label="Enable in system settings"
        icon="external-link"
        variant="text"
        size="small"
        onPress={device.openSystemSettings}
      />
    </Notice>
  );
}
