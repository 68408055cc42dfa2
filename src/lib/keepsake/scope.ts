import type { JournalFilter } from '@/types/journal';
import type { Birth } from '@/types/pregnancy';

import {
  FIRST_WEEK,
  getTrimester,
  LAST_WEEK,
  listWeeks,
  TRIMESTER_DETAILS,
  TRIMESTERS,
} from '../pregnancy/gestation';
import { listTimelineTrimesters, type PregnancyView } from '../pregnancy/pregnancyView';

export type KeepsakeScope =
  Exclude<JournalFilter, { type: 'all' }> | { type: 'birth'; birth: Birth };

export type ScopeParams = { week?: string; trimester?: string; birth?: string };

/**
 * Returns `null` for invalid `params`, and the last week reached for empty `params`. A week or
 * trimester after the end of the timeline becomes the last one on it.
 */
export function parseKeepsakeScope(view: PregnancyView, params: ScopeParams): KeepsakeScope | null {
  const limitWeek = (week: number) => Math.min(week, view.lastTimelineWeek);

  if (params.birth !== undefined) {
    return params.birth === 'true' && view.birth ? { type: 'birth', birth: view.birth } : null;
  }
  if (params.trimester !== undefined) {
    const trimester = TRIMESTERS.find((value) => String(value) === params.trimester);
    if (!trimester) return null;
    const firstWeek = limitWeek(TRIMESTER_DETAILS[trimester].firstWeek);
    return { type: 'trimester', trimester: getTrimester(firstWeek) };
  }
  if (params.week === undefined) return { type: 'week', week: view.lastReachedWeek };
  const week = listWeeks(FIRST_WEEK, LAST_WEEK).find((value) => String(value) === params.week);
  return week ? { type: 'week', week: limitWeek(week) } : null;
}

export function formatScope(scope: KeepsakeScope): string {
  if (scope.type === 'birth') return 'Birth';
  return scope.type === 'week' ? `Week ${scope.week}` : `Trimester ${scope.trimester}`;
}

/** The trimesters of the timeline, then the birth if there is one. */
export function listNonWeekScopes(view: PregnancyView): KeepsakeScope[] {
  const trimesters = listTimelineTrimesters(view);
  const scopes = trimesters.map((trimester): KeepsakeScope => ({ type: 'trimester', trimester }));
  return view.birth ? [...scopes, { type: 'birth', birth: view.birth }] : scopes;
}
