import { AppText } from '@/components/ui/AppText';
import { IllustratedText } from '@/components/ui/IllustratedText';
import { Column } from '@/components/ui/Layout';
import { SurfaceCard } from '@/components/ui/SurfaceCard';
import sources from '@/constants/content/sources.json';

export function ContentSources() {
  return (
    <>
      <SurfaceCard tone="teal">
        <IllustratedText
          illustration="storybook"
          title="Where the facts come from"
          message="The guide describes an average pregnancy. Your doctor or midwife knows yours."
        />
      </SurfaceCard>
      {sources.map(({ topic, description }) => (
        <SurfaceCard key={topic}>
          <Column gap="xs">
            <AppText role="heading" variant="heading" color="terracotta">
              {topic}
            </AppText>
            <AppText color="textMuted">{description}</AppText>
          </Column>
        </SurfaceCard>
      ))}
    </>
  );
}
