import { useState } from 'react';

import { WeekGrid } from '@/components/journal/WeekGrid';
import { AppText } from '@/components/ui/AppText';
import { BottomSheet } from '@/components/ui/BottomSheet';
import { FilterChip } from '@/components/ui/FilterChip';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Layout';
import { Touchable } from '@/components/ui/Touchable';
import { MAX_BAR_FONT_SCALE, MIN_TARGET_SIZE, RADIUS, SPACING } from '@/constants/theme';
import { createStylesHook } from '@/hooks/useTheme';
import { formatScope, listNonWeekScopes, type KeepsakeScope } from '@/lib/keepsake/scope';
import type { PregnancyView } from '@/lib/pregnancy/pregnancyView';

interface ScopePickerProps {
  view: PregnancyView;
  scope: KeepsakeScope;
  onChange(scope: KeepsakeScope): void;
}

export function ScopePicker({ view, scope, onChange }: ScopePickerProps) {
  const styles = useStyles();
  const [isOpen, setIsOpen] = useState(false);
  const label = formatScope(scope);

  function selectScope(selectedScope: KeepsakeScope) {
    setIsOpen(false);
    if (formatScope(selectedScope) !== label) onChange(selectedScope);
  }

  return (
    <>
      <Touchable
        aria-label={label}
        accessibilityHint="Choose another week or trimester"
        onPress={() => setIsOpen(true)}
        style={styles.button}
      >
        <AppText variant="controlLabel" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
          {label}
        </AppText>
        <Icon name="chevron-down" size={16} />
      </Touchable>
      {isOpen && (
        <BottomSheet title="Make a keepsake of" onClose={() => setIsOpen(false)}>
          <Row role="radiogroup" aria-label="Part of the pregnancy" gap="sm" wrap>
            {listNonWeekScopes(view).map((option) => (
              <FilterChip
                key={formatScope(option)}
                label={formatScope(option)}
                isSelected={formatScope(option) === label}
                onPress={() => selectScope(option)}
              />
            ))}
          </Row>
          <WeekGrid
            view={view}
            selectedWeek={scope.type === 'week' ? scope.week : null}
            onSelect={(week) => selectScope({ type: 'week', week })}
          />
        </BottomSheet>
      )}
    </>
  );
}

const useStyles = createStylesHook((colors) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    minHeight: MIN_TARGET_SIZE,
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.pill,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
}));
