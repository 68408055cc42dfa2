import { Platform } from 'react-native';
import { registerWidgetTaskHandler } from 'react-native-android-widget';

import { loadWidgetProps } from '@/lib/widgets/loadWidgetProps';
import type { Services } from '@/services';

import { renderAndroidWidget } from './AndroidWidget';

/** Android runs this headless task when a widget is added or resized, and every 30 minutes. */
export function registerWidgetTask(services: Services): void {
  if (Platform.OS !== 'android') return;
  registerWidgetTaskHandler(async ({ widgetInfo, renderWidget }) => {
    renderWidget(renderAndroidWidget(await loadWidgetProps(services), widgetInfo));
  });
}
