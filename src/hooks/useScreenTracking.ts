import { usePathname } from 'expo-router';
import { useEffect } from 'react';

import { trackEvent } from '@/lib/analytics/trackEvent';

import { useAppContext } from './useAppContext';

/** Tracks one `screen_view` for each route change. The route itself is never sent. */
export function useScreenTracking(): void {
  const context = useAppContext();
  const pathname = usePathname();
  useEffect(() => trackEvent(context, 'screen_view'), [context, pathname]);
}
