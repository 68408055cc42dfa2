import { ILLUSTRATIONS } from '@/constants/illustrations';

import type { ContentContext } from '../content/contentContext';
import { getSizeComparison } from '../content/sizeComparison';
import { countDaysBetween } from '../dates/calendarDate';
import { formatDate } from '../dates/formatDate';
import { formatCount, joinDetails } from '../text';
import type { Figure, KeepsakeContent } from './content';
import type { PhotoOption, PhotoPair } from './photoOptions';

function buildPhotoFigure({ view, themeId }: ContentContext, { date, week }: PhotoOption): Figure {
  const dateText = formatDate(date, 'shortWithYear');
  if (week === null) {
    return view.isQuiet
      ? { illustrations: [], label: dateText }
      : {
          illustrations: [ILLUSTRATIONS['baby-booties']],
          overline: dateText,
          label: 'You’re here',
        };
  }
  const weekText = { overline: dateText, label: `Week ${week}` };
  if (view.isQuiet) return { ...weekText, illustrations: [] };
  const { illustration, objectName, comparesEggCell } = getSizeComparison(themeId, week);
  const detail = comparesEggCell ? `egg cell: ${objectName}` : objectName;
  return { ...weekText, illustrations: [illustration], detail };
}

/** Uses the difference of the printed week numbers where both photos have one. */
function formatInterval([earlier, later]: PhotoPair): string {
  const dayCount = countDaysBetween(earlier.date, later.date);
  if (dayCount === 0) return 'on the same day';
  if (dayCount < 7) return `${formatCount(dayCount, 'day')} apart`;
  const weekDifference = earlier.week && later.week ? later.week - earlier.week : 0;
  return `${formatCount(weekDifference || Math.round(dayCount / 7), 'week')} apart`;
}

export function buildComparisonContent(context: ContentContext, pair: PhotoPair): KeepsakeContent {
  const { isQuiet, babyName } = context.view;
  return {
    title: isQuiet ? 'Side by side' : 'Watching you grow',
    subtitle: joinDetails([babyName, formatInterval(pair)]),
    figures: [buildPhotoFigure(context, pair[0]), buildPhotoFigure(context, pair[1])],
    isQuiet,
  };
}
