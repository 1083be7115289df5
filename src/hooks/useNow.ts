import moment from 'moment';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

/** setTimeout overflows after about 25 days. */
const MAX_DELAY_MS = 2 ** 31 - 1;

/**
 * Returns the current time in milliseconds. It updates when `timestamp` passes, when the app returns to the
 * foreground, and on the hour, so that text such as "today" stays true.
 */
export function useNow(timestamp?: string | null): number {
  const [now, setNow] = useState(() => Date.now());

  useEffect(() => {
    const nextHour = moment(now).startOf('hour').add(1, 'hour').valueOf();
    const updateTimes = timestamp ? [nextHour, Date.parse(timestamp)] : [nextHour];

    const timeouts = updateTimes
      .filter((time) => time > now && time - now <= MAX_DELAY_MS)
      // A timer can fire slightly early.
      .map((time) => setTimeout(() => setNow(Math.max(Date.now(), time)), time - Date.now()));
    const subscription = AppState.addEventListener('change', (status) => {
      if (status === 'active') setNow(Date.now());
    });

    return () => {
      timeouts.forEach((timeout) => clearTimeout(timeout));
      subscription.remove();
    };
  }, [now, timestamp]);

  return now;
}
