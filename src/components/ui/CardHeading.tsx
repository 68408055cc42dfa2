import type { Tone } from '@/constants/theme';

import { AppText } from './AppText';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { Row } from './Layout';

export function CardHeading({ icon, tone, title }: { icon: IconName; tone: Tone; title: string }) {
  return (
    <Row gap="md">
      <IconTile icon={icon} tone={tone} />
      <AppText role="heading" variant="heading">
        {title}
      </AppText>
    </Row>
  );
}
