import { StyleSheet, Text, View } from 'react-native';

import { Illustration } from '@/components/ui/Illustration';
import { FONT_FAMILIES } from '@/constants/theme';
import type { BookOptions } from '@/lib/book/bookOptions';
import { BOOK_COLORS, PANEL_COLORS } from '@/lib/book/palette';
import { PAPER_SIZES } from '@/lib/book/paper';
import {
  getTitleFontSize,
  TITLE_PAGE_LINE_HEIGHT,
  TITLE_PAGE_METRICS as METRICS,
} from '@/lib/book/titlePageMetrics';
import { buildCover } from '@/lib/book/titlePages';

interface CoverTextProps {
  text: string;
  fontSize: number;
  color?: string;
  fontFamily?: string;
}

/** Part of a picture of the page, so it ignores the appearance and the system text size. */
function CoverText({
  text,
  fontSize,
  color = BOOK_COLORS.text,
  fontFamily = FONT_FAMILIES.heading,
}: CoverTextProps) {
  if (text === '') return null;
  const lineHeight = fontSize * TITLE_PAGE_LINE_HEIGHT;
  return (
    <Text
      allowFontScaling={false}
      style={[styles.text, { color, fontFamily, fontSize, lineHeight }]}
    >
      {text}
    </Text>
  );
}

export function CoverPreview({ options, height }: { options: BookOptions; height: number }) {
  const { tone, caption, title, subtitle, details, decorations } = buildCover(options);
  const paperSize = PAPER_SIZES[options.paper];
  const width = (height * paperSize.width) / paperSize.height;
  const percent = width / 100;

  const panelStyle = {
    inset: METRICS.panelInset * percent,
    borderRadius: METRICS.panelRadius * percent,
    backgroundColor: PANEL_COLORS[tone],
  };
  const circleStyle = {
    width: METRICS.circleSize * percent,
    height: METRICS.circleSize * percent,
    borderRadius: (METRICS.circleSize / 2) * percent,
    paddingHorizontal: ((METRICS.circleSize - METRICS.titleWidth) / 2) * percent,
  };
  const description = [`${caption} ${title}`.trim(), subtitle, details].filter(Boolean).join('. ');

  return (
    <View
      accessible
      role="img"
      aria-label={`Cover: ${description}`}
      style={[styles.page, { width, height }]}
    >
      <View style={[styles.layer, panelStyle]} />
      <View style={[styles.circle, circleStyle]}>
        <CoverText
          text={caption}
          fontSize={METRICS.captionFontSize * percent}
          color={BOOK_COLORS.terracotta}
        />
        <CoverText text={title} fontSize={getTitleFontSize(title) * percent} />
      </View>
      {decorations.map(({ drawing, x, y, size, rotation }, index) => {
        const positionStyle = {
          left: width / 2 + (x - size / 2) * percent,
          top: height / 2 + (y - size / 2) * percent,
          transform: [{ rotate: `${rotation}deg` }],
        };
        return (
          <View key={index} style={[styles.layer, positionStyle]}>
            <Illustration source={drawing.assetModule} size={size * percent} />
          </View>
        );
      })}
      <View style={[styles.layer, { width, top: height / 2 + METRICS.subtitleOffset * percent }]}>
        <CoverText
          text={subtitle}
          fontSize={METRICS.subtitleFontSize * percent}
          color={BOOK_COLORS[tone]}
        />
        <CoverText
          text={details}
          fontSize={METRICS.detailsFontSize * percent}
          fontFamily={FONT_FAMILIES.body}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  page: {
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 6,
    backgroundColor: BOOK_COLORS.background,
    // The three sharp shadows draw the edges of the pages beneath the cover.
    boxShadow: [
      `0 0 0 1px ${BOOK_COLORS.outline}`,
      `4px 4px 0 ${BOOK_COLORS.surface}`,
      `4px 4px 0 1px ${BOOK_COLORS.outline}`,
      `4px 10px 20px ${BOOK_COLORS.floatingShadow}`,
    ].join(', '),
  },
  layer: { position: 'absolute' },
  circle: { justifyContent: 'center', backgroundColor: BOOK_COLORS.inputBackground },
  text: { textAlign: 'center' },
});
