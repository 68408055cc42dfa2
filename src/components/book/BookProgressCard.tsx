import { ActionButton } from '@/components/ui/ActionButton';
import { IllustratedText } from '@/components/ui/IllustratedText';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { SurfaceCard } from '@/components/ui/SurfaceCard';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import type { BookProgress } from '@/lib/book/createBook';

const TITLE = 'Making your book';

interface BookProgressCardProps {
  progress: BookProgress;
  onCancel(): void;
}

/** Cancel is here and not in the footer, where a double tap on the start button would press it. */
export function BookProgressCard({
  progress: { processedPhotoCount, photoCount },
  onCancel,
}: BookProgressCardProps) {
  useAnnouncement(TITLE);
  // Each photo is one step, and printing is the last. The current step counts as half done.
  const progress = (processedPhotoCount + 0.5) / (photoCount + 1);
  const stepText =
    processedPhotoCount < photoCount
      ? `Adding photo ${processedPhotoCount + 1} of ${photoCount}.`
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
