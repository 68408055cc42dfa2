import { COLORS, type ColorScheme } from '@/constants/theme';

/** Opens This Week. */
export const WIDGET_URL = 'plumlet:///';

/** The sizes, in points, that both platforms' layouts and the preview in the app share. */
export const WIDGET_METRICS = {
  small: { padding: 10, titleSize: 22, captionSize: 15 },
  medium: { padding: 14, titleSize: 26, captionSize: 19 },
  cornerRadius: 24,
  columnGap: 14,
  detailSize: 16,
  progressHeight: 6,
  progressGap: 5,
  /** The drawing's inset in its round background. */
  badgePadding: 7,
  maxBadgeSize: 124,
};

export function getWidgetColors(scheme: ColorScheme) {
  const colors = COLORS[scheme];
  return {
    background: colors.background,
    // The light illustration background is indistinguishable from the widget's background.
    badge: scheme === 'light' ? colors.surface : colors.illustrationBackground,
    title: colors.text,
    caption: colors.terracotta,
    measurements: colors.textMuted,
    countdown: colors.teal,
    progress: colors.accent,
    progressTrack: colors.outline,
  };
}

export type WidgetColors = ReturnType<typeof getWidgetColors>;
