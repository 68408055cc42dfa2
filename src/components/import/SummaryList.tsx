import { FlashList } from '@shopify/flash-list';
import { ScrollView, StyleSheet } from 'react-native';

import { ActionButton } from '@/components/ui/ActionButton';
import { CenteredHeading } from '@/components/ui/CenteredHeading';
import { EntranceView } from '@/components/ui/EntranceView';
import { Column } from '@/components/ui/Layout';
import { SCREEN_GUTTER, SPACING } from '@/constants/theme';
import type { PhotoDating } from '@/hooks/import/usePhotoDating';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { listAddedResults, type ImportJob } from '@/lib/import/importJob';
import {
  buildSummaryRows,
  formatImportDetail,
  formatImportHeadline,
  type SummaryRow,
} from '@/lib/import/importSummary';

import { PhotoStack } from './PhotoStack';
import { ResultRow, UndatedResultRow } from './ResultRow';
import { SummarySectionHeader } from './SummarySectionHeader';

function SummaryHeadline({ job }: { job: ImportJob }) {
  const headline = formatImportHeadline(job);
  useAnnouncement(headline);
  return (
    <EntranceView>
      <Column gap="lg" style={styles.headline}>
        <PhotoStack job={job} />
        <CenteredHeading
          title={headline}
          message={formatImportDetail(job)}
          variant="headline"
          gap="xs"
        />
      </Column>
    </EntranceView>
  );
}

export function SummaryList({ job, dating }: { job: ImportJob; dating: PhotoDating }) {
  const rows = buildSummaryRows(job);
  const undatedResults = listAddedResults(job).filter(({ status }) => status === 'undated');

  function renderRow({ item: row }: { item: SummaryRow }) {
    if (row.type === 'header') {
      return (
        <SummarySectionHeader section={row.section} resultCount={row.resultCount}>
          {row.section === 'undated' && undatedResults.length > 1 && (
            <ActionButton
              label={`Set one date for all ${undatedResults.length}`}
              variant="neutral"
              size="small"
              disabled={dating.isMoving}
              onPress={() => dating.openCalendar(undatedResults)}
            />
          )}
        </SummarySectionHeader>
      );
    }
    const { result, isLastInSection } = row;
    return result.status === 'undated' || result.status === 'redated' ? (
      <UndatedResultRow result={result} isLastInSection={isLastInSection} dating={dating} />
    ) : (
      <ResultRow result={result} isLastInSection={isLastInSection} />
    );
  }

  if (rows.length === 0) {
    return (
      <ScrollView tabIndex={0} contentContainerStyle={[styles.content, styles.centeredContent]}>
        <SummaryHeadline job={job} />
      </ScrollView>
    );
  }
  return (
    <FlashList
      tabIndex={0}
      data={rows}
      renderItem={renderRow}
      keyExtractor={(row) => row.key}
      getItemType={(row) => row.type}
      ListHeaderComponent={<SummaryHeadline job={job} />}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SCREEN_GUTTER, paddingBottom: SPACING.lg },
  centeredContent: { flexGrow: 1, justifyContent: 'center' },
  headline: { paddingTop: SPACING.sm },
});
