import type { WidgetTimeline } from '@/services/widgets';
import type { CalendarDate } from '@/types/common';

import { addDays } from '../dates/calendarDate';
import { buildWidgetProps, NEUTRAL_WIDGET_PROPS, type WidgetData } from './widgetProps';

// iOS renders every entry, with its image, at once in an extension that has about 30 MB.
const MAX_TIMELINE_DAYS = 28;

/** One entry a day from `today`. The last entry stays on screen, so it is always neutral. */
export function buildWidgetTimeline(data: WidgetData, today: CalendarDate): WidgetTimeline {
  const timeline: WidgetTimeline = [{ date: today, props: buildWidgetProps(data, today) }];
  while (timeline.at(-1)?.props.kind === 'week') {
    const date = addDays(today, timeline.length);
    const isFull = timeline.length === MAX_TIMELINE_DAYS;
    timeline.push({ date, props: isFull ? NEUTRAL_WIDGET_PROPS : buildWidgetProps(data, date) });
  }
  return timeline;
}
