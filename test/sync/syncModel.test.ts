import * as fc from 'fast-check';

import type { Application, ApplicationStage, CardState, Deck, Favourite } from '../../src/services/api/types';
import { showToast } from '../../src/services/toast';
import { selectSignedInUserId } from '../../src/store/sessionSlice';
import { signOut } from '../../src/store/sessionThunks';
import { selectApplications, selectDeck, selectFavourites } from '../../src/store/sync/selectors';
import { saveApplication, saveCardState, toggleFavourite } from '../../src/store/sync/syncThunks';
import { buildProblem, throwNetworkError } from '../support/api/responses';
import { savedHandlers } from '../support/api/savedHandlers';
import type { Handler, Route } from '../support/api/types';
import { buildDeck, buildDeckCard, buildJobItem, buildJobSummary, USER_ID } from '../support/builders';
import { device, resetDevice } from '../support/device';
import { flushPromises } from '../support/flushPromises';
import { launchStore, stopStore } from '../support/launchStore';

jest.mock('../../src/services/toast');

const OTHER_USER_ID = 'user-ben';
const MAX_RETRY_DELAY_MS = 30_000;
const jobs = ['first', 'second', 'third'].map((id) => buildJobSummary({ id }));
const overLimitJob = buildJobSummary({ id: 'over-limit' });
const card = buildDeckCard(buildJobItem({ id: 'card-job' }));

/** The model: what one user has asked for, regardless of the network. */
interface Intent {
  jobIds: Set<string>;
  cardState?: CardState;
  stage?: ApplicationStage;
}

function toIntent(data: { favourites: Favourite[]; deck?: Deck; applications: Application[] }): Intent {
  return {
    jobIds: new Set(data.favourites.map(({ jobId }) => jobId)),
    cardState: data.deck?.cards[0].state,
    stage: data.applications.at(0)?.stage,
  };
}

async function createSimulation() {
  await resetDevice();
  jest.clearAllMocks();
  const app = await launchStore({ jobs, deck: buildDeck([card]) }, ['deck', 'favourites', 'applications']);
  const { api, runThunk, getState } = app;
  const users = [
    { id: USER_ID, serverData: api.data },
    { id: OTHER_USER_ID, serverData: api.addUser(OTHER_USER_ID, { jobs, deck: buildDeck([card]) }) },
  ].map((user) => ({ ...user, intent: toIntent(user.serverData) }));
  let [user] = users;
  let undoRemoval: (() => void) | undefined;
  const pendingFaults: ('serverError' | 'lostResponse')[] = [];
  const deliveriesByRoute = new Map<Route, () => void>();

  for (const [route, handleRequest] of Object.entries(savedHandlers) as [Route, Handler<Route>][]) {
    if (route.startsWith('GET')) continue;
    api.setHandler(route, (request, data) => {
      const fault = pendingFaults.shift();
      if (fault === 'serverError') return buildProblem(500);
      if (route.startsWith('PUT') && request.params.jobId === overLimitJob.id)
        return buildProblem(409, 'favourite_limit_reached');
      const result = handleRequest(request, data);
      return fault === 'lostResponse' ? throwNetworkError() : result;
    });
  }

  function delayRoute(route: Route) {
    if (!deliveriesByRoute.has(route)) deliveriesByRoute.set(route, api.delayResponses(route));
  }

  function deliverResponses() {
    deliveriesByRoute.forEach((deliver) => deliver());
    deliveriesByRoute.clear();
  }

  async function signIn(nextUser: typeof user) {
    user = nextUser;
    undoRemoval = undefined;
    device.setOnline(true);
    await app.signIn(user.id);
    deliverResponses();
    await flushPromises();
  }

  const commands = {
    async toggleJob(index: number) {
      const { jobIds } = user.intent;
      await runThunk(toggleFavourite(jobs[index]));
      if (!jobIds.delete(jobs[index].id)) {
        jobIds.add(jobs[index].id);
        return;
      }
      const undoAction = jest.mocked(showToast).mock.calls.findLast(([, options]) => options)?.[1]?.action;
      undoRemoval = () => {
        undoAction?.onPress();
        jobIds.add(jobs[index].id);
      };
    },
    undoRemoval: () => undoRemoval?.(),
    toggleOverLimitJob: () => runThunk(toggleFavourite(overLimitJob)),
    async swipeOrUndoCard(index: number) {
      const { intent } = user;
      intent.cardState =
        intent.cardState === 'pending' ? (['saved', 'saved', 'dismissed'] as const)[index] : 'pending';
      intent.jobIds[intent.cardState === 'saved' ? 'add' : 'delete'](card.itemId);
      await runThunk(saveCardState(card.id, intent.cardState));
    },
    async changeStage(index: number) {
      user.intent.stage = (['applied', 'interviewing', 'offer'] as const)[index];
      await runThunk(saveApplication(jobs[0], { stage: user.intent.stage }));
    },
    toggleConnection: () => device.setOnline(!device.isOnline),
    failNextWrite: () => pendingFaults.push('serverError'),
    loseNextResponse: () => pendingFaults.push('lostResponse'),
    delayReads: () => delayRoute('GET /favourites'),
    delayWrites: () => delayRoute('PUT /favourites/{jobId}'),
    deliverResponses,
    fetchData: app.fetchData,
    advanceTime: () => jest.advanceTimersByTime(MAX_RETRY_DELAY_MS),
    expireAccessToken: () => api.auth.expireAccessTokens(),
    expireSession: () => api.auth.expireSessions(),
    async relaunchStore() {
      undoRemoval = undefined;
      await app.relaunchStore();
    },
    async switchAccount() {
      await runThunk(signOut());
      await signIn(user === users[0] ? users[1] : users[0]);
    },
  };

  async function runCommand(commandIndex: number, argumentIndex: number) {
    const weightedCommands = [commands.toggleJob, commands.toggleJob, ...Object.values(commands)];
    await weightedCommands[commandIndex % weightedCommands.length](argumentIndex);
    await flushPromises();
    if (selectSignedInUserId(getState()) === null) await signIn(users[argumentIndex % users.length]);

    const state = getState();
    const shownIntent = toIntent({
      favourites: selectFavourites(state),
      deck: selectDeck(state),
      applications: selectApplications(state),
    });
    // That job is shown as saved until its 409 arrives.
    shownIntent.jobIds.delete(overLimitJob.id);
    expect(shownIntent).toEqual(user.intent);
  }

  async function drainQueues() {
    pendingFaults.length = 0;
    for (const nextUser of users.filter(({ id }) => getState().syncQueue.changesByUserId[id])) {
      await runThunk(signOut());
      await signIn(nextUser);
      commands.advanceTime();
      await flushPromises();
    }
  }

  return { users, runCommand, drainQueues };
}

it("keeps the device at, and brings the server to, each user's last accepted intent", async () => {
  const steps = fc.array(fc.tuple(fc.nat(1000), fc.nat(2)), { minLength: 6, maxLength: 14 });

  await fc.assert(
    fc
      .asyncProperty(steps, async (sequence) => {
        const { users, runCommand, drainQueues } = await createSimulation();

        for (const [commandIndex, argumentIndex] of sequence) await runCommand(commandIndex, argumentIndex);
        await drainQueues();

        for (const { serverData, intent } of users) expect(toIntent(serverData)).toEqual(intent);
      })
      .afterEach(stopStore),
    { seed: 20_270_110, numRuns: 1000 },
  );
}, 600_000);
