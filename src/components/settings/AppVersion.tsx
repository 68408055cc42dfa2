import Constants from 'expo-constants';

import { AppText } from '@/components/ui/AppText';
import { Illustration } from '@/components/ui/Illustration';
import { Column } from '@/components/ui/Layout';

export function AppVersion() {
  return (
    <Column accessible align="center">
      <Illustration source="plum" size={56} />
      <AppText variant="heading">Plumlet</AppText>
      <AppText variant="caption" color="textMuted">
        Version {Constants.expoConfig?.version}
      </AppText>
    </Column>
  );
}
