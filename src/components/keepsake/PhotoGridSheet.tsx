import { FlashList } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { AppText } from '@/components/ui/AppText';
import { BottomSheet } from '@/components/ui/BottomSheet';
import { MAX_BAR_FONT_SCALE, SPACING } from '@/constants/theme';
import { formatOptionTime } from '@/lib/keepsake/photoOptions';

import { PhotoOptionTile, type PhotoChoiceProps } from './PhotoOptionTile';

const COLUMN_COUNT = 3;
const SCREEN_HEIGHT_FRACTION = 0.62;

interface PhotoGridSheetProps extends PhotoChoiceProps {
  title: string;
  onClose(): void;
  /** Actions beneath the grid. */
  children?: ReactNode;
}

export function PhotoGridSheet({ title, onClose, children, ...choiceProps }: PhotoGridSheetProps) {
  // The list recycles its cells only within a bounded height.
  const height = useSafeAreaFrame().height * SCREEN_HEIGHT_FRACTION;
  return (
    <BottomSheet title={title} onClose={onClose}>
      <View style={{ height }}>
        <FlashList
          nestedScrollEnabled
          data={choiceProps.options}
          numColumns={COLUMN_COUNT}
          keyExtractor={({ photo }) => photo.id}
          renderItem={({ item, index }) => (
            <View style={styles.cell}>
              <PhotoOptionTile {...choiceProps} option={item} index={index} />
              <AppText
                aria-hidden
                variant="smallLabel"
                color="textMuted"
                align="center"
                maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
              >
                {formatOptionTime(item)}
              </AppText>
            </View>
          )}
        />
      </View>
      {children}
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  cell: { paddingHorizontal: 2, paddingBottom: SPACING.sm },
});
