import { router } from 'expo-router';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { DisclaimerCard } from '@/components/shell/DisclaimerCard';
import { ActionButton } from '@/components/ui/ActionButton';
import { CenteredHeading } from '@/components/ui/CenteredHeading';
import { EntranceView } from '@/components/ui/EntranceView';
import { IllustrationBadge } from '@/components/ui/Illustration';
import { Column } from '@/components/ui/Layout';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { useAction } from '@/hooks/useAction';
import { useAppContext } from '@/hooks/useAppContext';
import { updateSettings } from '@/lib/settings/updateSettings';

export default function WelcomeRoute() {
  const context = useAppContext();
  const illustrationSize = useSafeAreaFrame().height > 700 ? 210 : 72;

  const continueAction = useAction(async () => {
    await updateSettings(context, { disclaimerAccepted: true });
    router.navigate('/setup', { withAnchor: true });
  });

  return (
    <Screen
      footer={
        <>
          <ActionButton label="Continue" size="large" onPress={continueAction.run} />
          <ActionButton
            label="Restore from a backup"
            variant="text"
            size="small"
            onPress={() => router.navigate('/restore')}
          />
        </>
      }
    >
      <Column gap="lg" justify="center" style={{ flexGrow: 1 }}>
        <EntranceView>
          <IllustrationBadge source="plum-branch" size={illustrationSize} />
        </EntranceView>
        <EntranceView index={1}>
          <CenteredHeading
            title="Welcome to Plumlet"
            message="Watch your baby grow week by week, and keep every little moment."
            variant="display"
          />
        </EntranceView>
        <EntranceView index={2}>
          <DisclaimerCard />
        </EntranceView>
        <EntranceView index={3}>
          <Notice
            tone="teal"
            icon="lock"
            message="No account and no ads. Your words and photos stay on your phone."
          />
        </EntranceView>
      </Column>
    </Screen>
  );
}
