import { ActionButton } from '@/components/ui/ActionButton';
import { EntranceView } from '@/components/ui/EntranceView';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { PageIntroduction } from '@/components/ui/PageIntroduction';
import { Screen } from '@/components/ui/Screen';

import { RestoreHeader } from './RestoreHeader';

interface ChooseBackupScreenProps {
  errorMessage: string | undefined;
  isPicking: boolean;
  onPick(): void;
}

export function ChooseBackupScreen({ errorMessage, isPicking, onPick }: ChooseBackupScreenProps) {
  return (
    <Screen
      header={<RestoreHeader />}
      footer={
        <>
          {errorMessage !== undefined && <Notice tone="error" message={errorMessage} />}
          <ActionButton
            label="Choose backup file"
            icon="folder"
            size="large"
            isLoading={isPicking}
            onPress={onPick}
          />
        </>
      }
    >
      <PageIntroduction
        illustration="keepsake-box"
        title="Bring your journal back"
        message="Choose the backup that you saved from Plumlet, on this phone or another."
      />
      <EntranceView index={1}>
        <ListGroup>
          <ListRow
            icon="archive"
            tone="terracotta"
            title="Find the zip file"
            description="Named “Plumlet-backup”"
          />
          <ListRow
            icon="eye"
            tone="amber"
            title="See what it holds"
            description="Nothing changes until you confirm"
          />
          <ListRow
            icon="shield"
            tone="teal"
            title="Keep what’s here"
            description="No entry or photo is deleted"
          />
        </ListGroup>
      </EntranceView>
    </Screen>
  );
}
