import { StyleSheet } from 'react-native';

import { ActionButton } from '@/components/ui/ActionButton';
import { CenteredHeading } from '@/components/ui/CenteredHeading';
import { IllustrationBadge } from '@/components/ui/Illustration';
import { SurfaceCard } from '@/components/ui/SurfaceCard';
import { SPACING } from '@/constants/theme';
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
    <SurfaceCard style={isCompact && styles.compactCard}>
      <IllustrationBadge source="open-notebook" size={isCompact ? 52 : 132} />
      <CenteredHeading
        title={formatEmptyTitle('entries', filter)}
        message={view.isArchived || isCompact ? undefined : 'A few words or one photo is plenty.'}
        variant={isCompact ? 'heading' : 'headline'}
      />
      {!view.isArchived && (
        <ActionButton
          label="Write an entry"
          icon="edit-3"
          size={isCompact ? 'small' : 'regular'}
          onPress={() => openNewEntryInWeek(view, week)}
        />
      )}
    </SurfaceCard>
  );
}

const styles = StyleSheet.create({
  // Short enough to end above the floating add button.
  compactCard: { padding: SPACING.md, gap: SPACING.xs },
});
