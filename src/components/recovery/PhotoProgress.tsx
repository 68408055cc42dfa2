import { ActionButton } from '@/components/ui/ActionButton';
import { AppText } from '@/components/ui/AppText';
import { Column, Row } from '@/components/ui/Layout';
import { ProgressBar } from '@/components/ui/ProgressBar';
import type { TaskProgress } from '@/lib/taskProgress';
import { formatCount } from '@/lib/text';

interface PhotoProgressProps {
  label: string;
  progress: TaskProgress;
  onCancel(): void;
}

/** The progress of a task that processes photos. It can be canceled until the last one is done. */
export function PhotoProgress({ label, progress, onCancel }: PhotoProgressProps) {
  const { completedCount, totalCount } = progress;
  const isFinishing = completedCount === totalCount;

  return (
    <Column gap="md">
      <Column gap="sm">
        <Row justify="space-between" gap="xs" wrap>
          <AppText variant="label">{label}</AppText>
          <AppText variant="caption" color="textMuted">
            {isFinishing
              ? 'Almost done'
              : `${completedCount} of ${formatCount(totalCount, 'photo')}`}
          </AppText>
        </Row>
        <ProgressBar label={label} progress={isFinishing ? 1 : completedCount / totalCount} />
      </Column>
      <ActionButton label="Cancel" variant="neutral" disabled={isFinishing} onPress={onCancel} />
    </Column>
  );
}
