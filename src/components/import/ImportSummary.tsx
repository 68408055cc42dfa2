import { router } from 'expo-router';
import { StyleSheet } from 'react-native';

import { ActionButton } from '@/components/ui/ActionButton';
import { CalendarSheet } from '@/components/ui/CalendarSheet';
import { Row } from '@/components/ui/Layout';
import { Notice } from '@/components/ui/Notice';
import { PageHeader } from '@/components/ui/PageHeader';
import { ScreenFooter, ScreenFrame } from '@/components/ui/Screen';
import { usePhotoDating } from '@/hooks/import/usePhotoDating';
import { useAppContext } from '@/hooks/useAppContext';
import {
  findNewestAddedEntry,
  listAddedResults,
  type ImportJob,
  type ImportResult,
} from '@/lib/import/importJob';
import type { PregnancyView } from '@/lib/pregnancy/pregnancyView';
import { formatCount } from '@/lib/text';

import { SummaryList } from './SummaryList';

interface ImportSummaryProps {
  view: PregnancyView;
  job: ImportJob;
  errorMessage: string | null;
  isPicking: boolean;
  onPick(): void;
  onResume(): void;
  onResultChange(result: ImportResult): void;
}

export function ImportSummary({
  view,
  job,
  errorMessage,
  isPicking,
  onPick,
  onResume,
  onResultChange,
}: ImportSummaryProps) {
  const { database, stores } = useAppContext();
  const dating = usePhotoDating(onResultChange);
  const selectedResults = listAddedResults(job).filter(({ index }) =>
    dating.selectedIndexes.includes(index),
  );
  const [firstTarget] = dating.calendarTargets;
  const secondaryAction =
    job.remainingPhotos.length > 0
      ? { label: 'Import the rest', onPress: onResume }
      : { label: 'Import more', onPress: onPick };

  function openJournal() {
    const entry = findNewestAddedEntry(job, database.getData().entries);
    if (entry) stores.journalFilter.getState().revealEntry(entry);
    router.dismissTo('/journal');
  }

  return (
    <ScreenFrame>
      <PageHeader title="Import photos" />
      <SummaryList job={job} dating={dating} />
      <ScreenFooter>
        {errorMessage !== null && <Notice tone="error" message={errorMessage} />}
        {selectedResults.length > 0 ? (
          <ActionButton
            label={`Set date for ${formatCount(selectedResults.length, 'photo')}`}
            icon="calendar"
            isLoading={dating.isMoving}
            onPress={() => dating.openCalendar(selectedResults)}
          />
        ) : (
          <Row wrap gap="sm">
            <ActionButton
              {...secondaryAction}
              variant="tonal"
              isLoading={isPicking}
              disabled={dating.isMoving}
              style={styles.button}
            />
            <ActionButton label="Done" icon="check" onPress={openJournal} style={styles.button} />
          </Row>
        )}
      </ScreenFooter>
      {firstTarget && (
        <CalendarSheet
          title={dating.calendarTargets.length > 1 ? 'When were they taken?' : 'When was it taken?'}
          value={firstTarget.date}
          range={view.entryDateRange}
          onSelect={dating.moveTargets}
          onClose={dating.closeCalendar}
        />
      )}
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1 } });
