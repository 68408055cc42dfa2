import { ActionButton } from '@/components/ui/ActionButton';
import { AppText } from '@/components/ui/AppText';
import { Column } from '@/components/ui/Layout';
import { PageHeader } from '@/components/ui/PageHeader';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Screen } from '@/components/ui/Screen';
import { SurfaceCard } from '@/components/ui/SurfaceCard';
import type { ImportJob } from '@/lib/import/importJob';
import { formatCount } from '@/lib/text';

import { PhotoStack } from './PhotoStack';

interface ImportProgressProps {
  job: ImportJob;
  isStopping: boolean;
  onStop(): void;
}

export function ImportProgress({ job, isStopping, onStop }: ImportProgressProps) {
  const doneCount = job.results.length;
  const totalCount = doneCount + job.remainingPhotos.length;

  return (
    <Screen
      header={<PageHeader title="Import photos" />}
      footer={
        <ActionButton
          label="Stop"
          icon="stop-circle"
          variant="neutral"
          size="large"
          isLoading={isStopping}
          onPress={onStop}
        />
      }
    >
      <Column gap="xxl" justify="center" style={{ flexGrow: 1 }}>
        <PhotoStack job={job} />
        <SurfaceCard>
          <AppText variant="title" align="center">
            {`${doneCount} of ${formatCount(totalCount, 'photo')}`}
          </AppText>
          <ProgressBar label="Import progress" progress={doneCount / totalCount} />
          <AppText variant="caption" color="textMuted" align="center">
            Keep Plumlet open. Each photo is saved as soon as it’s ready.
          </AppText>
        </SurfaceCard>
      </Column>
    </Screen>
  );
}
