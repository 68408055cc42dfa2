import { Platform } from 'react-native';

import { AuthenticationNotice } from '@/components/lock/AuthenticationNotice';
import { ListGroup } from '@/components/ui/ListGroup';
import { SwitchRow } from '@/components/ui/ListRow';
import { useAppLockState } from '@/hooks/lock/useAppLockState';
import { useSetting } from '@/hooks/settings/useSetting';
import { useAction } from '@/hooks/useAction';
import { useAppContext } from '@/hooks/useAppContext';
import { isLockEnabled } from '@/lib/lock/appLock';

const LOCK_DESCRIPTION =
  Platform.OS === 'android'
    ? 'Open with your fingerprint or screen lock. Also blocks screenshots.'
    : 'Open with Face ID, Touch ID or your passcode';

function AppLockRow() {
  const toggleAction = useAction(useAppContext().appLock.setEnabled);
  return (
    <>
      <SwitchRow
        icon="lock"
        tone="terracotta"
        title="App lock"
        description={LOCK_DESCRIPTION}
        isOn={useAppLockState(isLockEnabled)}
        onChange={toggleAction.run}
      />
      <AuthenticationNotice />
    </>
  );
}

export function PrivacyGroup() {
  const [analyticsOn, setAnalyticsOn] = useSetting('analyticsOn');
  return (
    <ListGroup title="Privacy">
      <AppLockRow />
      <SwitchRow
        icon="bar-chart-2"
        tone="amber"
        title="Share usage data"
        description="Anonymous counts. Never your words, photos or dates."
        isOn={analyticsOn}
        onChange={setAnalyticsOn}
      />
    </ListGroup>
  );
}
