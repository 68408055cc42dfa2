import { ActionButton } from '@/components/ui/ActionButton';
import { IllustratedText } from '@/components/ui/IllustratedText';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { SurfaceCard } from '@/components/ui/SurfaceCard';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import type { TaskProgress } from '@/lib/taskProgress';

const TITLE = 'Making your book';

interface BookProgressCardProps {
  progress: TaskProgress;
  onCancel(): void;
}

/** Cancel is here and not in the footer, where a double tap on the start button would press it. */
export function BookProgressCard({
  progress: { completedCount, totalCount },
  onCancel,
}: BookProgressCardProps) {
  useAnnouncement(TITLE);
  // Each photo is one step, and printing is the last. The current step counts as half done.
  const progress = (completedCount + 0.5) / (totalCount + 1);
  const stepText =
    completedCount < totalCount
      ? `Adding photo ${completedCount + 1} of ${totalCount}.`
      : 'Putting the pages together.';

  return (
    <SurfaceCard>
      <IllustratedText
        illustration="open-notebook"
        title={TITLE}
        message={`${stepText}\nKeep Plumlet open.`}
      />
      <ProgressBar label={TITLE} progress={progress} />
      <ActionButton label="Cancel" variant="neutral" size="small" onPress={onCancel} />
    </SurfaceCard>
  );
}
