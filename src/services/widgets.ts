import type { CalendarDate } from '@/types/common';
import type { SizeThemeId, Units } from '@/types/settings';

export type WidgetFamily = 'small' | 'medium';

interface CommonWidgetProps {
  title: string;
  caption: string;
  accessibilityLabel: string;
  /** Unique across the themes, and valid as a file name. */
  illustrationAsset: string;
  /** The bundled image module. */
  illustration: number;
}

interface NeutralWidgetProps extends CommonWidgetProps {
  kind: 'neutral';
}

interface WeekWidgetProps extends CommonWidgetProps {
  kind: 'week';
  week: number;
  objectName: string;
  lengthCm: number | null;
  weightG: number | null;
  daysLeft: number;
  units: Units;
  lmpDate: CalendarDate;
  themeId: SizeThemeId;
  measurementsText: string;
  countdownText: string;
  /** From 0 to 1. */
  progress: number;
}

/** What a widget shows on one day. It never holds the baby's name or a photo. */
export type WidgetProps = NeutralWidgetProps | WeekWidgetProps;

export interface WidgetEntry {
  date: CalendarDate;
  props: WidgetProps;
}

/** Starts today. Each entry applies until the date of the next, and the last one indefinitely. */
export type WidgetTimeline = [WidgetEntry, ...WidgetEntry[]];

export interface Widgets {
  updateTimeline(timeline: WidgetTimeline): Promise<void>;
  /**
   * Asks the launcher to add a widget, and resolves to `false` when it does not support that.
   * Absent on iOS, which has no such request.
   */
  requestPin?(family: WidgetFamily): Promise<boolean>;
}
