import { ActionButton } from '@/components/ui/ActionButton';
import { AppText } from '@/components/ui/AppText';
import { IllustrationBadge } from '@/components/ui/Illustration';
import { Column } from '@/components/ui/Layout';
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
      <Column>
        <AppText role="heading" variant={isCompact ? 'heading' : 'headline'} align="center">
          {formatEmptyTitle('entries', filter)}
        </AppText>
        {!view.isArchived && !isCompact && (
          <AppText color="textMuted" align="center">
            A few words or one photo is plenty.
          </AppText>
        )}
      </Column>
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
