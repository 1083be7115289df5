import { type NavigationAction, usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';

import { useRootNavigation } from './useRootNavigation';

interface LeaveConfirmation {
  isConfirming: boolean;
  confirmLeave: () => void;
  cancelLeave: () => void;
}

/** While `isEnabled`, holds any navigation that would remove the current screen until it is confirmed. */
export function useLeaveConfirmation(isEnabled: boolean): LeaveConfirmation {
  const navigation = useRootNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction>();

  usePreventRemove(isEnabled, ({ data }) => setBlockedAction(data.action));

  function confirmLeave(): void {
    setBlockedAction(undefined);
    if (blockedAction) navigation.dispatch(blockedAction);
  }

  return {
    isConfirming: blockedAction !== undefined,
    confirmLeave,
    cancelLeave: () => setBlockedAction(undefined),
  };
}
