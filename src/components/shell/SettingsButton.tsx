import { router } from 'expo-router';

import { IconButton } from '@/components/ui/IconButton';

export function SettingsButton() {
  return (
    <IconButton icon="settings" label="Settings" onPress={() => router.navigate('/settings')} />
  );
}
