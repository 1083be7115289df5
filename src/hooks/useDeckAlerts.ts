import moment from 'moment';
import { useEffect } from 'react';

import { useServices } from '../context/ServicesContext';
import type { Deck } from '../services/api/types';
import { useAppSelector } from '../store/hooks';
import { isCardSwiped } from '../store/sync/applyChange';
import { selectDeck } from '../store/sync/selectors';
import { buildDeckAlerts } from '../utils/deckAlerts';
import { useNotificationPermission } from './useNotificationPermission';
import { useNow } from './useNow';
import { useSetting } from './useSetting';

function isFinishedToday(deck: Deck | undefined, now: number): boolean {
  return deck !== undefined && moment(now).isSame(deck.date, 'day') && deck.cards.every(isCardSwiped);
}

/** Schedules the daily deck alert on the device. None is scheduled while the server has no cards to offer. */
export function useDeckAlerts(): void {
  const { reminderScheduler } = useServices();
  const permissionStatus = useNotificationPermission();
  const [isEnabled] = useSetting('isDeckAlertEnabled');
  // now changes on each return to the app, which follows any change of time zone.
  const now = useNow();
  const isDeckEmpty = useAppSelector((state) => selectDeck(state)?.cards.length === 0);
  const isTodayFinished = useAppSelector((state) => isFinishedToday(selectDeck(state), now));

  useEffect(() => {
    if (permissionStatus === null) return;
    const shouldAlert = permissionStatus === 'granted' && isEnabled && !isDeckEmpty;
    const alerts = shouldAlert ? buildDeckAlerts(now, isTodayFinished) : [];
    void reminderScheduler.replaceReminders('daily_deck', alerts);
  }, [isDeckEmpty, isEnabled, isTodayFinished, now, permissionStatus, reminderScheduler]);
}
