import type { Analytics, AnalyticsEventName } from '@/services/analytics';

export function createFakeAnalytics(): Analytics & { events: AnalyticsEventName[] } {
  const events: AnalyticsEventName[] = [];
  return { events, track: (name) => events.push(name) };
}
