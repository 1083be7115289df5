import { fireEvent, screen } from '@testing-library/react-native';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { createNativePushService } from '../../src/services/pushService';
import { completeLastStep, renderLastStep } from '../onboarding/support';
import { renderFromProfile, returnToApp } from '../profile/support';
import { buildFavourite, device, flushUpdates, pressButton, renderApp, throwNetworkError } from '../support';

describe('the push token', () => {
  it('is registered once the permission is granted in the system settings', async () => {
    const { api, services } = await renderApp({ notificationPermission: 'denied' });
    services.notificationPermissions.status = 'granted';

    await returnToApp();

    expect(api.getRequests('PUT /me/push-token')).toMatchObject([
      { body: { token: 'test-push-token', platform: Platform.OS } },
    ]);
  });

  it('is removed once when the permission was revoked while the app was closed', async () => {
    const { api, services, relaunchApp } = await renderApp({ notificationPermission: 'granted' });
    services.notificationPermissions.status = 'denied';

    await relaunchApp();
    await returnToApp();

    expect(api.getRequests('DELETE /me/push-token')).toHaveLength(1);
  });

  it('is sent again on reconnection', async () => {
    const { api } = await renderApp({
      notificationPermission: 'granted',
      handlers: { 'PUT /me/push-token': throwNetworkError },
    });
    device.setOnline(false);
    await flushUpdates();

    device.setOnline(true);
    await flushUpdates();

    expect(api.getRequests('PUT /me/push-token')).toHaveLength(2);
  });
});

describe('a tap', () => {
  const HEADINGS_BY_TYPE = [
    ['unlock', 'Unlocks'],
    ['job_alert', 'Job alerts'],
    ['daily_deck', 'Today’s deck'],
    ['deadline', 'Saved'],
  ];

  it.each(HEADINGS_BY_TYPE)('on %s in the background opens %s', async (type, name) => {
    const { services } = await renderFromProfile('Who can see me');
    device.setAppState('background');

    services.pushService.emitTap({ type });
    device.setAppState('active');

    expect(await screen.findByRole('heading', { name })).toBeOnTheScreen();
  });

  it('on daily_deck opens the deck when Feed is selected', async () => {
    const { services } = await renderApp();
    fireEvent.press(screen.getByRole('tab', { name: 'Feed' }));
    await screen.findByRole('heading', { name: 'Your feed' });

    services.pushService.emitTap({ type: 'daily_deck' });

    expect(await screen.findByRole('heading', { name: 'Today’s deck' })).toBeOnTheScreen();
  });

  it.each(HEADINGS_BY_TYPE)('on %s that starts the app opens %s', async (type, name) => {
    (Notifications.getLastNotificationResponse as jest.Mock).mockReturnValueOnce({
      notification: { request: { content: { data: { type } } } },
    });

    await renderApp({ services: { pushService: createNativePushService() } });

    expect(await screen.findByRole('heading', { name })).toBeOnTheScreen();
  });

  it('on a deadline reminder selects Closing soon', async () => {
    const { services } = await renderApp({ data: { favourites: [buildFavourite()] } });

    services.pushService.emitTap({ type: 'deadline' });

    expect(await screen.findByRole('radio', { name: /Closing soon/ })).toBeChecked();
  });

  it('on an unknown type stays on the current screen', async () => {
    const { services } = await renderFromProfile('Who can see me');

    services.pushService.emitTap({ type: 'survey' });
    await flushUpdates();

    expect(screen.getByRole('heading', { name: 'Who can see me' })).toBeOnTheScreen();
  });
});

describe('the permission screen after onboarding', () => {
  it.each([
    { button: 'Continue', notificationPermission: 'undetermined', promptCount: 1, tokenCount: 1 },
    { button: 'Continue', notificationPermission: 'denied', promptCount: 1, tokenCount: 0 },
    { button: 'Not now', notificationPermission: 'undetermined', promptCount: 0, tokenCount: 0 },
  ] as const)(
    'opens Deck after $button with the permission $notificationPermission',
    async ({ button, notificationPermission, promptCount, tokenCount }) => {
      const { api, services } = await renderLastStep({ notificationPermission });
      await completeLastStep();
      await screen.findByText('Be the first to know');

      await pressButton(button);
      await screen.findByText('Today’s deck');
      await flushUpdates();

      expect(services.pushService.requestPermission).toHaveBeenCalledTimes(promptCount);
      expect(api.getRequests('PUT /me/push-token')).toHaveLength(tokenCount);
    },
  );
});
