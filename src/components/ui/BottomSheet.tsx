import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';

import { MAX_BAR_FONT_SCALE, RADIUS, SCREEN_GUTTER, SPACING } from '@/constants/theme';
import { createStylesHook } from '@/hooks/useTheme';

import { AppText } from './AppText';
import { EntranceView } from './EntranceView';
import { IconButton } from './IconButton';
import { Row } from './Layout';
import { ModalOverlay } from './ModalOverlay';

interface BottomSheetProps {
  title: string;
  onClose(): void;
  horizontalPadding?: number;
  children: ReactNode;
}

/** Open while mounted. */
export function BottomSheet({
  title,
  onClose,
  horizontalPadding = SCREEN_GUTTER,
  children,
}: BottomSheetProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const maxHeight = useSafeAreaFrame().height - insets.top - SPACING.lg;

  return (
    <ModalOverlay label={title} position="flex-end" onDismiss={onClose}>
      <EntranceView>
        <View style={[styles.sheet, { maxHeight }]}>
          <Row justify="space-between" gap="md" style={styles.header}>
            <AppText role="heading" variant="headline" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
              {title}
            </AppText>
            <IconButton icon="x" label="Close" onPress={onClose} />
          </Row>
          <ScrollView
            contentContainerStyle={{
              gap: SPACING.lg,
              paddingHorizontal: horizontalPadding,
              paddingBottom: insets.bottom + SPACING.lg,
            }}
          >
            {children}
          </ScrollView>
        </View>
      </EntranceView>
    </ModalOverlay>
  );
}

const useStyles = createStylesHook((colors) => ({
  sheet: {
    borderTopLeftRadius: RADIUS.card,
    borderTopRightRadius: RADIUS.card,
    backgroundColor: colors.surface,
  },
  header: { padding: SCREEN_GUTTER, paddingLeft: SPACING.xl, paddingBottom: SPACING.sm },
}));
