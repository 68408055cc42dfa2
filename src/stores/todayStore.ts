import { createStore } from 'zustand/vanilla';

import { getToday } from '@/lib/dates/calendarDate';
import type { CalendarDate } from '@/types/common';

interface TodayState {
  today: CalendarDate;
  refreshToday(): void;
}

export function createTodayStore() {
  return createStore<TodayState>((set) => ({
    today: getToday(),
    refreshToday: () => set({ today: getToday() }),
  }));
}
