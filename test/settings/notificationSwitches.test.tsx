import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { getSwitch, renderFromProfile, returnToApp, toggleSwitch } from '../profile/support';
import { buildProblem, pressButton } from '../support';

function countCheckedSwitches() {
  return screen.queryAllByRole('switch', { checked: true }).length;
}

it.each([
  ['Unlock alerts', { isUnlockAlertEnabled: false, isJobAlertEnabled: true }],
  ['Job alerts', { isUnlockAlertEnabled: true, isJobAlertEnabled: false }],
])('saves "%s" on the server', async (label, expectedPreferences) => {
  const { api } = await renderFromProfile('Settings', { notificationPermission: 'granted' });

  await toggleSwitch(label);

  expect(api.data.notificationPreferences).toEqual(expectedPreferences);
});

it('restores a switch and says so when the save fails', async () => {
  await renderFromProfile('Settings', {
    notificationPermission: 'granted',
    handlers: { 'PUT /me/notification-preferences': () => buildProblem(500) },
  });

  await toggleSwitch('Job alerts');

  expect(await screen.findByText(/couldn’t change that alert/)).toBeOnTheScreen();
  expect(getSwitch('Job alerts')).toBeChecked();
});

it('turns the switches on once the system prompt is accepted', async () => {
  await renderFromProfile('Settings', { notificationPermission: 'undetermined' });
  expect(countCheckedSwitches()).toBe(0);

  await pressButton('Turn on');

  expect(countCheckedSwitches()).toBe(4);
});

it('offers the system settings when the permission is denied', async () => {
  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
  await renderFromProfile('Settings', { notificationPermission: 'denied' });

  await pressButton('Open settings');

  expect(openSettings).toHaveBeenCalledTimes(1);
});

it('turns the switches off on return from revoking the permission', async () => {
  const { services } = await renderFromProfile('Settings', { notificationPermission: 'granted' });
  services.notificationPermissions.status = 'denied';

  await returnToApp();

  expect(screen.getAllByRole('switch', { checked: false, disabled: true })).toHaveLength(4);
});

it('says so when the server cannot deliver push messages', async () => {
  await renderFromProfile('Settings', {
    notificationPermission: 'granted',
    handlers: { 'PUT /me/push-token': () => ({ isDeliveryConfigured: false }) },
  });

  expect(screen.getByText(/can’t send unlock or job alerts/)).toBeOnTheScreen();
});
