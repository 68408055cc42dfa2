import type { WidgetEntry, WidgetProps, Widgets } from '@/services/widgets';
import type { CalendarDate } from '@/types/common';

interface FakeWidgets extends Widgets {
  /** What the home screen shows on `date` unless the app writes another timeline. */
  getVisibleProps(date: CalendarDate): WidgetProps | undefined;
}

export function createFakeWidgets(): FakeWidgets {
  let entries: WidgetEntry[] = [];
  return {
    async updateTimeline(timeline) {
      entries = timeline;
    },
    getVisibleProps: (date) => entries.findLast((entry) => entry.date <= date)?.props,
  };
}
