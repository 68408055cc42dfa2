import type { Services } from '@/services';
import type { WidgetProps } from '@/services/widgets';

import { getToday } from '../dates/calendarDate';
import { KEY_PREFIX, parseRecord } from '../storage/records';
import { createEmptyData, upsertRecords } from '../storage/storedData';
import { buildWidgetProps, NEUTRAL_WIDGET_PROPS, type WidgetData } from './widgetProps';

const RECORD_KINDS: (keyof WidgetData)[] = ['pregnancyList', 'settings', 'entitlement'];

/** Today's props, without a database: it reads three records and writes nothing. */
export async function loadWidgetProps({ keyValueStore, device }: Services): Promise<WidgetProps> {
  try {
    const pairs = await keyValueStore.multiGet(RECORD_KINDS.map((kind) => KEY_PREFIX + kind));
    const records = pairs.flatMap(([, text]) => (text === null ? [] : [parseRecord(text)]));
    const emptyData = createEmptyData(device.getLocalePreferences().units);
    return buildWidgetProps(upsertRecords(emptyData, records), getToday());
  } catch {
    // The previous drawing would become stale. The app reports unreadable data when it opens.
    return NEUTRAL_WIDGET_PROPS;
  }
}
