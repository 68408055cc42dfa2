import { createWidgetSync } from '@/lib/widgets/widgetTimeline';

import { useDeviceSync } from './useDeviceSync';

export function useWidgetSync(): void {
  useDeviceSync(createWidgetSync);
}
