import { useEffect } from 'react';
import { View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { RADIUS, SCREEN_GUTTER, SPACING } from '@/constants/theme';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useAppContext } from '@/hooks/useAppContext';
import { createStylesHook } from '@/hooks/useTheme';

import { AppText } from './AppText';
import { EntranceView } from './EntranceView';
import { Icon } from './Icon';

const DURATION_MS = { success: 3000, error: 8000 };
// Clears the tab bar and a screen's footer button.
const BOTTOM_OFFSET = 88;

/** The one host for `useSnackbar`. */
export function Snackbar() {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { snackbar, hideSnackbar } = useStore(useAppContext().stores.snackbar);
  useAnnouncement(snackbar?.message);

  useEffect(() => {
    if (!snackbar) return;
    const timer = setTimeout(hideSnackbar, DURATION_MS[snackbar.type]);
    return () => clearTimeout(timer);
  }, [snackbar, hideSnackbar]);

  if (!snackbar) return null;
  return (
    <KeyboardStickyView style={[styles.container, { bottom: insets.bottom + BOTTOM_OFFSET }]}>
      <EntranceView key={snackbar.message}>
        <View role="status" style={styles.snackbar}>
          <Icon
            name={snackbar.type === 'error' ? 'alert-circle' : 'check'}
            color="background"
            size={18}
          />
          <AppText variant="label" color="background">
            {snackbar.message}
          </AppText>
        </View>
      </EntranceView>
    </KeyboardStickyView>
  );
}

const useStyles = createStylesHook((colors) => ({
  container: {
    position: 'absolute',
    left: SCREEN_GUTTER,
    right: SCREEN_GUTTER,
    pointerEvents: 'none',
  },
  snackbar: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'center',
    maxWidth: '100%',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderRadius: RADIUS.button,
    backgroundColor: colors.text,
    boxShadow: `0 6px 16px ${colors.floatingShadow}`,
  },
}));
