import type { ReactNode } from 'react';

import { RADIUS, SPACING } from '@/constants/theme';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { createStylesHook } from '@/hooks/useTheme';

import { AppText } from './AppText';
import { Column } from './Layout';

interface FieldContainerProps {
  label: string;
  error?: string;
  children: ReactNode;
}

/** The label above and the error beneath an input. */
export function FieldContainer({ label, error, children }: FieldContainerProps) {
  useAnnouncement(error);
  return (
    <Column gap="xs">
      <AppText variant="caption" color="textMuted">
        {label}
      </AppText>
      {children}
      {error !== undefined && (
        <AppText role="alert" variant="caption" color="error">
          {error}
        </AppText>
      )}
    </Column>
  );
}

export const useFieldStyles = createStylesHook((colors) => ({
  box: {
    minHeight: 50,
    paddingHorizontal: 14,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.field,
    borderWidth: 1.5,
    borderColor: colors.outline,
    backgroundColor: colors.inputBackground,
  },
  focused: { borderColor: colors.accent },
  invalid: { borderColor: colors.error },
}));
