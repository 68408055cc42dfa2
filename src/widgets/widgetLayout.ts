import clamp from 'lodash/clamp';

import type { WidgetFamily, WidgetProps } from '@/services/widgets';
import type { Size } from '@/types/common';

import { WIDGET_METRICS, type WidgetColors } from './widgetStyle';

// Patrick Hand's line height and an upper bound of its average character width, in em.
export const LINE_HEIGHT_RATIO = 1.35;
const CHARACTER_WIDTH_RATIO = 0.41;

const MAX_BADGE_WIDTH_FRACTION = 0.35;
const MAX_NEUTRAL_TEXT_WIDTH = 100;
/** Below this height, as on a launcher in landscape, the medium layout's five rows do not fit. */
const MIN_DETAILS_HEIGHT = 130;
// A launcher can report a size of 0 before its first layout, and Android rejects an empty bitmap.
const MIN_CONTENT_SIZE = 32;

interface WidgetTextLine {
  text: string;
  fontSize: number;
  colorName: keyof WidgetColors;
}

interface WidgetLayout {
  /** The diameter of the drawing's round background. */
  badgeSize: number;
  textWidth: number;
  lines: WidgetTextLine[];
  /** The filled part of a progress bar of `textWidth`, or `null` for no bar. */
  progressWidth: number | null;
}

function calculateBadgeSize(family: WidgetFamily, { width, height }: Size): number {
  const { padding, titleSize, captionSize } = WIDGET_METRICS[family];
  const textHeight = (titleSize + captionSize) * LINE_HEIGHT_RATIO;
  const availableSize =
    family === 'small'
      ? Math.min(width, height - textHeight) - 2 * padding
      : Math.min(width * MAX_BADGE_WIDTH_FRACTION, height - 2 * padding);
  return clamp(Math.floor(availableSize), MIN_CONTENT_SIZE, WIDGET_METRICS.maxBadgeSize);
}

/** Fits `props` into `size`, for Android and the preview in the app. On iOS, SwiftUI does this. */
export function calculateWidgetLayout(
  props: WidgetProps,
  family: WidgetFamily,
  size: Size,
): WidgetLayout {
  const { padding, titleSize, captionSize } = WIDGET_METRICS[family];
  const { columnGap, detailSize, progressHeight } = WIDGET_METRICS;
  const badgeSize = calculateBadgeSize(family, size);
  const reservedWidth = 2 * padding + (family === 'medium' ? badgeSize + columnGap : 0);
  const maxTextWidth = props.kind === 'neutral' ? MAX_NEUTRAL_TEXT_WIDTH : Infinity;
  const textWidth = clamp(size.width - reservedWidth, MIN_CONTENT_SIZE, maxTextWidth);

  function fitLine(text: string, maxFontSize: number, colorName: keyof WidgetColors) {
    const fittingSize = Math.floor(textWidth / (text.length * CHARACTER_WIDTH_RATIO));
    return { text, fontSize: Math.min(maxFontSize, fittingSize), colorName };
  }

  const lines = [
    fitLine(props.title, titleSize, 'title'),
    fitLine(props.caption, captionSize, 'caption'),
  ];
  if (props.kind === 'neutral' || family === 'small' || size.height < MIN_DETAILS_HEIGHT) {
    return { badgeSize, textWidth, lines, progressWidth: null };
  }

  lines.push(
    fitLine(props.measurementsText, detailSize, 'measurements'),
    fitLine(props.countdownText, detailSize, 'countdown'),
  );
  const progressWidth = Math.max(progressHeight, Math.round(textWidth * props.progress));
  return { badgeSize, textWidth, lines, progressWidth };
}
