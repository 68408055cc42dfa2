import { AppText } from '@/components/ui/AppText';
import { BulletList } from '@/components/ui/BulletList';
import { CardHeading } from '@/components/ui/CardHeading';
import { IllustratedText } from '@/components/ui/IllustratedText';
import { PageHeader } from '@/components/ui/PageHeader';
import { Screen } from '@/components/ui/Screen';
import { SurfaceCard } from '@/components/ui/SurfaceCard';
import warningSigns from '@/constants/content/warningSigns.json';
import { useActivePregnancyView } from '@/hooks/pregnancy/usePregnancyView';

export default function WhenToCallRoute() {
  const mayBePregnant = useActivePregnancyView()?.mayBePregnant ?? false;
  const groups = warningSigns.groups.filter(({ id }) => id !== 'movement' || mayBePregnant);

  return (
    <Screen header={<PageHeader title="When to call" />}>
      <SurfaceCard tone="teal">
        <IllustratedText
          illustration="telephone"
          title="If in doubt, call"
          message="Your doctor or midwife would rather hear from you."
        />
        <AppText variant="caption">{warningSigns.introduction}</AppText>
      </SurfaceCard>
      {groups.map(({ id, title, advice, signs }) => {
        const isEmergency = id === 'emergency';
        const tone = isEmergency ? 'error' : 'terracotta';
        return (
          <SurfaceCard key={id}>
            <CardHeading
              icon={isEmergency ? 'alert-triangle' : 'phone'}
              tone={tone}
              title={title}
            />
            <AppText color={tone}>{advice}</AppText>
            <BulletList items={signs} tone={tone} />
          </SurfaceCard>
        );
      })}
      <AppText color="textMuted" align="center">
        {warningSigns.closing}
      </AppText>
    </Screen>
  );
}
