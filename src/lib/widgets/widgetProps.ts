import { ILLUSTRATIONS } from '@/constants/illustrations';
import type { WidgetProps } from '@/services/widgets';
import type { CalendarDate } from '@/types/common';
import type { WeekContent } from '@/types/content';
import type { Units } from '@/types/settings';

import { formatLength, formatWeight } from '../content/measurements';
import { getEffectiveThemeId, getSizeComparison } from '../content/sizeComparison';
import { getWeekContent } from '../content/weekContent';
import { findActivePregnancyView, type Countdown } from '../pregnancy/pregnancyView';
import type { StoredData } from '../storage/storedData';
import { formatCount } from '../text';

export type WidgetData = Pick<StoredData, 'pregnancyList' | 'settings' | 'entitlement'>;

/** Has no pregnancy data and no call to action. The plum drawing would imply a size. */
export const NEUTRAL_WIDGET_PROPS: WidgetProps = {
  kind: 'neutral',
  title: 'Plumlet',
  caption: 'Tap to open',
  accessibilityLabel: 'Open Plumlet',
  illustrationAsset: 'interface-notebook',
  illustration: ILLUSTRATIONS.notebook,
};

function formatMeasurements({ lengthCm, weightG }: WeekContent, units: Units): string {
  const weight = formatWeight(weightG, units);
  return lengthCm === null ? weight : `${formatLength(lengthCm, units)} · ${weight}`;
}

function formatCountdown({ daysLeft, daysPastDue }: Countdown): string {
  if (daysLeft > 0) return `${formatCount(daysLeft, 'day')} to go`;
  if (daysPastDue > 0) return `${formatCount(daysPastDue, 'day')} past your due date`;
  return 'Due date reached';
}

export function buildWidgetProps(data: WidgetData, date: CalendarDate): WidgetProps {
  const view = findActivePregnancyView(data.pregnancyList, date);
  if (!view?.countdown || view.countdown.stage === 'archiveSuggested') return NEUTRAL_WIDGET_PROPS;

  const { countdown, lmpDate } = view;
  const { week } = countdown.age;
  const { units } = data.settings;
  const themeId = getEffectiveThemeId(data);
  const comparison = getSizeComparison(themeId, week);
  const content = getWeekContent(week);
  const title = comparison.comparesEggCell ? `Week ${week} · egg cell` : `Week ${week}`;
  const countdownText = formatCountdown(countdown);

  return {
    kind: 'week',
    week,
    objectName: comparison.objectName,
    illustrationAsset: `${themeId}-${comparison.illustrationAsset}`,
    illustration: comparison.illustration,
    lengthCm: content.lengthCm,
    weightG: content.weightG,
    daysLeft: countdown.daysLeft,
    units,
    lmpDate,
    themeId,
    title,
    caption: comparison.objectName,
    measurementsText: formatMeasurements(content, units),
    countdownText,
    progress: countdown.progress,
    accessibilityLabel: `${title}, about the size of ${comparison.objectName}. ${countdownText}.`,
  };
}
