import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { SPACING } from '@/constants/theme';

import { CenteredHeading } from './CenteredHeading';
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
        <CenteredHeading title={title} message={message} variant={isTall ? 'title' : 'headline'} />
      </Column>
    </EntranceView>
  );
}
