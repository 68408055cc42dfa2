import { ActionButton } from '@/components/ui/ActionButton';
import { EmptyView } from '@/components/ui/EmptyView';
import { Screen } from '@/components/ui/Screen';
import { useAction } from '@/hooks/useAction';
import { useAppContext } from '@/hooks/useAppContext';

export default function RecoveryRoute() {
  const { database } = useAppContext();
  const reloadAction = useAction(() => database.load());

  return (
    <Screen>
      <EmptyView
        illustration="mended-notebook"
        title="Your journal didn’t open"
        message="Nothing has been changed or deleted."
      >
        <ActionButton
          label="Try again"
          isLoading={reloadAction.isRunning}
          onPress={reloadAction.run}
        />
      </EmptyView>
    </Screen>
  );
}
