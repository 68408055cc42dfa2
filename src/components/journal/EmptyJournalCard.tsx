import { ActionButton } from '@/components/ui/ActionButton';
import { CenteredHeading } from '@/components/ui/CenteredHeading';
import { IllustrationBadge } from '@/components/ui/Illustration';
import { SurfaceCard } from '@/components/ui/SurfaceCard';
import { useIsCompactLayout } from '@/hooks/useIsCompactLayout';
import { formatEmptyTitle } from '@/lib/journal/filterEntries';
import type { PregnancyView } from '@/lib/pregnancy/pregnancyView';
import type { JournalFilter } from '@/types/journal';

import { openNewEntryInWeek } from './journalRoutes';

interface EmptyJournalCardProps {
  view: PregnancyView;
  week: number;
  filter: JournalFilter;
}

export function EmptyJournalCard({ view, week, filter }: EmptyJournalCardProps) {
  const isCompact = useIsCompactLayout();
  return (
    <SurfaceCard>
      <IllustrationBadge source="open-notebook" size={isCompact ? 72 : 132} />
      <CenteredHeading
        title={formatEmptyTitle('entries', filter)}
        message={view.isArchived || isCompact ? undefined : 'A few words or one photo is plenty.'}
        variant={isCompact ? 'heading' : 'headline'}
      />
      {!view.isArchived && (
        <ActionButton
          label="Write an entry"
          icon="edit-3"
          onPress={() => openNewEntryInWeek(view, week)}
        />
      )}
    </SurfaceCard>
  );
}
