import { openNewEntry } from '@/components/journal/journalRoutes';
import { ActionButton } from '@/components/ui/ActionButton';
import { EmptyView } from '@/components/ui/EmptyView';
import { PageHeader } from '@/components/ui/PageHeader';
import { Screen } from '@/components/ui/Screen';

export function EmptyComparison() {
  return (
    <Screen header={<PageHeader title="Compare photos" />}>
      <EmptyView
        illustration="photo-prints"
        title="It takes two photos"
        message="Once your journal has two photos, you can see them side by side here."
      >
        <ActionButton label="Add photos" icon="plus" onPress={() => openNewEntry()} />
      </EmptyView>
    </Screen>
  );
}
