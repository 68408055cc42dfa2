import { startOfTomorrow } from 'date-fns/startOfTomorrow';
import { useEffect } from 'react';
import { AppState } from 'react-native';

import { useAppContext } from './useAppContext';

/** Refreshes today's date at midnight and on foreground, since timers pause in the background. */
export function useTodayRefresh(): void {
  const { stores } = useAppContext();

  useEffect(() => {
    let timer: ReturnType<typeof setTimeout>;
    function refreshToday() {
      stores.today.getState().refreshToday();
      clearTimeout(timer);
      timer = setTimeout(refreshToday, startOfTomorrow().getTime() - Date.now());
    }

    refreshToday();
    const subscription = AppState.addEventListener('change', refreshToday);
    return () => {
      clearTimeout(timer);
      subscription.remove();
    };
  }, [stores]);
}
