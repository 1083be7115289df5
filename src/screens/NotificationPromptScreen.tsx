import type { ReactElement } from 'react';

import { LargeTitleHeader, Screen } from '../components/ui';
import { TextLink } from '../components/ui/TextLink';
import { notificationPromptAnswered } from '../store/cache/profileSlice';
import { useAppDispatch } from '../store/hooks';

export function NotificationPromptScreen(): ReactElement {
  const dispatch = useAppDispatch();

  return (
    <Screen>
      <LargeTitleHeader title="Notifications" />
      <TextLink label="Not now" onPress={() => dispatch(notificationPromptAnswered())} />
    </Screen>
  );
}
