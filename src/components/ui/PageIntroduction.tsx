import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { SPACING } from '@/constants/theme';

import { AppText } from './AppText';
import { EntranceView } from './EntranceView';
import { IllustrationBadge, type IllustrationSource } from './Illustration';
import { Column } from './Layout';

interface PageIntroductionProps {
  illustration: IllustrationSource;
  title: string;
  message: string;
}

/** A drawing, a title and a sentence above the cards of a screen. */
export function PageIntroduction({ illustration, title, message }: PageIntroductionProps) {
  const isTall = useSafeAreaFrame().height > 700;
  return (
    <EntranceView>
      <Column gap="sm" style={{ paddingTop: SPACING.sm }}>
        <IllustrationBadge source={illustration} size={isTall ? 160 : 92} />
        <Column>
          <AppText role="heading" variant={isTall ? 'title' : 'headline'} align="center">
            {title}
          </AppText>
          <AppText color="textMuted" align="center">
            {message}
          </AppText>
        </Column>
      </Column>
    </EntranceView>
  );
}
