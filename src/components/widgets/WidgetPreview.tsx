import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Illustration } from '@/components/ui/Illustration';
import { Column } from '@/components/ui/Layout';
import { RADIUS } from '@/constants/theme';
import { createStylesHook, useAppColorScheme } from '@/hooks/useTheme';
import type { WidgetFamily, WidgetProps } from '@/services/widgets';
import type { Size } from '@/types/common';
import { calculateWidgetLayout, LINE_HEIGHT_RATIO } from '@/widgets/widgetLayout';
import { getWidgetColors, WIDGET_METRICS } from '@/widgets/widgetStyle';

interface WidgetPreviewProps {
  content: WidgetProps;
  family: WidgetFamily;
  size: Size;
}

/** A picture of a widget, so its text does not follow the text size. */
export function WidgetPreview({ content, family, size }: WidgetPreviewProps) {
  const styles = useStyles();
  const colors = getWidgetColors(useAppColorScheme());
  const { badgeSize, textWidth, lines, progressWidth } = calculateWidgetLayout(
    content,
    family,
    size,
  );

  return (
    <View
      accessible
      role="img"
      aria-label={`Preview of the ${family} widget: ${content.accessibilityLabel}`}
      style={[
        styles.widget,
        family === 'medium' && styles.mediumWidget,
        { ...size, backgroundColor: colors.background },
      ]}
    >
      <View style={[styles.badge, { backgroundColor: colors.badge }]}>
        <Illustration
          source={content.illustration}
          size={badgeSize - 2 * WIDGET_METRICS.badgePadding}
        />
      </View>
      <Column style={{ width: textWidth }}>
        {lines.map(({ text, fontSize, colorName }) => (
          <AppText
            key={colorName}
            variant="label"
            align={family === 'small' ? 'center' : undefined}
            numberOfLines={1}
            allowFontScaling={false}
            style={{ fontSize, lineHeight: fontSize * LINE_HEIGHT_RATIO, color: colors[colorName] }}
          >
            {text}
          </AppText>
        ))}
        {progressWidth !== null && (
          <View style={[styles.bar, styles.track, { backgroundColor: colors.progressTrack }]}>
            <View
              style={[styles.bar, { width: progressWidth, backgroundColor: colors.progress }]}
            />
          </View>
        )}
      </Column>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  widget: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: WIDGET_METRICS.cornerRadius,
    boxShadow: `0 4px 14px ${colors.floatingShadow}`,
  },
  mediumWidget: { flexDirection: 'row', gap: WIDGET_METRICS.columnGap },
  badge: { padding: WIDGET_METRICS.badgePadding, borderRadius: RADIUS.pill },
  bar: { height: WIDGET_METRICS.progressHeight, borderRadius: RADIUS.pill },
  track: { marginTop: WIDGET_METRICS.progressGap },
}));
