// The Android adapter. Metro resolves widgets.ios.ts on iOS.
import { requestPinWidget, requestWidgetUpdate } from 'react-native-android-widget';

import { renderAndroidWidget } from '@/widgets/AndroidWidget';

import type { Services } from '..';
import type { WidgetFamily, Widgets } from '../widgets';

/** As declared in app.json. */
const WIDGET_NAMES: Record<WidgetFamily, string> = {
  small: 'ThisWeekSmall',
  medium: 'ThisWeekMedium',
};

const androidWidgets: Widgets = {
  // Android has no timeline: the headless task draws the following days.
  async updateTimeline([{ props }]) {
    for (const widgetName of Object.values(WIDGET_NAMES)) {
      await requestWidgetUpdate({
        widgetName,
        renderWidget: (widgetInfo) => renderAndroidWidget(props, widgetInfo),
      });
    }
  },

  requestPin: (family) => requestPinWidget({ widgetName: WIDGET_NAMES[family] }),
};

/** Only the iOS adapter needs `_services`: Android draws the bundled images directly. */
export function createNativeWidgets(
  _services: Pick<Services, 'device' | 'fileStore' | 'imageProcessor'>,
): Widgets {
  return androidWidgets;
}
