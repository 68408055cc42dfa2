import { AppText } from '@/components/ui/AppText';
import { BulletList } from '@/components/ui/BulletList';
import { CardHeading } from '@/components/ui/CardHeading';
import { Illustration } from '@/components/ui/Illustration';
import { Column, Row } from '@/components/ui/Layout';
import { SurfaceCard } from '@/components/ui/SurfaceCard';
import { getWeekContent } from '@/lib/content/weekContent';

export function WeekDetails({ week }: { week: number }) {
  const { development, milestones, fact, tips } = getWeekContent(week);
  return (
    <Column gap="lg">
      <SurfaceCard>
        <CardHeading icon="heart" tone="rose" title="Growing this week" />
        <AppText>{development}</AppText>
      </SurfaceCard>
      <SurfaceCard>
        <CardHeading icon="star" tone="terracotta" title="Milestones" />
        <BulletList items={milestones} tone="terracotta" />
      </SurfaceCard>
      <SurfaceCard tone="teal">
        <Row gap="sm">
          <Illustration source="magnifying-glass" size={44} />
          <AppText role="heading" variant="heading" color="teal">
            Did you know?
          </AppText>
        </Row>
        <AppText>{fact}</AppText>
      </SurfaceCard>
      <SurfaceCard>
        <CardHeading icon="sun" tone="amber" title="Tips for you" />
        <BulletList items={tips} tone="amber" />
      </SurfaceCard>
    </Column>
  );
}
