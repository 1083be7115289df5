import { showToast } from '../../src/services/toast';
import {
  selectApplication,
  selectApplications,
  selectDeck,
  selectFavourites,
  selectQueuedChanges,
  selectSavedInsights,
} from '../../src/store/sync/selectors';
import {
  deleteApplication,
  saveApplication,
  saveCardState,
  toggleFavourite,
  toggleSavedInsight,
} from '../../src/store/sync/syncThunks';
import type { ServerData } from '../support/api/serverData';
import {
  buildApplication,
  buildBlogItem,
  buildDeck,
  buildDeckCard,
  buildFavourite,
  buildJob,
  buildJobItem,
  buildJobSummary,
  buildSavedInsight,
  getRelativeTimestamp,
} from '../support/builders';
import { device } from '../support/device';
import { flushPromises } from '../support/flushPromises';
import { launchStore } from '../support/launchStore';

jest.mock('../../src/services/toast');

const job = buildJobSummary({ id: 'analyst' });
const post = buildBlogItem({ id: 'cv-advice' });
const jobCard = buildDeckCard(buildJobItem(job));
const postCard = buildDeckCard(post);

async function launchOffline(data?: Partial<ServerData>) {
  const app = await launchStore({ deck: buildDeck([jobCard, postCard]), ...data });
  device.setOnline(false);
  return app;
}

async function restoreConnection() {
  device.setOnline(true);
  await flushPromises();
}

function pressUndo() {
  jest.mocked(showToast).mock.lastCall?.[1]?.action?.onPress();
}

describe('favourites', () => {
  it('restores the original position on undo, on the device and the server', async () => {
    const favourites = [-1, -2, -3].map((dayCount) =>
      buildFavourite(buildJobSummary(), { createdAt: getRelativeTimestamp(dayCount) }),
    );
    const { api, runThunk, getState } = await launchStore({ favourites });
    await runThunk(toggleFavourite(favourites[1].job));
    expect(api.data.favourites).toHaveLength(2);

    pressUndo();
    await flushPromises();

    expect(selectFavourites(getState())).toEqual(favourites);
    expect(api.data.favourites).toEqual(favourites);
  });

  it("does not store a job's description", async () => {
    const { runThunk, getState } = await launchOffline();

    await runThunk(toggleFavourite(buildJob()));

    expect(selectFavourites(getState())[0].job).not.toHaveProperty('description');
  });
});

describe('saved insights', () => {
  it('sends a save on reconnection', async () => {
    const { api, runThunk } = await launchOffline();
    await runThunk(toggleSavedInsight(post));

    await restoreConnection();

    expect(api.data.savedInsights).toMatchObject([{ itemType: 'blog', itemId: 'cv-advice' }]);
  });

  it('restores a removed insight on undo', async () => {
    const savedInsights = [buildSavedInsight(post)];
    const { runThunk, getState } = await launchOffline({ savedInsights });
    await runThunk(toggleSavedInsight(post));
    expect(selectSavedInsights(getState())).toEqual([]);

    pressUndo();

    expect(selectSavedInsights(getState())).toEqual(savedInsights);
  });
});

describe('card states', () => {
  it("does not queue the description of a card's job", async () => {
    const card = buildDeckCard(buildJobItem(buildJob({ description: 'Model credit risk' })));
    const { runThunk, getState } = await launchOffline({ deck: buildDeck([card]) });
    expect(JSON.stringify(selectDeck(getState()))).toContain('Model credit risk');

    await runThunk(saveCardState(card.id, 'saved'));

    expect(JSON.stringify(selectQueuedChanges(getState())[0])).not.toContain('Model credit risk');
  });

  it("makes a saved card's job a favourite at once", async () => {
    const { runThunk, getState } = await launchOffline();

    await runThunk(saveCardState(jobCard.id, 'saved'));

    expect(selectFavourites(getState())).toMatchObject([{ jobId: 'analyst' }]);
  });

  it("makes a saved card's post a saved insight at once", async () => {
    const { runThunk, getState } = await launchOffline();

    await runThunk(saveCardState(postCard.id, 'saved'));

    expect(selectSavedInsights(getState())).toMatchObject([{ itemId: 'cv-advice' }]);
  });

  it('reverses the save on undo', async () => {
    const { runThunk, getState } = await launchOffline();
    await runThunk(saveCardState(jobCard.id, 'saved'));

    await runThunk(saveCardState(jobCard.id, 'pending'));

    expect(selectFavourites(getState())).toEqual([]);
  });

  it('shows a favourite that the server kept after an undo', async () => {
    const { api, runThunk, getState } = await launchStore({
      deck: buildDeck([{ ...jobCard, state: 'saved' }]),
      favourites: [buildFavourite(job)],
    });
    api.setHandler('POST /deck/{id}/state', ({ body }) => body);

    await runThunk(saveCardState(jobCard.id, 'pending'));

    expect(selectFavourites(getState())).toMatchObject([{ jobId: 'analyst' }]);
  });

  it.each(['saved', 'dismissed'] as const)('does not overwrite %s with opened', async (state) => {
    const { runThunk, getState } = await launchOffline();
    await runThunk(saveCardState(jobCard.id, state));

    await runThunk(saveCardState(jobCard.id, 'opened'));

    expect(selectDeck(getState())?.cards[0].state).toBe(state);
  });

  it('saves the job when a rebuild replaced its card before the swipe was sent', async () => {
    const { api, runThunk } = await launchOffline({ jobs: [job] });
    await runThunk(saveCardState(jobCard.id, 'saved'));
    api.data.deck = buildDeck();

    await restoreConnection();

    expect(api.data.favourites).toMatchObject([{ jobId: 'analyst' }]);
  });
});

describe('applications', () => {
  it('records each stage change', async () => {
    const { runThunk, getState } = await launchOffline();

    await runThunk(saveApplication(job, { stage: 'applied' }));
    await runThunk(saveApplication(job, { stage: 'applied', note: 'Referred by Sam' }));
    await runThunk(saveApplication(job, { stage: 'offer' }));

    expect(selectApplication(getState(), job.id)?.stageChanges).toMatchObject([
      { stage: 'applied' },
      { stage: 'offer' },
    ]);
  });

  it('keeps the note when a change omits it', async () => {
    const { runThunk, getState } = await launchOffline({
      applications: [buildApplication(job, { note: 'Referred by Sam' })],
    });

    await runThunk(saveApplication(job, { stage: 'offer' }));

    expect(selectApplication(getState(), job.id)?.note).toBe('Referred by Sam');
  });

  it('removes an applied job from the deck', async () => {
    const { runThunk, getState } = await launchOffline();

    await runThunk(saveApplication(job, { stage: 'applied' }));

    expect(selectDeck(getState())?.cards).toMatchObject([{ id: postCard.id }]);
  });

  it('removes a deleted application at once', async () => {
    const { runThunk, getState } = await launchOffline({ applications: [buildApplication(job)] });

    await runThunk(deleteApplication(job.id));

    expect(selectApplications(getState())).toEqual([]);
  });
});

describe('with 500 items in each list', () => {
  const fullLists = {
    favourites: Array.from({ length: 500 }, () => buildFavourite()),
    savedInsights: Array.from({ length: 500 }, () => buildSavedInsight()),
    applications: Array.from({ length: 500 }, () => buildApplication()),
  };

  it.each([
    ['a favourite', toggleFavourite(job), '500 jobs'],
    ['a right swipe on a job', saveCardState(jobCard.id, 'saved'), '500 jobs'],
    ['a saved insight', toggleSavedInsight(post), '500 insights'],
    ['an application', saveApplication(job, { stage: 'applied' }), '500 applications'],
  ])('refuses %s with a message', async (_description, thunk, expectedText) => {
    const { runThunk, getState } = await launchOffline(fullLists);

    expect(await runThunk(thunk)).toBe(false);
    expect(selectQueuedChanges(getState())).toEqual([]);
    expect(showToast).toHaveBeenCalledWith(expect.stringContaining(expectedText));
  });

  it('accepts a change to a tracked application', async () => {
    const { runThunk } = await launchOffline(fullLists);

    expect(await runThunk(saveApplication(fullLists.applications[0].job, { stage: 'offer' }))).toBe(true);
  });

  it('accepts a favourite after a queued removal', async () => {
    const { runThunk } = await launchOffline(fullLists);
    await runThunk(toggleFavourite(fullLists.favourites[0].job));

    expect(await runThunk(toggleFavourite(job))).toBe(true);
  });
});
