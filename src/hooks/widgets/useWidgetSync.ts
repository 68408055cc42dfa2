import { useDeviceSync } from '@/hooks/useDeviceSync';
import { createWidgetSync } from '@/lib/widgets/widgetSync';

export function useWidgetSync(): void {
  useDeviceSync(createWidgetSync);
}
