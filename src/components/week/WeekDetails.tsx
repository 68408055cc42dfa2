import { memo } from 'react';

import { ReminderOfferCard } from '@/components/reminders/ReminderOfferCard';
import { AppText } from '@/components/ui/AppText';
import { BulletList } from '@/components/ui/BulletList';
import { CardHeading } from '@/components/ui/CardHeading';
import { EntranceView } from '@/components/ui/EntranceView';
import { Illustration } from '@/components/ui/Illustration';
import { Column, Row } from '@/components/ui/Layout';
import { SurfaceCard } from '@/components/ui/SurfaceCard';
import { getWeekContent } from '@/lib/content/weekContent';

import { PregnancyLinks } from './PregnancyLinks';

export const WeekDetails = memo(function WeekDetails({ week }: { week: number }) {
  const { development, milestones, fact, tips } = getWeekContent(week);
  return (
    <EntranceView index={3}>
      <Column gap="lg">
        <ReminderOfferCard />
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
        <PregnancyLinks />
        <AppText variant="caption" color="textMuted" align="center">
          Lengths and weights are averages. Plumlet is not medical advice: ask your doctor or
          midwife.
        </AppText>
      </Column>
    </EntranceView>
  );
});
