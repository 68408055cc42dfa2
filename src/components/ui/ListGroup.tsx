import { Children, type ReactNode } from 'react';
import { View } from 'react-native';

import { SPACING } from '@/constants/theme';
import { createStylesHook } from '@/hooks/useTheme';

import { AppText } from './AppText';
import { Column } from './Layout';
import { SurfaceCard } from './SurfaceCard';

/** A card of rows with a divider between each pair of children. */
export function ListGroup({ title, children }: { title?: string; children: ReactNode }) {
  const styles = useStyles();
  return (
    <Column gap="sm">
      {title !== undefined && (
        <AppText role="heading" variant="heading" color="terracotta" style={styles.title}>
          {title}
        </AppText>
      )}
      <SurfaceCard style={styles.card}>
        {Children.map(Children.toArray(children), (row, index) => (
          <View style={index > 0 && styles.dividedRow}>{row}</View>
        ))}
      </SurfaceCard>
    </Column>
  );
}

const useStyles = createStylesHook((colors) => ({
  title: { paddingHorizontal: SPACING.sm },
  card: { gap: 0, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.xs },
  dividedRow: { borderTopWidth: 1, borderTopColor: colors.divider },
}));
