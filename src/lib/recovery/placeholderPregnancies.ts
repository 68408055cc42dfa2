import groupBy from 'lodash/groupBy';

import type { CalendarDate } from '@/types/common';
import type { Entry } from '@/types/journal';
import type { Pregnancy, PregnancyList } from '@/types/pregnancy';

import { addDays, getLaterDate } from '../dates/calendarDate';
import { calculateDueDate } from '../pregnancy/gestation';
import { collectKnownPregnancyIds } from '../storage/storedData';

export const PLACEHOLDER_LABEL = 'Recovered journal';

const ESTIMATED_DAYS_BEFORE_FIRST_ENTRY = 28;

// Older than any real edit, so the real pregnancy in a backup replaces the placeholder.
const PLACEHOLDER_TIMESTAMP = '1970-01-01T00:00:00.000Z';

function createPlaceholder(id: string, entryDates: CalendarDate[]): Pregnancy {
  const firstDate = entryDates.reduce((first, second) => (first < second ? first : second));
  const lmpDate = addDays(firstDate, -ESTIMATED_DAYS_BEFORE_FIRST_ENTRY);
  return {
    id,
    label: PLACEHOLDER_LABEL,
    babyName: '',
    dateType: 'due',
    enteredDate: calculateDueDate(lmpDate),
    lmpDate,
    // The real outcome is unknown and may be a loss, so sizes and reminders stay off.
    outcome: { type: 'paused', date: entryDates.reduce(getLaterDate) },
    createdAt: PLACEHOLDER_TIMESTAMP,
    updatedAt: PLACEHOLDER_TIMESTAMP,
  };
}

/**
 * Adds a pregnancy with estimated dates for each `pregnancyId` of `entries` that `list` lacks. The
 * latest of them becomes active unless another pregnancy is.
 */
export function addPlaceholderPregnancies(
  list: PregnancyList,
  entries: Pick<Entry, 'pregnancyId' | 'date'>[],
): PregnancyList {
  const knownIds = collectKnownPregnancyIds(list);
  const unownedEntries = entries.filter(({ pregnancyId }) => !knownIds.has(pregnancyId));
  const placeholders = Object.entries(groupBy(unownedEntries, (entry) => entry.pregnancyId))
    .map(([id, group]) =>
      createPlaceholder(
        id,
        group.map(({ date }) => date),
      ),
    )
    .sort((first, second) => (first.lmpDate < second.lmpDate ? -1 : 1));

  return {
    ...list,
    pregnancies: [...list.pregnancies, ...placeholders],
    activePregnancyId: list.activePregnancyId ?? placeholders.at(-1)?.id ?? null,
  };
}
