export type AnalyticsEventName = 'screen_view' | 'entry_created' | 'import_done';

export interface Analytics {
  track(name: AnalyticsEventName): void;
}
