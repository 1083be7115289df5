import { CommonActions, type NavigationAction, StackActions } from '@react-navigation/native';
import { useEffect } from 'react';

import { useServices } from '../context/ServicesContext';
import type { RootParamList } from '../navigation/types';
import type { PushMessage } from '../services/pushService';
import { baseApi, type TagType } from '../store/api/baseApi';
import { useAppDispatch } from '../store/hooks';
import { useRootNavigation } from './useRootNavigation';

interface NotificationTarget {
  tapAction: NavigationAction;
  /** The server data that has changed when such a notification arrives. */
  staleTags: TagType[];
}

function createTabAction(params: RootParamList['Tabs']): NavigationAction {
  return StackActions.popTo('Tabs', params);
}

/** Returns undefined for an unknown type, which a later server release can send. */
function getNotificationTarget({ data }: PushMessage): NotificationTarget | undefined {
  switch (data.type) {
    case 'unlock':
      return { tapAction: CommonActions.navigate('Unlocks'), staleTags: ['Unlocks'] };
    case 'job_alert':
      return { tapAction: CommonActions.navigate('JobAlerts'), staleTags: ['JobAlerts'] };
    case 'daily_deck':
      return { tapAction: createTabAction({ screen: 'Deck', params: { segment: 'deck' } }), staleTags: [] };
    case 'deadline':
      return {
        tapAction: createTabAction({ screen: 'Saved', params: { segment: 'jobs', isClosingSoon: true } }),
        staleTags: [],
      };
    default:
      return undefined;
  }
}

/** Refetches what a notification is about, and opens its screen when it is tapped. */
export function useNotificationEvents(): void {
  const { pushService } = useServices();
  const dispatch = useAppDispatch();
  const navigation = useRootNavigation();

  useEffect(() => {
    function handleReceive(message: PushMessage): void {
      const target = getNotificationTarget(message);
      if (target) dispatch(baseApi.util.invalidateTags(target.staleTags));
    }

    function handleTap(message: PushMessage): void {
      handleReceive(message);
      const target = getNotificationTarget(message);
      if (target) navigation.dispatch(target.tapAction);
    }

    const unsubscribeFromReceive = pushService.onReceive(handleReceive);
    const unsubscribeFromTap = pushService.onTap(handleTap);
    return () => {
      unsubscribeFromReceive();
      unsubscribeFromTap();
    };
  }, [dispatch, navigation, pushService]);
}
