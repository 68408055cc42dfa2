import { Circle, HStack, Image, ProgressView, Text, VStack, ZStack } from '@expo/ui/swift-ui';
import {
  accessibilityElement,
  accessibilityLabel,
  aspectRatio,
  background,
  containerBackground,
  font,
  foregroundStyle,
  frame,
  layoutPriority,
  lineLimit,
  minimumScaleFactor,
  padding,
  resizable,
  tint,
  widgetAccentedRenderingMode,
  widgetURL,
} from '@expo/ui/swift-ui/modifiers';
import type { WidgetEnvironment } from 'expo-widgets';

import type { ColorScheme } from '@/constants/theme';
import type { WidgetProps } from '@/services/widgets';

import type { WIDGET_METRICS, WidgetColors } from './widgetStyle';

export interface IosWidgetProps {
  content: WidgetProps;
  imageUri: string;
  url: string;
  metrics: typeof WIDGET_METRICS;
  colorsByScheme: Record<ColorScheme, WidgetColors>;
}

/**
 * Babel turns this function into a string, which the widget extension evaluates. Its only globals
 * there are the exports of @expo/ui, so every other value arrives in `props`.
 */
export function IosWidget(props: IosWidgetProps, environment: WidgetEnvironment) {
  'widget';

  // The system's placeholder has empty props.
  if (!props.content) {
    return (
      <VStack modifiers={[containerBackground('clear', 'widget')]}>
        <Text>Plumlet</Text>
      </VStack>
    );
  }

  const { content, metrics } = props;
  const colors = props.colorsByScheme[environment.colorScheme === 'dark' ? 'dark' : 'light'];
  const isSmall = environment.widgetFamily === 'systemSmall';
  const familyMetrics = isSmall ? metrics.small : metrics.medium;

  const renderText = (text: string, size: number, color: string) => (
    <Text
      modifiers={[
        font({ family: 'PatrickHand-Regular', size }),
        foregroundStyle(color),
        lineLimit(1),
        minimumScaleFactor(0.6),
        layoutPriority(1),
      ]}
    >
      {text}
    </Text>
  );
  const title = renderText(content.title, familyMetrics.titleSize, colors.title);
  const caption = renderText(content.caption, familyMetrics.captionSize, colors.caption);

  const badge = (
    <ZStack
      modifiers={[
        aspectRatio({ ratio: 1, contentMode: 'fit' }),
        frame({ maxWidth: metrics.maxBadgeSize }),
      ]}
    >
      {/* A tinted home screen would draw the circle as a solid disc. */}
      {environment.widgetRenderingMode === 'fullColor' && (
        <Circle modifiers={[foregroundStyle(colors.badge)]} />
      )}
      <Image
        uiImage={props.imageUri}
        modifiers={[
          resizable(),
          widgetAccentedRenderingMode('fullColor'),
          padding({ all: metrics.badgePadding }),
        ]}
      />
    </ZStack>
  );

  const rootModifiers = [
    padding({ horizontal: familyMetrics.padding, vertical: metrics.small.padding }),
    frame({ maxWidth: Infinity, maxHeight: Infinity }),
    // iOS 16 has neither content margins nor a container background.
    environment.widgetContentMargins
      ? containerBackground(colors.background, 'widget')
      : background(colors.background),
    widgetURL(props.url),
    accessibilityElement('ignore'),
    accessibilityLabel(content.accessibilityLabel),
  ];

  if (isSmall) {
    return (
      <VStack spacing={0} modifiers={rootModifiers}>
        {badge}
        {title}
        {caption}
      </VStack>
    );
  }

  return (
    <HStack spacing={metrics.columnGap} modifiers={rootModifiers}>
      {badge}
      <VStack spacing={0} alignment="leading">
        {title}
        {caption}
        {content.kind === 'week' && (
          <VStack spacing={0} alignment="leading" modifiers={[layoutPriority(1)]}>
            {renderText(content.measurementsText, metrics.detailSize, colors.measurements)}
            {renderText(content.countdownText, metrics.detailSize, colors.countdown)}
            <ProgressView
              value={content.progress}
              modifiers={[tint(colors.progress), padding({ top: metrics.progressGap })]}
            />
          </VStack>
        )}
      </VStack>
    </HStack>
  );
}
