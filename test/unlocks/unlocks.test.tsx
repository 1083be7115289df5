import { screen, waitFor, within } from '@testing-library/react-native';

import type { Unlock } from '../../src/services/api/types';
import { renderFromProfile } from '../profile/support';
import {
  buildProblem,
  buildProfile,
  buildUnlock,
  type FakeApi,
  flushUpdates,
  openTab,
  pressButton,
  renderApp,
  type RenderAppOptions,
} from '../support';
import { createFakeServices } from '../support/fakeServices';

const UNLOCKS_ROW = /Profile views \/ unlocks/;

function hasNewLabel(unlock: Unlock) {
  return within(screen.getByTestId(`unlock-${unlock.id}`)).queryByText('New') !== null;
}

async function waitUntilAllSeen(api: FakeApi) {
  await waitFor(() => expect(api.data.unlocks.filter(({ seen }) => !seen)).toEqual([]));
  await flushUpdates();
}

it('acceptance 10: tapping an unlock notification opens Unlocks with the entry marked seen', async () => {
  const { api, services } = await renderApp({ notificationPermission: 'granted' });
  const unlock = buildUnlock({ companyName: 'Tidewell' });
  api.data.unlocks = [unlock];

  services.pushService.emitReceive({ type: 'unlock' });
  services.pushService.emitTap({ type: 'unlock' });

  expect(await screen.findByText('Tidewell')).toBeOnTheScreen();
  await waitUntilAllSeen(api);
  expect(hasNewLabel(unlock)).toBe(true);
});

describe('when unlock alerts can be delivered', () => {
  it('marks more than one page of unlocks as seen when the app opens', async () => {
    const unlocks = Array.from({ length: 25 }, () => buildUnlock());

    const { api } = await renderApp({ notificationPermission: 'granted', data: { unlocks } });

    await waitFor(() => expect(api.data.unlocks.filter(({ seen }) => seen)).toHaveLength(25));
  });

  describe('and marking them as seen fails', () => {
    function renderWithFailure() {
      return renderApp({
        notificationPermission: 'granted',
        data: { unlocks: [buildUnlock()] },
        handlers: { 'POST /unlocks/seen': () => buildProblem(500) },
      });
    }

    it('shows no tab badge', async () => {
      await renderWithFailure();

      expect(screen.getByTestId('tab-Profile')).toHaveAccessibleName('Profile');
    });

    it('does not repeat the request', async () => {
      const { api } = await renderWithFailure();

      expect(api.getRequests('POST /unlocks/seen')).toHaveLength(1);
    });
  });

  it('counts seen unlocks as new on the Profile row, after a relaunch too', async () => {
    const unlocks = [buildUnlock(), buildUnlock(), buildUnlock({ seen: true })];
    const { api, relaunchApp } = await renderApp({ notificationPermission: 'granted', data: { unlocks } });
    await waitUntilAllSeen(api);

    await relaunchApp();
    await openTab('Profile');

    expect(screen.getByText('2 new')).toBeOnTheScreen();
  });
});

it.each<[string, RenderAppOptions]>([
  ['the permission is denied', { notificationPermission: 'denied' }],
  [
    'the preference is off',
    { data: { notificationPreferences: { isUnlockAlertEnabled: false, isJobAlertEnabled: true } } },
  ],
  [
    'the device has no token',
    { services: { pushService: { ...createFakeServices().pushService, getToken: async () => null } } },
  ],
  ['registration fails', { handlers: { 'PUT /me/push-token': () => buildProblem(500) } }],
  [
    'the server has no gateway',
    { handlers: { 'PUT /me/push-token': () => ({ isDeliveryConfigured: false }) } },
  ],
])('shows the unseen count on the Profile tab when %s', async (_condition, options) => {
  const { api } = await renderApp({
    notificationPermission: 'granted',
    ...options,
    data: { ...options.data, unlocks: [buildUnlock(), buildUnlock()] },
  });

  expect(screen.getByTestId('tab-Profile')).toHaveAccessibleName('Profile, 2 new');
  expect(api.getRequests('POST /unlocks/seen')).toEqual([]);
});

describe.each(['granted', 'denied'] as const)(
  'a visit to Unlocks with notifications %s',
  (notificationPermission) => {
    const unlocks = [buildUnlock(), buildUnlock({ seen: true })];

    async function renderVisit() {
      const { api } = await renderFromProfile(UNLOCKS_ROW, { notificationPermission, data: { unlocks } });
      await waitUntilAllSeen(api);
    }

    it('labels only the entries since the last visit', async () => {
      await renderVisit();

      expect(unlocks.map(hasNewLabel)).toEqual([true, false]);
    });

    it('clears the counts on Profile', async () => {
      await renderVisit();

      await pressButton('Back');

      expect(screen.getByTestId('tab-Profile')).toHaveAccessibleName('Profile');
      expect(screen.queryByText('1 new')).not.toBeOnTheScreen();
    });

    it('leaves no label for the next visit', async () => {
      await renderVisit();

      await pressButton('Back');
      await pressButton(UNLOCKS_ROW);

      expect(unlocks.map(hasNewLabel)).toEqual([false, false]);
    });
  },
);

it('opens the jobs of an entry’s company', async () => {
  const unlocks = [buildUnlock({ companyId: 'tidewell', companyName: 'Tidewell' })];
  const { api } = await renderApp({ path: 'unlocks', data: { unlocks } });

  await pressButton(/Tidewell/);

  expect(api.getRequests('GET /jobs')).toMatchObject([{ query: { companyId: 'tidewell' } }]);
});

it.each([
  ['Add a video CV to stand out', { videoCvId: null }],
  ['No unlocks yet', { videoCvId: 'video-1' }],
  ['Your profile is hidden from every company.', { isVisibleToRecruiters: false }],
])('says "%s" without unlocks when the profile has %j', async (expectedText, profileOverrides) => {
  await renderApp({ path: 'unlocks', data: { profile: buildProfile(profileOverrides) } });

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});
