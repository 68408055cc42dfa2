import { ILLUSTRATIONS } from '@/constants/illustrations';
import type { SizeComparison } from '@/types/content';
import type { Birth, Trimester } from '@/types/pregnancy';
import type { SizeThemeId, Units } from '@/types/settings';

import type { ContentContext } from '../content/contentContext';
import { formatLength, formatWeight } from '../content/measurements';
import { getSizeComparison } from '../content/sizeComparison';
import { getWeekContent } from '../content/weekContent';
import { formatDate, formatDateRange } from '../dates/formatDate';
import { getWeekDateRange, TRIMESTER_DETAILS } from '../pregnancy/gestation';
import type { PregnancyView } from '../pregnancy/pregnancyView';
import { joinDetails } from '../text';
import type { KeepsakeScope } from './scope';

export interface Figure {
  /** Two drawings show the growth from the first to the second. */
  illustrations: number[];
  overline?: string;
  label: string;
  detail?: string;
}

/** The text and drawings of a keepsake, independent of its template and format. */
export interface KeepsakeContent {
  overline?: string;
  title: string;
  subtitle?: string;
  /** A comparison has one figure for each photo. */
  figures: [Figure] | [Figure, Figure];
  /** Turns off the festive decorations. */
  isQuiet?: boolean;
}

function formatMeasurements(
  { lengthCm, weightG }: Pick<Birth, 'lengthCm' | 'weightG'>,
  units: Units,
): string {
  return joinDetails([
    lengthCm !== null && formatLength(lengthCm, units),
    weightG !== null && formatWeight(weightG, units),
  ]);
}

function buildSizeFigure({ view, themeId, units }: ContentContext, week: number): Figure {
  const { illustration, objectName, comparesEggCell } = getSizeComparison(themeId, week);
  const babyOverline = week > view.lastReachedWeek ? 'will be the size of' : 'about the size of';
  return {
    illustrations: [illustration],
    overline: comparesEggCell ? 'the egg cell is the size of' : babyOverline,
    label: objectName,
    detail: formatMeasurements(getWeekContent(week), units),
  };
}

function buildWeekContent(context: ContentContext, week: number): KeepsakeContent {
  const figures: [Figure] = [buildSizeFigure(context, week)];
  if (getSizeComparison(context.themeId, week).comparesEggCell) {
    return { title: `Week ${week}`, subtitle: 'where it all begins', figures };
  }
  const name = context.view.babyName || 'our little one';
  return week > context.view.lastReachedWeek
    ? { title: `At ${week} weeks`, subtitle: name, figures }
    : { title: `${week} weeks`, subtitle: `of growing ${name}`, figures };
}

function buildGrowthFigure(themeId: SizeThemeId, firstWeek: number, lastWeek: number): Figure {
  const first = getSizeComparison(themeId, firstWeek);
  const last = getSizeComparison(themeId, lastWeek);
  const formatWeek = ({ week, comparesEggCell }: SizeComparison) =>
    comparesEggCell ? `week ${week} (egg\u00a0cell)` : `week ${week}`;
  return {
    illustrations: [first.illustration, last.illustration],
    overline: `${formatWeek(first)} to ${formatWeek(last)}`,
    label: `from ${first.objectName}\nto ${last.objectName}`,
  };
}

/** Runs from the first week to the last week reached. A future trimester is shown whole. */
function buildTrimesterContent(context: ContentContext, trimester: Trimester): KeepsakeContent {
  const { view, themeId } = context;
  const { name, firstWeek, lastWeek } = TRIMESTER_DETAILS[trimester];
  const isFuture = firstWeek > view.lastReachedWeek;
  const endWeek = isFuture ? lastWeek : Math.min(lastWeek, view.lastReachedWeek);
  const figure =
    endWeek === firstWeek
      ? buildSizeFigure(context, firstWeek)
      : buildGrowthFigure(themeId, firstWeek, endWeek);
  return {
    title: name,
    subtitle: `${isFuture ? 'still ahead for' : 'of growing'} ${view.babyName || 'our little one'}`,
    figures: [figure],
  };
}

function buildBirthContent({ view, units }: ContentContext, birth: Birth): KeepsakeContent {
  const figure = {
    illustrations: [ILLUSTRATIONS.bassinet],
    overline: 'born on',
    label: formatDate(birth.date, 'longWithYear'),
    detail: formatMeasurements(birth, units),
  };
  return {
    overline: 'Welcome to the world',
    title: view.babyName || 'little one',
    figures: [figure],
  };
}

/** States the weeks and their dates, with no size and no greeting. */
function buildQuietContent(
  view: PregnancyView,
  { name, firstWeek, lastWeek }: { name: string; firstWeek: number; lastWeek: number },
): KeepsakeContent {
  const { startDate } = getWeekDateRange(view.lmpDate, firstWeek);
  const { endDate } = getWeekDateRange(view.lmpDate, Math.min(lastWeek, view.lastReachedWeek));
  const figure = {
    illustrations: [ILLUSTRATIONS[view.phase === 'ended' ? 'forget-me-not' : 'leaf-sprig']],
    label: formatDateRange({ startDate, endDate }),
    detail: [...new Set([startDate.slice(0, 4), endDate.slice(0, 4)])].join(' – '),
  };
  return { title: name, subtitle: view.babyName, figures: [figure], isQuiet: true };
}

export function buildKeepsakeContent(
  context: ContentContext,
  scope: KeepsakeScope,
): KeepsakeContent {
  const { view } = context;
  if (scope.type === 'birth') return buildBirthContent(context, scope.birth);
  if (scope.type === 'trimester') {
    return view.isQuiet
      ? buildQuietContent(view, TRIMESTER_DETAILS[scope.trimester])
      : buildTrimesterContent(context, scope.trimester);
  }
  const { week } = scope;
  return view.isQuiet
    ? buildQuietContent(view, { name: `Week ${week}`, firstWeek: week, lastWeek: week })
    : buildWeekContent(context, week);
}

/** All the text in reading order, for screen readers. */
export function describeContent({ overline, title, subtitle, figures }: KeepsakeContent): string {
  const figureLines = figures.flatMap((figure) => [figure.overline, figure.label, figure.detail]);
  return [overline, title, subtitle, ...figureLines]
    .filter(Boolean)
    .join(', ')
    .replaceAll('\n', ' ');
}
