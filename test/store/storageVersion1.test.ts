// The fixture is AsyncStorage as version 1 writes it. Never edit it: if a test here fails, add a migration.
import AsyncStorage from '@react-native-async-storage/async-storage';

import { selectSessionStage } from '../../src/store/sessionStage';
import {
  selectApplications,
  selectDeck,
  selectFavourites,
  selectSavedInsights,
} from '../../src/store/sync/selectors';
import { device } from '../support/device';
import { flushPromises } from '../support/flushPromises';
import { launchStore } from '../support/launchStore';
import storedEntries from './fixtures/storageVersion1.json';

async function launchFromVersion1() {
  device.setOnline(false);
  await AsyncStorage.multiSet(Object.entries(storedEntries));
  return launchStore();
}

it('opens the tabs without a request', async () => {
  const { getState } = await launchFromVersion1();

  expect(selectSessionStage(getState())).toBe('ready');
});

it('restores the account, profile, topics and settings', async () => {
  const { getState } = await launchFromVersion1();

  expect(getState()).toMatchObject({
    account: { data: { email: 'amara@example.com' } },
    profile: { data: { displayName: 'Amara Okafor' } },
    topics: { data: [{ name: 'Finance' }] },
    settings: {
      appearance: 'dark',
      isNearMeEnabled: true,
      isDeckAlertEnabled: false,
      isDeadlineReminderEnabled: false,
    },
  });
});

it.each([
  ['deck', selectDeck, { cards: [{ itemId: 'swiped', state: 'saved' }] }],
  ['favourites', selectFavourites, [{ jobId: 'swiped' }, { jobId: 'queued' }, { jobId: 'cached' }]],
  ['saved insights', selectSavedInsights, [{ itemId: 'queued' }, { itemId: 'cached' }]],
  ['applications', selectApplications, [{ jobId: 'tracked', stage: 'offer', note: 'Referred by Sam' }]],
])('restores the %s with queued changes applied', async (_name, selectData, expectedData) => {
  const { getState } = await launchFromVersion1();

  expect(selectData(getState())).toMatchObject(expectedData);
});

it.each([
  ['newUnlocks', { unlockIds: ['unlock-1'] }],
  ['notifications', { hasSentPushToken: true }],
  ['recentJobs', { jobs: [{ id: 'cached', description: 'Build financial models.' }] }],
  ['recentSearches', { queries: ['data analyst'] }],
  ['playbackProgress', { entries: [{ interview: { id: 'watched' }, positionSec: 95 }] }],
  ['videoPrompts', { mode: 'script', script: 'I study economics.' }],
  [
    'videoUpload',
    {
      upload: { state: { status: 'failed' }, recording: { fileName: 'recording.mp4' }, videoCvId: 'video-1' },
    },
  ],
] as const)('restores %s', async (sliceName, expectedState) => {
  const { getState } = await launchFromVersion1();

  expect(getState()[sliceName]).toMatchObject(expectedState);
});

it('replays every type of queued change', async () => {
  const { api } = await launchFromVersion1();
  api.setHandler('POST /deck/{id}/state', ({ body }) => body);

  device.setOnline(true);
  await flushPromises();

  expect(api.requests.map(({ route }) => route).filter((route) => !route.startsWith('GET'))).toEqual([
    'PUT /favourites/{jobId}',
    'DELETE /favourites/{jobId}',
    'PUT /saved-insights/{itemType}/{id}',
    'DELETE /saved-insights/{itemType}/{id}',
    'POST /deck/{id}/state',
    'PUT /applications/{jobId}',
    'DELETE /applications/{jobId}',
  ]);
});
