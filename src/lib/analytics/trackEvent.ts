import type { AnalyticsEventName } from '@/services/analytics';

import type { AppContext } from '../appContext';

export function trackEvent({ services, database }: AppContext, name: AnalyticsEventName): void {
  if (database.getData().settings.analyticsOn) services.analytics.track(name);
}
