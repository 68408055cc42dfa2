import { Platform, View } from 'react-native';

import { ActionButton } from '@/components/ui/ActionButton';
import { AppText } from '@/components/ui/AppText';
import { CardHeading } from '@/components/ui/CardHeading';
import { Row } from '@/components/ui/Layout';
import { SurfaceCard } from '@/components/ui/SurfaceCard';
import { MAX_BAR_FONT_SCALE, RADIUS } from '@/constants/theme';
import { useAction } from '@/hooks/useAction';
import { useAppContext } from '@/hooks/useAppContext';
import { useSnackbar } from '@/hooks/useSnackbar';
import { createStylesHook } from '@/hooks/useTheme';
import type { WidgetFamily } from '@/services/widgets';

const FAMILIES: WidgetFamily[] = ['small', 'medium'];

const ANDROID_STEPS = [
  'Touch and hold an empty spot on your home screen.',
  'Tap Widgets and find Plumlet.',
  'Touch and hold a size, then drag it into place.',
];

const IOS_STEPS = [
  'Touch and hold an empty spot on your Home Screen.',
  'At the top, tap +, or tap Edit and then Add Widget.',
  'Find Plumlet, swipe to a size and tap Add Widget.',
];

export function AddWidgetCard() {
  const styles = useStyles();
  const { widgets } = useAppContext().services;
  const showSnackbar = useSnackbar();
  const steps = Platform.OS === 'android' ? ANDROID_STEPS : IOS_STEPS;

  function showPinError() {
    showSnackbar('Your phone can’t add it from here. Follow the three steps instead.', 'error');
  }
  const pinAction = useAction(async (family: WidgetFamily) => {
    if (!(await widgets.requestPin?.(family))) showPinError();
  }, showPinError);

  return (
    <SurfaceCard>
      <CardHeading icon="plus" tone="teal" title="How to add one" />
      {steps.map((step, index) => (
        <Row key={step} accessible gap="md">
          <View style={styles.stepNumber}>
            <AppText variant="label" color="amber" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
              {index + 1}
            </AppText>
          </View>
          <AppText>{step}</AppText>
        </Row>
      ))}
      {widgets.requestPin &&
        FAMILIES.map((family) => (
          <ActionButton
            key={family}
            label={`Add the ${family} widget`}
            variant="tonal"
            onPress={() => pinAction.run(family)}
          />
        ))}
    </SurfaceCard>
  );
}

const useStyles = createStylesHook((colors) => ({
  // With its margins, as wide as the heading's icon tile.
  stepNumber: {
    width: 32,
    height: 32,
    marginHorizontal: 3,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    backgroundColor: colors.amberContainer,
  },
}));
