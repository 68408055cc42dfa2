import type { ReactNode } from 'react';
import { ScrollView, View, type ViewProps, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SCREEN_GUTTER, SPACING } from '@/constants/theme';
import { createStylesHook } from '@/hooks/useTheme';

export interface ScreenProps {
  header?: ReactNode;
  /** Stays visible beneath the scrolling content. */
  footer?: ReactNode;
  children: ReactNode;
}

/** The background and top inset, for a screen that renders its own list. */
export function ScreenFrame({ children }: { children: ReactNode }) {
  const styles = useStyles();
  return <View style={[styles.frame, { paddingTop: useSafeAreaInsets().top }]}>{children}</View>;
}

export function ScreenFooter(props: Pick<ViewProps, 'children' | 'onLayout'>) {
  const styles = useStyles();
  return (
    <View
      {...props}
      style={[styles.footer, { paddingBottom: useSafeAreaInsets().bottom + SPACING.md }]}
    />
  );
}

export function useScreenContentStyle(hasFooter: boolean): ViewStyle {
  const insets = useSafeAreaInsets();
  return {
    flexGrow: 1,
    gap: SPACING.lg,
    paddingHorizontal: SCREEN_GUTTER,
    paddingTop: SPACING.xs,
    paddingBottom: SPACING.lg + (hasFooter ? 0 : insets.bottom),
  };
}

export function Screen({ header, footer, children }: ScreenProps) {
  const contentStyle = useScreenContentStyle(Boolean(footer));
  return (
    <ScreenFrame>
      {header}
      <ScrollView tabIndex={0} contentContainerStyle={contentStyle}>
        {children}
      </ScrollView>
      {footer ? <ScreenFooter>{footer}</ScreenFooter> : null}
    </ScreenFrame>
  );
}

const useStyles = createStylesHook((colors) => ({
  frame: { flex: 1, backgroundColor: colors.background },
  footer: {
    gap: SPACING.sm,
    paddingHorizontal: SCREEN_GUTTER,
    paddingTop: SPACING.md,
    backgroundColor: colors.background,
  },
}));
