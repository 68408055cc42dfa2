import { formatCount } from '../text';
import { listAddedResults, type ImportJob, type ImportResult } from './importJob';

const SECTIONS = ['failed', 'undated', 'outOfRange', 'duplicate'] as const;
export type SummarySection = (typeof SECTIONS)[number];

export type SummaryRow =
  | { type: 'header'; key: string; section: SummarySection; resultCount: number }
  | { type: 'result'; key: string; result: ImportResult; isLastInSection: boolean };

function listSectionResults(job: ImportJob, section: SummarySection): ImportResult[] {
  return job.results.filter(
    ({ status }) => (status === 'redated' ? 'undated' : status) === section,
  );
}

/** "37 imported, 2 couldn't be loaded" */
export function formatImportHeadline(job: ImportJob): string {
  const importedText = `${listAddedResults(job).length} imported`;
  const failedCount = listSectionResults(job, 'failed').length;
  return failedCount > 0 ? `${importedText}, ${failedCount} couldn't be loaded` : importedText;
}

/** Accounts for the photos that the headline does not count, one sentence a line. */
export function formatImportDetail(job: ImportJob): string {
  const dayCount = new Set(listAddedResults(job).map(({ date }) => date)).size;
  const skippedCount =
    listSectionResults(job, 'outOfRange').length + listSectionResults(job, 'duplicate').length;
  const remainingCount = job.remainingPhotos.length;
  return [
    dayCount > 0
      ? `Added to ${formatCount(dayCount, 'day')} in your journal.`
      : 'Nothing new was added.',
    skippedCount > 0 && `${formatCount(skippedCount, 'photo was', 'photos were')} skipped.`,
    remainingCount > 0 && `Stopped with ${formatCount(remainingCount, 'photo')} to go.`,
  ]
    .filter(Boolean)
    .join('\n');
}

/** Lists every photo that was not simply imported on its capture day. */
export function buildSummaryRows(job: ImportJob): SummaryRow[] {
  return SECTIONS.flatMap((section): SummaryRow[] => {
    const results = listSectionResults(job, section);
    if (results.length === 0) return [];
    return [
      { type: 'header', key: section, section, resultCount: results.length },
      ...results.map((result, index) => ({
        type: 'result' as const,
        key: String(result.index),
        result,
        isLastInSection: index === results.length - 1,
      })),
    ];
  });
}
