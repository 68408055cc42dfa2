import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { Illustration } from '@/components/ui/Illustration';
import { Column } from '@/components/ui/Layout';
import { ScreenFrame } from '@/components/ui/Screen';
import { useAppLockState } from '@/hooks/lock/useAppLockState';
import { AnnouncementsMutedContext } from '@/hooks/useAnnouncement';
import { isAppCovered } from '@/lib/lock/appLock';

import { LockScreen } from './LockScreen';

function AppSwitcherCover() {
  return (
    <ScreenFrame>
      <Column fill align="center" justify="center">
        <Illustration source="plum" size={160} />
      </Column>
    </ScreenFrame>
  );
}

/**
 * Covers `children` while the app lock requires it. They stay mounted, so no input is lost. A native
 * modal is drawn above the root view and therefore needs a boundary of its own.
 */
export function LockBoundary({ children }: { children: ReactNode }) {
  const isCovered = useAppLockState(isAppCovered);
  const isLocked = useAppLockState((state) => state.status === 'locked');

  useEffect(() => {
    if (isCovered) Keyboard.dismiss();
  }, [isCovered]);

  return (
    <>
      {/* A collapsable view would move its native children each time `aria-hidden` changes. */}
      <Column fill collapsable={false} aria-hidden={isCovered}>
        <AnnouncementsMutedContext value={isCovered}>{children}</AnnouncementsMutedContext>
      </Column>
      {isCovered && (
        <View role="dialog" aria-modal aria-label="App lock" style={StyleSheet.absoluteFill}>
          {/* Overrides the light status bar of a photo viewer beneath the cover. */}
          <StatusBar style="auto" />
          {isLocked ? <LockScreen /> : <AppSwitcherCover />}
        </View>
      )}
    </>
  );
}
