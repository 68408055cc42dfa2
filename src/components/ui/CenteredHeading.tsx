import type { TextVariant } from '@/constants/theme';

import { AppText } from './AppText';
import { Column } from './Layout';

interface CenteredHeadingProps {
  title: string;
  message?: string;
  variant?: TextVariant;
  gap?: 'xs';
}

export function CenteredHeading({ title, message, variant = 'title', gap }: CenteredHeadingProps) {
  return (
    <Column gap={gap}>
      <AppText role="heading" variant={variant} align="center">
        {title}
      </AppText>
      {message !== undefined && (
        <AppText color="textMuted" align="center">
          {message}
        </AppText>
      )}
    </Column>
  );
}
