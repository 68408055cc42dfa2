import { useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { BottomSheet } from '@/components/ui/BottomSheet';
import { FilterChip } from '@/components/ui/FilterChip';
import { Row } from '@/components/ui/Layout';
import { SCREEN_GUTTER, SPACING } from '@/constants/theme';
import { listTimelineTrimesters, type PregnancyView } from '@/lib/pregnancy/pregnancyView';
import type { JournalFilter } from '@/types/journal';

import { WeekGrid } from './WeekGrid';

interface FilterBarProps {
  view: PregnancyView;
  filter: JournalFilter;
  onChange(filter: JournalFilter): void;
  /** A control after the chips. */
  children?: ReactNode;
}

export function FilterBar({ view, filter, onChange, children }: FilterBarProps) {
  const [isWeekSheetOpen, setIsWeekSheetOpen] = useState(false);
  const trimesters = listTimelineTrimesters(view);
  const selectedWeek = filter.type === 'week' ? filter.week : null;

  function selectWeek(week: number) {
    setIsWeekSheetOpen(false);
    onChange({ type: 'week', week });
  }

  return (
    <Row style={styles.bar}>
      <ScrollView horizontal showsHorizontalScrollIndicator={false}>
        <Row role="radiogroup" aria-label="Filter" style={styles.chips}>
          <FilterChip
            label="All"
            isSelected={filter.type === 'all'}
            onPress={() => onChange({ type: 'all' })}
          />
          {trimesters.map((trimester) => (
            <FilterChip
              key={trimester}
              label={`T${trimester}`}
              isSelected={filter.type === 'trimester' && filter.trimester === trimester}
              onPress={() => onChange({ type: 'trimester', trimester })}
            />
          ))}
          <FilterChip
            label={selectedWeek === null ? 'Week' : `Week ${selectedWeek}`}
            trailingIcon="chevron-down"
            isSelected={selectedWeek !== null}
            onPress={() => setIsWeekSheetOpen(true)}
          />
        </Row>
      </ScrollView>
      {children}
      {isWeekSheetOpen && (
        <BottomSheet title="Choose a week" onClose={() => setIsWeekSheetOpen(false)}>
          <WeekGrid view={view} selectedWeek={selectedWeek} onSelect={selectWeek} />
        </BottomSheet>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: { paddingRight: SCREEN_GUTTER, paddingBottom: SPACING.sm },
  chips: { gap: 6, paddingLeft: SCREEN_GUTTER, paddingRight: SPACING.sm },
});
