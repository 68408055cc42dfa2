import type { ReactNode } from 'react';

import { RADIUS, SPACING } from '@/constants/theme';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { createStylesHook } from '@/hooks/useTheme';

import { AppText } from './AppText';
import { Column, Row } from './Layout';

interface FieldContainerProps {
  label: string;
  /** Shown opposite the label, such as a character count. */
  detail?: ReactNode;
  error?: string;
  children: ReactNode;
}

/** The label above and the error beneath an input. */
export function FieldContainer({ label, detail, error, children }: FieldContainerProps) {
  useAnnouncement(error);
  return (
    <Column gap="xs">
      <Row justify="space-between" gap="sm">
        <AppText variant="caption" color="textMuted">
          {label}
        </AppText>
        {detail}
      </Row>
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
