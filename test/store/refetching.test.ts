import { companyApi } from '../../src/store/api/companyEndpoints';
import { deckApi } from '../../src/store/api/deckEndpoints';
import { jobApi } from '../../src/store/api/jobEndpoints';
import { profileApi } from '../../src/store/api/profileEndpoints';
import { saveApplication, toggleFavourite } from '../../src/store/sync/syncThunks';
import type { AppThunk } from '../../src/store/types';
import { buildJobSummary, buildProfile } from '../support/builders';
import { device } from '../support/device';
import { flushPromises } from '../support/flushPromises';
import { launchStore } from '../support/launchStore';

const job = buildJobSummary();

async function returnToForeground() {
  device.setAppState('background');
  device.setAppState('active');
  await flushPromises();
}

it.each<[string, AppThunk<unknown>, string[]]>([
  [
    'saving the profile',
    profileApi.endpoints.saveProfile.initiate(buildProfile()),
    ['GET /deck', 'GET /feed'],
  ],
  [
    'hiding a company',
    companyApi.endpoints.hideCompany.initiate(job.companyId),
    ['GET /deck', 'GET /feed', 'GET /jobs'],
  ],
  ['applying', saveApplication(job, { stage: 'applied' }), ['GET /deck', 'GET /feed']],
  ['saving a job', toggleFavourite(job), []],
])('refetches only the affected queries after %s', async (_description, thunk, expectedRoutes) => {
  const { api, runThunk } = await launchStore({ jobs: [job] });
  await runThunk(deckApi.endpoints.listFeed.initiate({ nearMe: false }));
  await runThunk(jobApi.endpoints.listJobs.initiate({}));
  api.requests.length = 0;

  await runThunk(thunk);

  const routes = api.requests.map(({ route }) => route).filter((route) => route.startsWith('GET'));
  expect(routes.sort()).toEqual(expectedRoutes);
});

it('refetches on reconnection', async () => {
  const { api } = await launchStore();

  device.setOnline(false);
  device.setOnline(true);
  await flushPromises();

  expect(api.getRequests('GET /deck')).toHaveLength(2);
});

it('does not refetch when a reachability check repeats its result', async () => {
  const { api } = await launchStore();

  device.setOnline(true);
  await flushPromises();

  expect(api.getRequests('GET /deck')).toHaveLength(1);
});

it('refetches on return from the background', async () => {
  const { api } = await launchStore();

  await returnToForeground();

  expect(api.getRequests('GET /deck')).toHaveLength(2);
});

it('sends queued changes when the connection returned unreported in the background', async () => {
  const { api, runThunk } = await launchStore({ jobs: [job] });
  device.setOnline(false);
  await runThunk(toggleFavourite(job));
  device.isOnline = true;

  await returnToForeground();

  expect(api.data.favourites).toMatchObject([{ jobId: job.id }]);
});

it('does not refetch after a system prompt', async () => {
  const { api } = await launchStore();

  device.setAppState('inactive');
  device.setAppState('active');
  await flushPromises();

  expect(api.getRequests('GET /deck')).toHaveLength(1);
});

it('keeps a saved profile when an older read arrives later', async () => {
  const { api, runThunk, fetchData, getState } = await launchStore({ profile: null });
  const deliverResponses = api.delayResponses('GET /me/profile');
  await fetchData();
  await runThunk(profileApi.endpoints.saveProfile.initiate(buildProfile({ displayName: 'Ben' })));

  deliverResponses();
  await flushPromises();

  expect(getState().profile.data?.displayName).toBe('Ben');
});

describe('the time zone', () => {
  it('is updated when the app returns in another zone', async () => {
    const { api } = await launchStore();
    device.setTimeZone('Asia/Tokyo');

    await returnToForeground();

    expect(api.getRequests('PUT /me/time-zone')).toMatchObject([{ body: { timeZone: 'Asia/Tokyo' } }]);
  });

  it('is not sent when it is unchanged', async () => {
    const { api } = await launchStore();

    await returnToForeground();

    expect(api.getRequests('PUT /me/time-zone')).toEqual([]);
  });

  it('is saved with a new profile', async () => {
    device.setTimeZone('Africa/Lagos');
    const { api, runThunk } = await launchStore({ profile: null });

    await runThunk(profileApi.endpoints.saveProfile.initiate(buildProfile({ timeZone: undefined })));

    expect(api.data.profile?.timeZone).toBe('Africa/Lagos');
  });
});
