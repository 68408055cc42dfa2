import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Line } from 'react-native-svg';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Illustration, type IllustrationSource } from '@/components/ui/Illustration';
import { Column, Row } from '@/components/ui/Layout';
import { Tag } from '@/components/ui/Tag';
import { RADIUS, SCREEN_GUTTER, SPACING } from '@/constants/theme';
import { createStylesHook, useColors } from '@/hooks/useTheme';

const MARKER_SIZE = 48;
const LINE_WIDTH = 2;
// react-native-svg resolves a percentage once, so the line would not grow in a recycled row.
const MAX_ROW_HEIGHT = 1200;

interface TimelineHeaderProps {
  /** `null` shows a neutral marker. */
  marker: IllustrationSource | null;
  title: string;
  caption: string;
  tag?: string;
  isHighlighted?: boolean;
  keepsakeAction?: { label: string; onPress(): void };
}

export function TimelineHeader({
  marker,
  title,
  caption,
  tag,
  isHighlighted,
  keepsakeAction,
}: TimelineHeaderProps) {
  const styles = useStyles();
  return (
    <Row gap="md" style={styles.header}>
      <View style={[styles.marker, isHighlighted && styles.highlightedMarker]}>
        {marker === null ? (
          <Icon name="feather" color="textMuted" />
        ) : (
          <Illustration source={marker} size={38} />
        )}
      </View>
      <Column fill>
        <Row wrap style={styles.titleRow}>
          <AppText role="heading" variant="heading">
            {title}
          </AppText>
          {tag !== undefined && <Tag label={tag} />}
        </Row>
        <AppText variant="caption" color="textMuted">
          {caption}
        </AppText>
      </Column>
      {keepsakeAction && (
        <IconButton {...keepsakeAction} icon="share" variant="plain" color="teal" />
      )}
    </Row>
  );
}

/** Indents its children beside the dashed line that joins the markers. */
export function TimelineIndent({ children }: { children: ReactNode }) {
  const styles = useStyles();
  const colors = useColors();
  return (
    <View style={styles.indent}>
      {/* iOS cannot draw a dashed border on one side only. */}
      <View style={styles.line}>
        <Svg width={LINE_WIDTH} height="100%">
          <Line
            x1="50%"
            x2="50%"
            y1="0"
            y2={MAX_ROW_HEIGHT}
            stroke={colors.outline}
            strokeWidth={LINE_WIDTH}
            strokeDasharray="5 5"
          />
        </Svg>
      </View>
      {children}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  header: { paddingHorizontal: SCREEN_GUTTER, paddingVertical: SPACING.xs },
  titleRow: { columnGap: SPACING.sm },
  marker: {
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    borderWidth: LINE_WIDTH,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  highlightedMarker: { borderColor: colors.accent },
  indent: {
    paddingLeft: SCREEN_GUTTER + MARKER_SIZE + SPACING.md,
    paddingRight: SCREEN_GUTTER,
    paddingVertical: 6,
  },
  line: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: SCREEN_GUTTER + (MARKER_SIZE - LINE_WIDTH) / 2,
  },
}));
