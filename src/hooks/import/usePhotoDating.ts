import { useState } from 'react';

import { useAction } from '@/hooks/useAction';
import { useAppContext } from '@/hooks/useAppContext';
import { useSnackbar } from '@/hooks/useSnackbar';
import { formatDate } from '@/lib/dates/formatDate';
import type { StoredResult } from '@/lib/import/importJob';
import { movePhotoToDate } from '@/lib/import/movePhotoToDate';
import { formatCount } from '@/lib/text';
import type { CalendarDate } from '@/types/common';

/** The state of "Set date" for the photos that an import could not date. */
export function usePhotoDating(onMove: (result: StoredResult) => void) {
  const context = useAppContext();
  const showSnackbar = useSnackbar();
  const [selectedIndexes, setSelectedIndexes] = useState<number[]>([]);
  // The calendar is open while this list is not empty.
  const [calendarTargets, setCalendarTargets] = useState<StoredResult[]>([]);

  function setSelected(index: number, isSelected: boolean) {
    setSelectedIndexes((indexes) =>
      isSelected ? [...indexes, index] : indexes.filter((candidate) => candidate !== index),
    );
  }

  const moveAction = useAction(async (date: CalendarDate) => {
    setCalendarTargets([]);
    for (const result of calendarTargets) {
      const photo = await movePhotoToDate(context, result.photo.id, date);
      onMove({ ...result, status: 'redated', photo, date });
      setSelected(result.index, false);
    }
    const subject = formatCount(calendarTargets.length, 'photo');
    showSnackbar(`${subject} moved to ${formatDate(date, 'long')}`);
  });

  return {
    selectedIndexes,
    setSelected,
    calendarTargets,
    openCalendar: (results: StoredResult[]) => setCalendarTargets(results),
    closeCalendar: () => setCalendarTargets([]),
    moveTargets: moveAction.run,
    isMoving: moveAction.isRunning,
  };
}

export type PhotoDating = ReturnType<typeof usePhotoDating>;
