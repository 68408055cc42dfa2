import type { StyleProp, ViewStyle } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Column } from '@/components/ui/Layout';
import { Touchable } from '@/components/ui/Touchable';
import { MAX_BAR_FONT_SCALE, MIN_TARGET_SIZE, RADIUS, SPACING } from '@/constants/theme';
import { useStoredData } from '@/hooks/useStoredData';
import { createStylesHook } from '@/hooks/useTheme';
import { listUnsavedDrafts } from '@/lib/journal/findDraft';

import { openEntryEditor } from './journalRoutes';

/** Opens a draft that was unsaved when the process ended. */
export function DraftBanner({
  pregnancyId,
  style,
}: {
  pregnancyId: string;
  style?: StyleProp<ViewStyle>;
}) {
  const styles = useStyles();
  const entryId = useStoredData((data) => listUnsavedDrafts(data, pregnancyId)[0]?.entryId);
  if (!entryId) return null;

  return (
    <Touchable onPress={() => openEntryEditor(entryId)} style={[styles.banner, style]}>
      <Icon name="bookmark" color="terracotta" size={18} />
      <Column fill>
        <AppText variant="label" color="terracotta" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
          Continue your unfinished entry
        </AppText>
      </Column>
      <Icon name="chevron-right" color="terracotta" />
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) => ({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    minHeight: MIN_TARGET_SIZE,
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.button,
    borderWidth: 1,
    borderColor: colors.terracotta,
    backgroundColor: colors.terracottaContainer,
  },
}));
