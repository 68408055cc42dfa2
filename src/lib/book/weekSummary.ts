import { formatLength, formatWeight } from '../content/measurements';
import { getComparisonSubject, getSizeComparison } from '../content/sizeComparison';
import { getLengthLabel, getWeekContent } from '../content/weekContent';
import { formatDateRange } from '../dates/formatDate';
import { getWeekDateRange } from '../pregnancy/gestation';
import { joinDetails } from '../text';
import type { BookOptions } from './bookOptions';
import { getWeekDrawing, type Drawing } from './drawings';

export interface WeekSize {
  week: number;
  drawing: Drawing;
  /** "a lemon" */
  caption: string;
  /** "Pip is about the size of a lemon" */
  sentence: string;
  measurements: string;
}

export interface WeekSummary {
  week: number;
  dates: string;
  /** `null` when the pregnancy is quiet. */
  size: WeekSize | null;
}

export function buildWeekSize({ view, themeId, units }: BookOptions, week: number): WeekSize {
  const comparison = getSizeComparison(themeId, week);
  const { objectName, comparesEggCell } = comparison;
  const { lengthCm, weightG } = getWeekContent(week);
  const measurements = [
    lengthCm !== null && `${formatLength(lengthCm, units)} ${getLengthLabel(week)}`,
    weightG !== null && formatWeight(weightG, units),
  ];
  return {
    week,
    drawing: getWeekDrawing(themeId, week),
    caption: comparesEggCell ? `the egg cell: ${objectName}` : objectName,
    sentence: `${getComparisonSubject(comparison, view.babyName)} is about the size of ${objectName}`,
    measurements: joinDetails(measurements),
  };
}

export function buildWeekSummary(options: BookOptions, week: number): WeekSummary {
  const { view } = options;
  return {
    week,
    dates: formatDateRange(getWeekDateRange(view.lmpDate, week)),
    size: view.isQuiet ? null : buildWeekSize(options, week),
  };
}
