import { AppText } from '@/components/ui/AppText';
import { CardHeading } from '@/components/ui/CardHeading';
import { SurfaceCard } from '@/components/ui/SurfaceCard';

export function DisclaimerCard() {
  return (
    <SurfaceCard>
      <CardHeading icon="heart" tone="rose" title="Not medical advice" />
      <AppText color="textMuted">
        Plumlet is for information and keepsakes. Sizes are averages, and every pregnancy is
        different. With any question or worry, talk to your doctor or midwife.
      </AppText>
    </SurfaceCard>
  );
}
