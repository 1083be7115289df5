import moment from 'moment';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

/**
 * Returns the current time in milliseconds. It updates when `timestamp` passes, when the app returns to the
 * foreground, and on the hour, so that text such as "today" stays true.
 */
export function useNow(timestamp?: string | null): number {
  const [now, setNow] = useState(() => Date.now());

  useEffect(() => {
    const nextHour = moment(now).startOf('hour').add(1, 'hour').valueOf();
    const time = timestamp ? Date.parse(timestamp) : nextHour;
    const updateTime = time > now ? Math.min(time, nextHour) : nextHour;

    // A timer can fire slightly early.
    const timeout = setTimeout(() => setNow(Math.max(Date.now(), updateTime)), updateTime - Date.now());
    const subscription = AppState.addEventListener('change', (status) => {
      if (status === 'active') setNow(Date.now());
    });

    return () => {
      clearTimeout(timeout);
      subscription.remove();
    };
  }, [now, timestamp]);

  return now;
}
