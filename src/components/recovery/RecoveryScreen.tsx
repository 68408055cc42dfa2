import { router } from 'expo-router';
import { useStore } from 'zustand';

import { ActionButton } from '@/components/ui/ActionButton';
import { IllustratedText } from '@/components/ui/IllustratedText';
import { Column } from '@/components/ui/Layout';
import { ListGroup } from '@/components/ui/ListGroup';
import { LinkRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { PageIntroduction } from '@/components/ui/PageIntroduction';
import { Screen } from '@/components/ui/Screen';
import { SurfaceCard } from '@/components/ui/SurfaceCard';
import { useReloadAction } from '@/hooks/recovery/useReloadAction';
import { useAppContext } from '@/hooks/useAppContext';
import { useProgressAction } from '@/hooks/useProgressAction';
import { NEWER_DATA_MESSAGE } from '@/lib/recovery/recoveryMessages';
import { repairJournal, type RepairReport } from '@/lib/recovery/repairJournal';

import { ExportWritingButton } from './ExportWritingButton';
import { PhotoExportCard } from './PhotoExportCard';

interface RecoveryScreenProps {
  onRepaired(report: RepairReport): void;
  onResetRequested(): void;
}

export function RecoveryScreen({ onRepaired, onResetRequested }: RecoveryScreenProps) {
  const context = useAppContext();
  const isRepairable = useStore(
    context.database.store,
    ({ failure }) => failure !== 'newerVersion',
  );
  const reloadAction = useReloadAction();
  const repairAction = useProgressAction(
    async () => onRepaired(await repairJournal(context)),
    'The repair didn’t finish. Nothing was deleted. Please try again.',
  );

  return (
    <Screen>
      <PageIntroduction
        illustration="mended-notebook"
        title={isRepairable ? 'Your journal didn’t open' : 'Plumlet needs an update'}
        message={
          isRepairable
            ? 'Nothing has been deleted. A repair brings your entries back from their spare copies.'
            : NEWER_DATA_MESSAGE
        }
      />
      <Column gap="sm">
        {repairAction.errorMessage !== undefined && (
          <Notice tone="error" message={repairAction.errorMessage} />
        )}
        {isRepairable && (
          <ActionButton
            label="Repair journal"
            icon="tool"
            isLoading={repairAction.isRunning}
            onPress={repairAction.run}
          />
        )}
        <ActionButton
          label="Try again"
          icon="refresh-cw"
          variant="neutral"
          disabled={repairAction.isRunning}
          isLoading={reloadAction.isRunning}
          onPress={reloadAction.run}
        />
      </Column>
      <PhotoExportCard />
      {isRepairable && (
        <SurfaceCard>
          <IllustratedText
            illustration="open-notebook"
            title="Your words"
            message="Everything that can be read, in one text file."
          />
          <ExportWritingButton />
        </SurfaceCard>
      )}
      <ListGroup title="If it still won’t open">
        {isRepairable && (
          <LinkRow
            icon="rotate-ccw"
            tone="teal"
            title="Restore from a backup"
            description="Also keeps whatever can be repaired"
            onPress={() => router.navigate('/restore')}
          />
        )}
        <LinkRow
          icon="trash-2"
          tone="error"
          title="Reset data"
          description="Erase everything and start over"
          onPress={onResetRequested}
        />
      </ListGroup>
    </Screen>
  );
}
