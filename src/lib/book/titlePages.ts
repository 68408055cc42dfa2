import type { Entry } from '@/types/journal';
import type { Birth } from '@/types/pregnancy';

import { formatLength, formatWeight } from '../content/measurements';
import { formatDate, formatDateRange } from '../dates/formatDate';
import { getJournalTitle } from '../pregnancy/pregnancyTitles';
import { joinDetails } from '../text';
import type { BookOptions } from './bookOptions';
import {
  buildBunting,
  buildEmblem,
  buildLeafGarland,
  buildLeafWreath,
  buildSizeWreath,
  buildStarWreath,
  type Decoration,
} from './decorations';
import type { PanelTone } from './palette';
import { getChapterName, type Chapter } from './volumes';

/** A title in a decorated circle: the cover, a divider without sizes, or the closing page. */
export interface TitlePage {
  type: 'title';
  tone: PanelTone;
  /** The line above the title. */
  caption: string;
  title: string;
  /** The first line beneath the circle. */
  subtitle: string;
  /** The second line beneath the circle. */
  details: string;
  decorations: Decoration[];
}

function formatEntryDates(entries: Entry[]): string {
  const startDate = entries[0]?.date;
  const endDate = entries.at(-1)?.date;
  if (!startDate || !endDate) return '';
  if (startDate === endDate) return formatDate(startDate, 'longWithYear');
  return formatDateRange({ startDate, endDate }, 'longWithYear');
}

export function buildCover({ view, volume, themeId }: BookOptions): TitlePage {
  if (view.isQuiet) {
    return {
      type: 'title',
      tone: 'teal',
      caption: '',
      title: getJournalTitle(view),
      subtitle: volume.name,
      details: formatEntryDates(volume.entries),
      decorations: buildLeafWreath(),
    };
  }
  return {
    type: 'title',
    tone: 'teal',
    caption: view.birth ? 'The story of' : 'Waiting for',
    title: view.babyName || 'you',
    subtitle: volume.name || 'Our journal, week by week',
    details: view.birth
      ? `Born ${formatDate(view.birth.date, 'longWithYear')}`
      : `Due ${formatDate(view.dueDate, 'longWithYear')}`,
    decorations: [...buildBunting(), ...buildSizeWreath(themeId)],
  };
}

export function buildPlainDivider(
  { view }: BookOptions,
  chapter: Chapter,
  entries: Entry[],
): TitlePage {
  return {
    type: 'title',
    tone: 'terracotta',
    caption: '',
    title: getChapterName(view, chapter),
    subtitle: '',
    details: formatEntryDates(entries),
    decorations: view.isQuiet
      ? buildLeafGarland()
      : [...buildLeafGarland(), buildEmblem('bassinet')],
  };
}

function buildBirthPage({ view, units }: BookOptions, birth: Birth): TitlePage {
  const measurements = [
    birth.weightG !== null && formatWeight(birth.weightG, units),
    birth.lengthCm !== null && formatLength(birth.lengthCm, units),
  ];
  return {
    type: 'title',
    tone: 'rose',
    caption: 'Welcome,',
    title: view.babyName || 'little one',
    subtitle: `Born ${formatDate(birth.date, 'weekdayWithYear')}`,
    details: joinDetails(measurements),
    decorations: [
      ...buildBunting(),
      ...buildStarWreath(['baby-booties', 'crescent-moon', 'blossom', 'bassinet', 'gift', 'cloud']),
    ],
  };
}

/** `null` unless the baby is born or the weeks still count. */
export function buildClosingPage(options: BookOptions): TitlePage | null {
  const { view, volume } = options;
  if (!volume.isLast) return null;
  if (view.birth) return buildBirthPage(options, view.birth);
  if (!view.countdown) return null;
  return {
    type: 'title',
    tone: 'teal',
    caption: '',
    title: 'To be continued',
    subtitle: 'With love, until we meet you',
    details: '',
    decorations: buildStarWreath(['crescent-moon', 'cloud', 'blossom', 'plum', 'blossom', 'cloud']),
  };
}
