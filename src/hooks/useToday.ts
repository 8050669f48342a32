import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import type { Day } from '../data/types';
import { dayOf, msUntilTomorrow } from '../lib/dates';

/** The local day, refreshed at midnight and on return to the foreground. */
export function useToday(): Day {
  const [today, setToday] = useState(() => dayOf(new Date()));
  useEffect(() => {
    let midnight: ReturnType<typeof setTimeout> | undefined;
    const refresh = (): void => {
      const now = new Date();
      setToday(dayOf(now));
      clearTimeout(midnight);
      midnight = setTimeout(refresh, msUntilTomorrow(now));
    };
    refresh();
    const foreground = AppState.addEventListener('change', refresh);
    return () => {
      clearTimeout(midnight);
      foreground.remove();
    };
  }, []);
  return today;
}
