import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { RADIUS, SCREEN_GUTTER } from '@/constants/theme';
import { createStylesHook } from '@/hooks/useTheme';

import { openNewEntry } from './journalRoutes';

export const ADD_BUTTON_SIZE = 58;

export function AddEntryButton() {
  const styles = useStyles();
  return (
    <Touchable aria-label="Add entry" onPress={openNewEntry} style={styles.button}>
      <Icon name="plus" size={28} color="onAccent" />
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) => ({
  button: {
    position: 'absolute',
    right: SCREEN_GUTTER,
    bottom: SCREEN_GUTTER,
    width: ADD_BUTTON_SIZE,
    height: ADD_BUTTON_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    backgroundColor: colors.accent,
    boxShadow: `0 6px 14px ${colors.floatingShadow}`,
  },
}));
