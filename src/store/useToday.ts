import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { useServices } from './hooks';

/** A time on the current local day. It changes at midnight. */
export function useToday(): Date {
  const { clock } = useServices();
  const [today, setToday] = useState(() => clock.getDate());

  useEffect(() => {
    const updateToday = (): void => setToday(clock.getDate());
    const midnightMs = new Date(today).setHours(24, 0, 0, 0);
    const cancelTimer = clock.startTimer(updateToday, midnightMs - clock.getDate().getTime());
    // Timers do not run while the app is suspended.
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') updateToday();
    });
    return () => {
      cancelTimer();
      subscription.remove();
    };
  }, [clock, today]);

  return today;
}
