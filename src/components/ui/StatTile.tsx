import { View } from 'react-native';

import { RADIUS, SPACING } from '@/constants/theme';
import { createStylesHook } from '@/hooks/useTheme';

import { AppText } from './AppText';

// A longer value is a phrase, such as "too small to weigh", and takes smaller type.
const MAX_FIGURE_LENGTH = 12;

/** A figure with its label. Put tiles in a `Row`. */
export function StatTile({ value, label }: { value: string; label: string }) {
  const styles = useStyles();
  return (
    <View accessible style={styles.tile}>
      <AppText
        variant={value.length > MAX_FIGURE_LENGTH ? 'controlLabel' : 'figure'}
        align="center"
      >
        {value}
      </AppText>
      <AppText variant="caption" color="textMuted" align="center">
        {label}
      </AppText>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  tile: {
    flex: 1,
    justifyContent: 'center',
    padding: SPACING.sm,
    borderRadius: RADIUS.button,
    backgroundColor: colors.background,
  },
}));
