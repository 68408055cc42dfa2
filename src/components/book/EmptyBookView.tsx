import { openNewEntry } from '@/components/journal/journalRoutes';
import { ActionButton } from '@/components/ui/ActionButton';
import { EmptyView } from '@/components/ui/EmptyView';
import { navigateBack } from '@/components/ui/navigateBack';
import type { PregnancyView } from '@/lib/pregnancy/pregnancyView';

export function EmptyBookView({ view }: { view: PregnancyView }) {
  return (
    <EmptyView
      illustration={view.isQuiet ? 'notebook' : 'storybook'}
      title={view.isArchived ? 'Nothing to print' : 'Nothing to print yet'}
      message="A book is made from the words and photos in this journal."
    >
      {view.isArchived ? (
        <ActionButton label="Go back" variant="tonal" onPress={navigateBack} />
      ) : (
        <ActionButton label="Write entry" icon="edit-3" onPress={() => openNewEntry()} />
      )}
    </EmptyView>
  );
}
