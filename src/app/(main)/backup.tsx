import { router } from 'expo-router';

import { CreateBackupCard } from '@/components/backup/CreateBackupCard';
import { EntranceView } from '@/components/ui/EntranceView';
import { ListGroup } from '@/components/ui/ListGroup';
import { LinkRow } from '@/components/ui/ListRow';
import { PageHeader } from '@/components/ui/PageHeader';
import { PageIntroduction } from '@/components/ui/PageIntroduction';
import { Screen } from '@/components/ui/Screen';

export default function BackupRoute() {
  return (
    <Screen header={<PageHeader title="Back up and restore" />}>
      <PageIntroduction
        illustration="keepsake-box"
        title="Keep a copy of it all"
        message="Every pregnancy, entry and photo in one file that you can also read on a computer."
      />
      <EntranceView index={1}>
        <CreateBackupCard />
      </EntranceView>
      <EntranceView index={2}>
        <ListGroup>
          <LinkRow
            icon="rotate-ccw"
            tone="terracotta"
            title="Restore from a backup"
            description="Adds to your journal, deletes nothing"
            onPress={() => router.navigate('/restore')}
          />
        </ListGroup>
      </EntranceView>
    </Screen>
  );
}
