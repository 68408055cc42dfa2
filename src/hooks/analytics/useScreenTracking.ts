import { usePathname } from 'expo-router';
import { useEffect } from 'react';

import { useAppContext } from '@/hooks/useAppContext';
import { trackEvent } from '@/lib/analytics/trackEvent';

/** Tracks one `screen_view` for each route change. The route itself is never sent. */
export function useScreenTracking(): void {
  const context = useAppContext();
  const pathname = usePathname();
  useEffect(() => trackEvent(context, 'screen_view'), [context, pathname]);
}
