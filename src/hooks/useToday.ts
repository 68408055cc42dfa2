import { useStore } from 'zustand';

import type { CalendarDate } from '@/types/common';

import { useAppContext } from './useAppContext';

export function useToday(): CalendarDate {
  return useStore(useAppContext().stores.today, (state) => state.today);
}
