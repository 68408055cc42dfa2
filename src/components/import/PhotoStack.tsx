import { View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { IllustrationBadge } from '@/components/ui/Illustration';
import { Row } from '@/components/ui/Layout';
import { PhotoImage } from '@/components/ui/PhotoImage';
import { COLORS, SPACING } from '@/constants/theme';
import { createStylesHook } from '@/hooks/useTheme';
import { listAddedResults, type ImportJob } from '@/lib/import/importJob';

const MAX_PHOTO_COUNT = 3;
const ROTATION_STEP_DEGREES = 9;

/** The photos that `job` added last, as overlapping prints, or a drawing while there are none. */
export function PhotoStack({ job }: { job: ImportJob }) {
  const styles = useStyles();
  const height = Math.min(176, useSafeAreaFrame().height * 0.21);
  const results = listAddedResults(job).slice(-MAX_PHOTO_COUNT);

  return (
    <Row aria-hidden justify="center" style={{ height }}>
      {results.length === 0 && <IllustrationBadge source="photo-prints" size={height} />}
      {results.map(({ index: resultIndex, photo }, index) => {
        const centerOffset = index - (results.length - 1) / 2;
        const transform = [
          { translateY: Math.abs(centerOffset) * SPACING.sm },
          { rotate: `${centerOffset * ROTATION_STEP_DEGREES - 1}deg` },
        ];
        return (
          <View key={resultIndex} style={[styles.print, { transform }]}>
            <PhotoImage photo={photo} style={{ width: height * 0.56, height: height * 0.68 }} />
          </View>
        );
      })}
    </Row>
  );
}

const useStyles = createStylesHook((colors) => ({
  print: {
    marginHorizontal: -SPACING.sm,
    padding: 6,
    paddingBottom: SPACING.xl,
    borderRadius: 6,
    backgroundColor: COLORS.light.inputBackground,
    boxShadow: `0 4px 12px ${colors.floatingShadow}`,
  },
}));
