import type { Entry } from '@/types/journal';
import type { Trimester } from '@/types/pregnancy';

import { formatDateRange } from '../dates/formatDate';
import { groupEntriesByWeek } from '../journal/timeline';
import { getWeekDateRange, listWeeks, TRIMESTER_DETAILS } from '../pregnancy/gestation';
import type { BookOptions } from './bookOptions';
import { getInterfaceDrawing, type Drawing } from './drawings';
import { fillPage, type FilledBlock, type Ornaments } from './fillPage';
import { getContentSize } from './pageMetrics';
import { paginateEntries } from './paginateEntries';
import type { PanelTone } from './palette';
import { buildClosingPage, buildCover, buildPlainDivider, type TitlePage } from './titlePages';
import { getChapterName, selectChapterEntries, type Chapter } from './volumes';
import { buildWeekSize, buildWeekSummary, type WeekSize } from './weekSummary';

/** Shows the drawing of every week, so a week without entries needs no page. */
export interface TrimesterPage {
  type: 'trimester';
  tone: PanelTone;
  drawing: Drawing;
  title: string;
  dates: string;
  sizes: WeekSize[];
}

export interface JournalPage {
  type: 'journal';
  chapterName: string;
  blocks: FilledBlock[];
}

export type BookPage = TitlePage | TrimesterPage | JournalPage;

const TRIMESTER_STYLES: Record<Trimester, Pick<TrimesterPage, 'tone' | 'drawing'>> = {
  1: { tone: 'teal', drawing: getInterfaceDrawing('seedling') },
  2: { tone: 'rose', drawing: getInterfaceDrawing('flower-sprig') },
  3: { tone: 'amber', drawing: getInterfaceDrawing('plum-branch') },
};

/** `null` when the trimester has not begun and has no entries. */
function buildTrimesterPage(
  options: BookOptions,
  trimester: Trimester,
  entries: Entry[],
): TrimesterPage | null {
  const { view } = options;
  const { name, firstWeek, lastWeek } = TRIMESTER_DETAILS[trimester];
  const entriesByWeek = groupEntriesByWeek(view, entries);
  const weeks = listWeeks(firstWeek, lastWeek).filter(
    (week) => week <= view.lastReachedWeek || entriesByWeek.has(week),
  );
  if (weeks.length === 0) return null;

  const { startDate } = getWeekDateRange(view.lmpDate, firstWeek);
  const { endDate } =
    lastWeek < view.lastTimelineWeek ? getWeekDateRange(view.lmpDate, lastWeek) : view.dateRange;
  return {
    type: 'trimester',
    ...TRIMESTER_STYLES[trimester],
    title: name,
    dates: formatDateRange({ startDate, endDate }, 'longWithYear'),
    sizes: weeks.map((week) => buildWeekSize(options, week)),
  };
}

function buildDivider(options: BookOptions, chapter: Chapter, entries: Entry[]): BookPage | null {
  if (chapter !== 'uncounted' && !options.view.isQuiet) {
    return buildTrimesterPage(options, chapter, entries);
  }
  return entries.length > 0 ? buildPlainDivider(options, chapter, entries) : null;
}

function getOrnaments({ view }: BookOptions, chapter: Chapter): Ornaments {
  if (view.isQuiet) {
    const drawing = getInterfaceDrawing('leaf-sprig');
    return { vignette: drawing, tailpiece: drawing };
  }
  return {
    vignette: getInterfaceDrawing(chapter === 'uncounted' ? 'baby-booties' : 'teacup'),
    tailpiece: getInterfaceDrawing('flower-sprig'),
  };
}

function buildJournalPages(options: BookOptions, chapter: Chapter, entries: Entry[]): BookPage[] {
  const { view, paper } = options;
  const contentSize = getContentSize(paper);
  const ornaments = getOrnaments(options, chapter);
  const groups = [...groupEntriesByWeek(view, entries)].map(([week, weekEntries]) => ({
    summary: week === null ? null : buildWeekSummary(options, week),
    entries: weekEntries,
  }));
  return paginateEntries(groups, contentSize).map((blocks) => ({
    type: 'journal',
    chapterName: getChapterName(view, chapter),
    blocks: fillPage(blocks, contentSize, ornaments),
  }));
}

export function buildPages(options: BookOptions): BookPage[] {
  const { view, volume } = options;
  const chapterPages = volume.chapters.flatMap((chapter) => {
    const entries = selectChapterEntries(view, volume.entries, chapter);
    return [
      buildDivider(options, chapter, entries),
      ...buildJournalPages(options, chapter, entries),
    ];
  });
  const pages = [buildCover(options), ...chapterPages, buildClosingPage(options)];
  return pages.filter((page) => page !== null);
}
