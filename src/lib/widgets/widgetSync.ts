import type { AppContext } from '../appContext';
import { getToday } from '../dates/calendarDate';
import { createStateSync } from '../stateSync';
import { buildWidgetTimeline } from './widgetTimeline';

/** Returns the function that synchronizes the widgets with the stored data. */
export function createWidgetSync({ database, services }: AppContext): () => Promise<void> {
  return createStateSync(
    () => buildWidgetTimeline(database.getData(), getToday()),
    (timeline) => services.widgets.updateTimeline(timeline),
  );
}
