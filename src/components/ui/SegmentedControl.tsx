import { View } from 'react-native';

import { MAX_BAR_FONT_SCALE, MIN_TARGET_SIZE, RADIUS, SPACING } from '@/constants/theme';
import { createStylesHook } from '@/hooks/useTheme';

import { AppText } from './AppText';
import { Touchable } from './Touchable';

interface SegmentedControlProps<Value> {
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange(value: Value): void;
}

export function SegmentedControl<Value>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>) {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.label}
            role="radio"
            aria-checked={isSelected}
            aria-label={option.label}
            onPress={() => onChange(option.value)}
            style={styles.target}
          >
            <View style={[styles.segment, isSelected && styles.selectedSegment]}>
              <AppText
                variant="controlLabel"
                align="center"
                color={isSelected ? 'text' : 'textMuted'}
                maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
              >
                {option.label}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    borderRadius: RADIUS.field,
    backgroundColor: colors.track,
  },
  target: { flexGrow: 1, minHeight: MIN_TARGET_SIZE, padding: 3 },
  segment: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: SPACING.xs,
    borderRadius: RADIUS.tile,
  },
  selectedSegment: {
    backgroundColor: colors.selectedSegment,
    boxShadow: `0 1px 3px ${colors.floatingShadow}`,
  },
}));
