import { FlashList } from '@shopify/flash-list';
import { StyleSheet } from 'react-native';

import { SCREEN_GUTTER } from '@/constants/theme';
import { getRowKey, type TimelineRow } from '@/lib/journal/timeline';
import type { PregnancyView } from '@/lib/pregnancy/pregnancyView';

import { ADD_BUTTON_SIZE } from './AddEntryButton';
import { TimelineItem } from './TimelineItem';

interface TimelineListProps {
  view: PregnancyView;
  rows: TimelineRow[];
  initialIndex?: number;
}

export function TimelineList({ view, rows, initialIndex }: TimelineListProps) {
  return (
    <FlashList
      data={rows}
      renderItem={({ item }) => <TimelineItem view={view} row={item} />}
      keyExtractor={getRowKey}
      getItemType={(row) => row.type}
      initialScrollIndex={initialIndex}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: ADD_BUTTON_SIZE + 2 * SCREEN_GUTTER },
});
