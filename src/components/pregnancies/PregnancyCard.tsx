import { router } from 'expo-router';
import { StyleSheet } from 'react-native';

import { openBook } from '@/components/journal/journalRoutes';
import { ActionButton } from '@/components/ui/ActionButton';
import { AppText } from '@/components/ui/AppText';
import { IllustrationBadge } from '@/components/ui/Illustration';
import { Column, Row } from '@/components/ui/Layout';
import { ListGroup } from '@/components/ui/ListGroup';
import { LinkRow } from '@/components/ui/ListRow';
import { Tag } from '@/components/ui/Tag';
import { SPACING } from '@/constants/theme';
import { useSizeComparison } from '@/hooks/content/useSizeComparison';
import { useEntries } from '@/hooks/journal/useEntries';
import {
  useActivateAction,
  useArchiveAction,
  useDeletePregnancyAction,
} from '@/hooks/pregnancy/usePregnancyActions';
import { formatDateRange } from '@/lib/dates/formatDate';
import { formatJournalCounts } from '@/lib/journal/journalCounts';
import { getPregnancyTitle } from '@/lib/pregnancy/pregnancyTitles';
import type { PregnancyView } from '@/lib/pregnancy/pregnancyView';

function PregnancySummary({ view }: { view: PregnancyView }) {
  const entries = useEntries(view.id);
  const comparison = useSizeComparison(view.lastReachedWeek);
  const staticIllustration = view.birth ? 'baby-booties' : 'notebook';

  return (
    <Row gap="md" style={styles.section}>
      <IllustrationBadge
        source={view.countdown ? comparison.illustration : staticIllustration}
        size={76}
      />
      <Column fill>
        <Row wrap style={styles.titleRow}>
          <AppText role="heading" variant="headline">
            {getPregnancyTitle(view)}
          </AppText>
          {view.isArchived ? <Tag label="Archived" tone="amber" /> : <Tag label="Active" />}
        </Row>
        <AppText variant="caption" color="textMuted">
          {formatDateRange(view.dateRange, 'shortWithYear')}
        </AppText>
        <AppText variant="caption" color="textMuted">
          {formatJournalCounts(entries)}
        </AppText>
      </Column>
    </Row>
  );
}

export function PregnancyCard({ view }: { view: PregnancyView }) {
  const archiveAction = useArchiveAction();
  const activateAction = useActivateAction(view);
  const deleteAction = useDeletePregnancyAction(view);
  const { id, isArchived } = view;

  return (
    <ListGroup>
      <PregnancySummary view={view} />
      {isArchived && (
        <LinkRow
          icon="book"
          tone="terracotta"
          title="Open journal"
          onPress={() => router.navigate(`/pregnancies/${id}`)}
        />
      )}
      {!isArchived && (
        <LinkRow
          icon="calendar"
          tone="terracotta"
          title="Edit name and dates"
          onPress={() => router.navigate({ pathname: '/setup', params: { pregnancyId: id } })}
        />
      )}
      {!isArchived && (
        <LinkRow
          icon="feather"
          tone="teal"
          title="Update my pregnancy"
          onPress={() => router.navigate('/update-pregnancy')}
        />
      )}
      <LinkRow
        icon="book-open"
        tone="amber"
        title="Make a printable book"
        onPress={() => openBook(id)}
      />
      <Row gap="sm" wrap style={styles.section}>
        {isArchived ? (
          <ActionButton
            label="Make active"
            icon="repeat"
            variant="tonal"
            size="small"
            onPress={activateAction.run}
            style={styles.button}
          />
        ) : (
          <ActionButton
            label="Archive"
            icon="archive"
            variant="tonal"
            size="small"
            onPress={archiveAction.run}
            style={styles.button}
          />
        )}
        <ActionButton
          label="Delete"
          icon="trash-2"
          variant="destructive"
          size="small"
          onPress={deleteAction.run}
          style={styles.button}
        />
      </Row>
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  section: { paddingVertical: SPACING.md },
  titleRow: { columnGap: SPACING.sm },
  button: { flexGrow: 1 },
});
