import { LinearGradient } from 'expo-linear-gradient';
import { View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { Illustration } from '@/components/ui/Illustration';
import { Row } from '@/components/ui/Layout';
import { COLORS, RADIUS, SCREEN_GUTTER, SPACING } from '@/constants/theme';
import { useStoredData } from '@/hooks/useStoredData';
import { createStylesHook } from '@/hooks/useTheme';
import { useToday } from '@/hooks/useToday';
import { buildWidgetProps } from '@/lib/widgets/widgetProps';

import { WidgetPreview } from './WidgetPreview';

const GRID_GAP = 14;
const MAX_MEDIUM_WIDTH = 364;
const MIN_WIDGET_HEIGHT = 141;
const ICON_SIZE_FRACTION = 0.4;
const WALLPAPER_COLORS = [COLORS.dark.accent, COLORS.light.teal] as const;

/** Plumlet's icon and three blank ones, in a square of `size`. */
function AppIconGrid({ size }: { size: number }) {
  const styles = useStyles();
  const iconSize = size * ICON_SIZE_FRACTION;
  const iconStyle = [styles.icon, { width: iconSize, height: iconSize }];
  return (
    <View aria-hidden style={[styles.iconGrid, { width: size, height: size }]}>
      <View style={[iconStyle, styles.plumletIcon]}>
        <Illustration source="plum" size={iconSize - SPACING.sm} />
      </View>
      <View style={[iconStyle, styles.blankIcon]} />
      <View style={[iconStyle, styles.blankIcon]} />
      <View style={[iconStyle, styles.blankIcon]} />
    </View>
  );
}

/** Both widgets as they look today, on a drawn home screen. */
export function HomeScreenPreview() {
  const styles = useStyles();
  const storedData = useStoredData((data) => data);
  const content = buildWidgetProps(storedData, useToday());
  const availableWidth = useSafeAreaFrame().width - 2 * (SCREEN_GUTTER + GRID_GAP);
  const mediumWidth = Math.min(MAX_MEDIUM_WIDTH, availableWidth);
  const height = Math.max(MIN_WIDGET_HEIGHT, (mediumWidth - GRID_GAP) / 2);

  return (
    <LinearGradient
      colors={WALLPAPER_COLORS}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={styles.wallpaper}
    >
      <Row style={{ gap: GRID_GAP }}>
        <WidgetPreview content={content} family="small" size={{ width: height, height }} />
        <AppIconGrid size={mediumWidth - GRID_GAP - height} />
      </Row>
      <WidgetPreview content={content} family="medium" size={{ width: mediumWidth, height }} />
    </LinearGradient>
  );
}

const useStyles = createStylesHook((colors) => ({
  wallpaper: {
    alignItems: 'center',
    gap: GRID_GAP,
    padding: GRID_GAP,
    borderRadius: RADIUS.card + GRID_GAP,
  },
  iconGrid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'space-around',
    justifyContent: 'space-around',
  },
  icon: { alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.field },
  plumletIcon: {
    backgroundColor: colors.background,
    boxShadow: `0 2px 8px ${colors.floatingShadow}`,
  },
  blankIcon: { backgroundColor: colors.background, opacity: 0.25 },
}));
