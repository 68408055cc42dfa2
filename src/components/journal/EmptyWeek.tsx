import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { MIN_TARGET_SIZE, RADIUS, SPACING } from '@/constants/theme';
import { createStylesHook } from '@/hooks/useTheme';
import type { PregnancyView } from '@/lib/pregnancy/pregnancyView';

import { openNewEntryInWeek } from './journalRoutes';

export function EmptyWeek({ view, week }: { view: PregnancyView; week: number }) {
  const styles = useStyles();

  if (view.isArchived || week > view.lastReachedWeek) {
    return (
      <View style={styles.placeholder}>
        <AppText variant="caption" color="textMuted">
          {view.isArchived ? 'Nothing from this week' : 'Still to come'}
        </AppText>
      </View>
    );
  }
  return (
    <Touchable
      accessibilityHint={`Week ${week}`}
      onPress={() => openNewEntryInWeek(view, week)}
      style={styles.placeholder}
    >
      <Icon name="plus" size={16} color="textMuted" />
      <AppText variant="caption" color="textMuted">
        Add a memory from this week
      </AppText>
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) => ({
  placeholder: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    minHeight: MIN_TARGET_SIZE,
    paddingHorizontal: 14,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.button,
    borderWidth: 1.5,
    borderStyle: 'dashed',
    borderColor: colors.outline,
  },
}));
