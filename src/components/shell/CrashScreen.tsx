import type { ErrorBoundaryProps } from 'expo-router';
import { hideAsync } from 'expo-splash-screen';
import { useEffect } from 'react';

import { ActionButton } from '@/components/ui/ActionButton';
import { EmptyView } from '@/components/ui/EmptyView';
import { Screen } from '@/components/ui/Screen';

export function CrashScreen({ retry }: ErrorBoundaryProps) {
  useEffect(() => void hideAsync(), []);

  return (
    <Screen>
      <EmptyView
        illustration="tangled-yarn"
        title="Something got tangled"
        message="This page couldn’t be shown. Everything you saved is still here."
      >
        <ActionButton label="Back to Plumlet" onPress={retry} />
      </EmptyView>
    </Screen>
  );
}
