import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { RADIUS, SPACING, type Tone } from '@/constants/theme';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useColors } from '@/hooks/useTheme';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Column, Row } from './Layout';

interface NoticeProps {
  message: string;
  tone?: Tone;
  icon?: IconName;
  /** An action beneath the message. */
  children?: ReactNode;
}

export function Notice({ message, tone = 'amber', icon, children }: NoticeProps) {
  const isError = tone === 'error';
  useAnnouncement(isError ? message : undefined);

  return (
    <Column gap="sm" style={[styles.notice, { backgroundColor: useColors()[`${tone}Container`] }]}>
      <Row gap="md">
        <Icon name={icon ?? (isError ? 'alert-circle' : 'info')} size={18} color={tone} />
        <AppText role={isError ? 'alert' : undefined} variant="caption" color={tone}>
          {message}
        </AppText>
      </Row>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  notice: {
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderRadius: RADIUS.button,
  },
});
