import type { PregnancyList } from '@/types/pregnancy';

import { getToday } from '../dates/calendarDate';
import { UserFacingError } from '../errors';
import { findPregnancyView, type PregnancyView } from './pregnancyView';

/** Every use case that changes a journal calls this, so an archived pregnancy stays read-only. */
export function getWritablePregnancy(list: PregnancyList, pregnancyId: string): PregnancyView {
  const view = findPregnancyView(list, pregnancyId, getToday());
  if (!view) throw new UserFacingError('This pregnancy has been deleted.');
  if (view.isArchived) {
    throw new UserFacingError('This pregnancy is archived. Make it active to change it.');
  }
  return view;
}
