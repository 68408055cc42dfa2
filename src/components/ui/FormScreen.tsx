import { useState } from 'react';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACING } from '@/constants/theme';

import { ScreenFooter, ScreenFrame, useScreenContentStyle, type ScreenProps } from './Screen';

/** A `Screen` with text inputs: the footer follows the keyboard, and the caret stays above both. */
export function FormScreen({ header, footer, children }: ScreenProps) {
  const insets = useSafeAreaInsets();
  const contentStyle = useScreenContentStyle(true);
  const [footerHeight, setFooterHeight] = useState(0);

  return (
    <ScreenFrame>
      {header}
      <KeyboardAwareScrollView
        bottomOffset={footerHeight - insets.bottom + SPACING.xxxl}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="interactive"
        contentContainerStyle={contentStyle}
      >
        {children}
      </KeyboardAwareScrollView>
      <KeyboardStickyView offset={{ opened: insets.bottom }}>
        <ScreenFooter onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}>
          {footer}
        </ScreenFooter>
      </KeyboardStickyView>
    </ScreenFrame>
  );
}
