import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { SPACING } from '@/constants/theme';

import { CenteredHeading } from './CenteredHeading';
import { IllustrationBadge, type IllustrationSource } from './Illustration';
import { Column } from './Layout';

interface EmptyViewProps {
  illustration: IllustrationSource;
  title: string;
  message: string;
  /** The next actions. */
  children?: ReactNode;
}

/** An empty, error or finished state, centered in the remaining space. */
export function EmptyView({ illustration, title, message, children }: EmptyViewProps) {
  const illustrationSize = Math.min(190, useSafeAreaFrame().height * 0.22);
  return (
    <Column gap="lg" justify="center" style={styles.container}>
      <IllustrationBadge source={illustration} size={illustrationSize} />
      <CenteredHeading title={title} message={message} gap="xs" />
      {children ? <Column gap="sm">{children}</Column> : null}
    </Column>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, padding: SPACING.lg },
});
