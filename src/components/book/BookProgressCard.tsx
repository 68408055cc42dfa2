import { IllustratedText } from '@/components/ui/IllustratedText';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { SurfaceCard } from '@/components/ui/SurfaceCard';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import type { BookProgress } from '@/lib/book/createBook';

const TITLE = 'Making your book';

export function BookProgressCard({ processedPhotoCount, photoCount }: BookProgress) {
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
        message={`${stepText}\nPlease keep Plumlet open.`}
      />
      <ProgressBar label={TITLE} progress={progress} />
    </SurfaceCard>
  );
}
