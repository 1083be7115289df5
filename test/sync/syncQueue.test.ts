import { showToast } from '../../src/services/toast';
import { signOut } from '../../src/store/sessionThunks';
import { selectFavourites, selectIsFavourite, selectQueuedChanges } from '../../src/store/sync/selectors';
import { toggleFavourite } from '../../src/store/sync/syncThunks';
import { buildCaptivePortalPage, buildProblem } from '../support/api/responses';
import { buildFavourite, buildJobSummary, USER_ID } from '../support/builders';
import { device } from '../support/device';
import { flushPromises } from '../support/flushPromises';
import { launchStore } from '../support/launchStore';

jest.mock('../../src/services/toast');

const job = buildJobSummary({ id: 'analyst' });
const otherJob = buildJobSummary({ id: 'designer' });

describe('replay', () => {
  it('sends offline changes in order on reconnection', async () => {
    const { api, runThunk } = await launchStore({ jobs: [job, otherJob] });
    device.setOnline(false);
    for (const toggledJob of [job, otherJob, job]) await runThunk(toggleFavourite(toggledJob));

    device.setOnline(true);
    await flushPromises();

    expect(api.requests.filter(({ params }) => params.jobId)).toMatchObject([
      { route: 'PUT /favourites/{jobId}', params: { jobId: 'analyst' } },
      { route: 'PUT /favourites/{jobId}', params: { jobId: 'designer' } },
      { route: 'DELETE /favourites/{jobId}', params: { jobId: 'analyst' } },
    ]);
  });

  it('sends an offline change after a relaunch', async () => {
    const { api, runThunk, relaunchStore } = await launchStore({ jobs: [job] });
    device.setOnline(false);
    await runThunk(toggleFavourite(job));

    await relaunchStore();
    device.setOnline(true);
    await flushPromises();

    expect(api.data.favourites).toMatchObject([{ jobId: 'analyst' }]);
  });

  it('doubles the delay between retries of a 5xx, up to 30 seconds', async () => {
    jest.setSystemTime(0);
    const { api, runThunk } = await launchStore({ jobs: [job] });
    const attemptTimesSec: number[] = [];
    api.setHandler('PUT /favourites/{jobId}', () => {
      attemptTimesSec.push(Date.now() / 1000);
      return buildProblem(503);
    });

    await runThunk(toggleFavourite(job));
    await jest.advanceTimersByTimeAsync(100_000);

    expect(attemptTimesSec).toEqual([0, 1, 3, 7, 15, 31, 61, 91]);
  });

  it.each([200, 403])("keeps a change that gets a captive portal's page with status %d", async (status) => {
    const { api, runThunk, getState } = await launchStore({ jobs: [job] });
    api.setHandler('PUT /favourites/{jobId}', () => buildCaptivePortalPage(status));

    await runThunk(toggleFavourite(job));

    expect(selectQueuedChanges(getState())).toHaveLength(1);
  });

  it('percent-encodes a job ID', async () => {
    const importedJob = buildJobSummary({ id: 'feed/42?a#b' });
    const { api, runThunk } = await launchStore({ jobs: [importedJob] });

    await runThunk(toggleFavourite(importedJob));

    expect(api.data.favourites).toMatchObject([{ jobId: 'feed/42?a#b' }]);
  });
});

describe('a rejected change', () => {
  it('is rolled back with a message', async () => {
    const { runThunk, getState } = await launchStore({ jobs: [] });

    await runThunk(toggleFavourite(job));

    expect(selectFavourites(getState())).toEqual([]);
    expect(showToast).toHaveBeenCalledWith('We couldn’t save one of your changes, so it was undone.');
  });

  it('shows the limit message when another device filled the list', async () => {
    const { api, runThunk } = await launchStore({ jobs: [job] });
    api.data.favourites = Array.from({ length: 500 }, () => buildFavourite());

    await runThunk(toggleFavourite(job));

    expect(showToast).toHaveBeenCalledWith('You’ve saved 500 jobs. Remove some to save more.');
  });

  it('does not block later changes', async () => {
    const { api, runThunk } = await launchStore({ jobs: [otherJob] });
    device.setOnline(false);
    await runThunk(toggleFavourite(job));
    await runThunk(toggleFavourite(otherJob));

    device.setOnline(true);
    await flushPromises();

    expect(api.data.favourites).toMatchObject([{ jobId: 'designer' }]);
  });
});

describe('a refetch', () => {
  it('does not revert a queued change', async () => {
    const { api, runThunk, fetchData, getState } = await launchStore({ jobs: [job] });
    api.setHandler('PUT /favourites/{jobId}', () => buildProblem(500));
    await runThunk(toggleFavourite(job));

    await fetchData();

    expect(selectIsFavourite(getState(), job.id)).toBe(true);
  });

  it('does not revert a change that was acknowledged after the refetch started', async () => {
    const { api, runThunk, fetchData, getState } = await launchStore({ jobs: [job] });
    const deliverResponses = api.delayResponses('GET /favourites');
    await fetchData();
    await runThunk(toggleFavourite(job));

    deliverResponses();
    await flushPromises();

    expect(selectIsFavourite(getState(), job.id)).toBe(true);
  });

  it("shows another device's later removal", async () => {
    const { api, runThunk, fetchData, getState } = await launchStore({ jobs: [job] });
    await runThunk(toggleFavourite(job));
    api.data.favourites = [];

    await fetchData();

    expect(selectIsFavourite(getState(), job.id)).toBe(false);
  });
});

describe('accounts', () => {
  async function launchWithExpiredSession() {
    const app = await launchStore({ jobs: [job], favourites: [buildFavourite(otherJob)] });
    app.api.addUser('user-ben', { jobs: [job] });
    app.api.auth.expireSessions();
    await app.runThunk(toggleFavourite(job));
    return app;
  }

  it('replays a change from an expired session when its user signs in again', async () => {
    const { api, signIn } = await launchWithExpiredSession();

    await signIn(USER_ID);

    expect(api.data.favourites).toContainEqual(expect.objectContaining({ jobId: 'analyst' }));
  });

  it("does not replay one user's change for another", async () => {
    const { api, signIn } = await launchWithExpiredSession();

    await signIn('user-ben');

    expect(api.getRequests('PUT /favourites/{jobId}').map(({ userId }) => userId)).not.toContain('user-ben');
  });

  it("does not show one user's cached or queued favourites to another", async () => {
    const { api, signIn, getState } = await launchWithExpiredSession();
    api.delayResponses('GET /favourites');

    await signIn('user-ben');

    expect(selectFavourites(getState())).toEqual([]);
  });

  it("keeps a user's change while another user is signed in", async () => {
    const { api, signIn, runThunk } = await launchWithExpiredSession();
    await signIn('user-ben');
    await runThunk(signOut());

    await signIn(USER_ID);

    expect(api.data.favourites).toContainEqual(expect.objectContaining({ jobId: 'analyst' }));
  });
});
