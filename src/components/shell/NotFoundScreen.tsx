import { ActionButton } from '@/components/ui/ActionButton';
import { EmptyView } from '@/components/ui/EmptyView';
import { navigateBack } from '@/components/ui/navigateBack';
import { Screen } from '@/components/ui/Screen';

export function NotFoundScreen() {
  return (
    <Screen>
      <EmptyView
        illustration="signpost"
        title="This page isn’t here"
        message="The link may be old, or what it pointed to has been deleted."
      >
        <ActionButton label="Go back" icon="arrow-left" onPress={navigateBack} />
      </EmptyView>
    </Screen>
  );
}
