import { DraftBanner } from '@/components/journal/DraftBanner';
import { openNewEntry, openNewEntryInWeek } from '@/components/journal/journalRoutes';
import { ActionButton } from '@/components/ui/ActionButton';
import { Column } from '@/components/ui/Layout';
import type { PregnancyView } from '@/lib/pregnancy/pregnancyView';

/** Without `week`, the entry's date is today. */
export function WriteEntryButton({ view, week }: { view: PregnancyView; week?: number }) {
  return (
    <Column gap="lg">
      <ActionButton
        label="Write entry"
        icon="edit-3"
        onPress={() => (week ? openNewEntryInWeek(view, week) : openNewEntry())}
      />
      <DraftBanner pregnancyId={view.id} />
    </Column>
  );
}
