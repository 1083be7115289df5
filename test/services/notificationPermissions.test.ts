import type * as Notifications from 'expo-notifications';

import { nativeNotificationPermissions } from '../../src/services/notificationPermissions';

const mocks = jest.requireMock<Record<keyof typeof Notifications, jest.Mock>>('expo-notifications');

it.each([
  [{ granted: true, canAskAgain: true }, 'granted'],
  [{ granted: false, canAskAgain: true }, 'undetermined'],
  [{ granted: false, canAskAgain: false }, 'denied'],
])('reads %j as %s without prompting', async (permission, expectedStatus) => {
  mocks.getPermissionsAsync.mockResolvedValue(permission);

  expect(await nativeNotificationPermissions.getStatus()).toBe(expectedStatus);
  expect(mocks.requestPermissionsAsync).not.toHaveBeenCalled();
});
