import { router } from 'expo-router';

import { ActionButton } from '@/components/ui/ActionButton';
import { IllustratedText } from '@/components/ui/IllustratedText';
import { SurfaceCard } from '@/components/ui/SurfaceCard';
import { useArchiveAction } from '@/hooks/pregnancy/usePregnancyActions';

export function ArchiveOfferCard() {
  const archiveAction = useArchiveAction();
  return (
    <SurfaceCard>
      <IllustratedText
        illustration="keepsake-box"
        title="Ready to put this journal away?"
        message="Your due date was over six weeks ago. Archiving keeps every word and photo."
      />
      <ActionButton label="Archive this pregnancy" icon="archive" onPress={archiveAction.run} />
      <ActionButton
        label="I have news"
        variant="tonal"
        onPress={() => router.navigate('/update-pregnancy')}
      />
    </SurfaceCard>
  );
}
