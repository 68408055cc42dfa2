import type { BottomTabBarProps } from 'expo-router/js-tabs';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Illustration } from '@/components/ui/Illustration';
import { Touchable } from '@/components/ui/Touchable';
import { MAX_BAR_FONT_SCALE, SPACING } from '@/constants/theme';
import { createStylesHook } from '@/hooks/useTheme';

const TABS = [
  { routeName: 'index', label: 'This Week', illustration: 'plum' },
  { routeName: 'journal', label: 'Journal', illustration: 'notebook' },
  { routeName: 'gallery', label: 'Gallery', illustration: 'photo-prints' },
] as const;

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const styles = useStyles();
  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {TABS.map(({ routeName, label, illustration }) => {
        const isSelected = state.routes[state.index]?.name === routeName;
        return (
          <Touchable
            key={routeName}
            role="tab"
            aria-selected={isSelected}
            aria-label={label}
            onPress={() => navigation.navigate(routeName)}
            style={styles.tab}
          >
            <View style={!isSelected && styles.inactiveIcon}>
              <Illustration source={illustration} size={34} />
            </View>
            <AppText
              variant="smallLabel"
              color={isSelected ? 'teal' : 'textMuted'}
              maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
            >
              {label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  bar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderTopColor: colors.divider,
    backgroundColor: colors.inputBackground,
  },
  tab: { flex: 1, alignItems: 'center', paddingTop: 6, paddingBottom: SPACING.xs },
  inactiveIcon: { opacity: 0.5, transform: [{ scale: 0.9 }] },
}));
