import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { MAX_BAR_FONT_SCALE, SCREEN_GUTTER, SPACING } from '@/constants/theme';

import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { Column, Row } from './Layout';
import { navigateBack } from './navigateBack';

interface PageHeaderProps {
  title?: ReactNode;
  /** A line above the title. */
  caption?: string;
  /** `none` is for tab screens, and gives a larger title. */
  navigation?: 'back' | 'close' | 'none';
  /** Where Back leads when there is no history. */
  fallbackHref?: string;
  actions?: ReactNode;
}

export function PageHeader({
  title,
  caption,
  navigation = 'back',
  fallbackHref,
  actions,
}: PageHeaderProps) {
  return (
    <Row gap="md" style={styles.header}>
      {navigation === 'back' && (
        <IconButton icon="arrow-left" label="Back" onPress={() => navigateBack(fallbackHref)} />
      )}
      {navigation === 'close' && (
        <IconButton icon="x" label="Close" onPress={() => navigateBack(fallbackHref)} />
      )}
      <Column fill>
        {caption !== undefined && (
          <AppText
            variant="caption"
            color="textMuted"
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
          >
            {caption}
          </AppText>
        )}
        {title !== undefined && (
          <AppText
            role="heading"
            variant={navigation === 'none' ? 'title' : 'headline'}
            numberOfLines={2}
            // Between Back and an action there is no room to grow without breaking a word.
            maxFontSizeMultiplier={navigation !== 'none' && actions ? 1 : MAX_BAR_FONT_SCALE}
          >
            {title}
          </AppText>
        )}
      </Column>
      {actions ? <Row gap="sm">{actions}</Row> : null}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: SCREEN_GUTTER, paddingVertical: SPACING.sm },
});
