import {
  FlexWidget,
  ImageWidget,
  TextWidget,
  type HexColor,
  type WidgetRepresentation,
} from 'react-native-android-widget';

import { FONT_FAMILIES, type ColorScheme } from '@/constants/theme';
import type { WidgetProps } from '@/services/widgets';
import type { Size } from '@/types/common';

import { calculateWidgetLayout } from './widgetLayout';
import { getWidgetColors, WIDGET_METRICS, WIDGET_URL, type WidgetColors } from './widgetStyle';

const MIN_MEDIUM_WIDTH = 250;

const CENTERED = { alignItems: 'center', justifyContent: 'center' } as const;

function renderLayout(props: WidgetProps, size: Size, scheme: ColorScheme) {
  const colors = getWidgetColors(scheme) as Record<keyof WidgetColors, HexColor>;
  const isSmall = size.width < MIN_MEDIUM_WIDTH;
  const layout = calculateWidgetLayout(props, isSmall ? 'small' : 'medium', size);
  const { badgeSize, textWidth, lines, progressWidth } = layout;
  const { badgePadding, columnGap, cornerRadius, progressGap, progressHeight } = WIDGET_METRICS;
  const imageSize = badgeSize - 2 * badgePadding;
  const barShape = { height: progressHeight, borderRadius: progressHeight / 2 };

  return (
    <FlexWidget
      clickAction="OPEN_URI"
      clickActionData={{ uri: WIDGET_URL }}
      accessibilityLabel={props.accessibilityLabel}
      style={{
        ...CENTERED,
        width: 'match_parent',
        height: 'match_parent',
        flexDirection: isSmall ? 'column' : 'row',
        borderRadius: cornerRadius,
        backgroundColor: colors.background,
      }}
    >
      <FlexWidget
        style={{
          ...CENTERED,
          width: badgeSize,
          height: badgeSize,
          borderRadius: badgeSize / 2,
          backgroundColor: colors.badge,
        }}
      >
        <ImageWidget image={props.illustration} imageWidth={imageSize} imageHeight={imageSize} />
      </FlexWidget>
      <FlexWidget style={isSmall ? CENTERED : { width: textWidth, marginLeft: columnGap }}>
        {lines.map(({ text, fontSize, colorName }) => (
          <TextWidget
            key={colorName}
            text={text}
            maxLines={1}
            truncate="END"
            allowFontScaling={false}
            style={{ fontFamily: FONT_FAMILIES.heading, fontSize, color: colors[colorName] }}
          />
        ))}
        {progressWidth !== null && (
          <FlexWidget
            style={{
              ...barShape,
              width: textWidth,
              marginTop: progressGap,
              backgroundColor: colors.progressTrack,
            }}
          >
            <FlexWidget
              style={{ ...barShape, width: progressWidth, backgroundColor: colors.progress }}
            />
          </FlexWidget>
        )}
      </FlexWidget>
    </FlexWidget>
  );
}

/** Both widgets are resizable, so `size`, in dp, selects the layout. */
export function renderAndroidWidget(props: WidgetProps, size: Size): WidgetRepresentation {
  return { light: renderLayout(props, size, 'light'), dark: renderLayout(props, size, 'dark') };
}
