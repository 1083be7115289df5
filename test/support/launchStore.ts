import { deckApi } from '../../src/store/api/deckEndpoints';
import { profileApi } from '../../src/store/api/profileEndpoints';
import { savedApi } from '../../src/store/api/savedEndpoints';
import { createAppStore } from '../../src/store/createAppStore';
import { startSession } from '../../src/store/sessionThunks';
import type { AppThunk } from '../../src/store/types';
import { FakeApi } from './api/FakeApi';
import type { ServerData } from './api/serverData';
import { USER_ID } from './builders';
import { createFakeServices } from './fakeServices';
import { flushPromises } from './flushPromises';
import { readStoredEntries, writeStoredSlice } from './storage';

type QueryName = 'profile' | 'deck' | 'favourites' | 'savedInsights' | 'applications';

const REFETCH = { forceRefetch: true };
const QUERY_THUNKS: Record<QueryName, AppThunk<unknown>> = {
  profile: profileApi.endpoints.getProfile.initiate(undefined, REFETCH),
  deck: deckApi.endpoints.getDeck.initiate(undefined, REFETCH),
  favourites: savedApi.endpoints.listFavourites.initiate(undefined, REFETCH),
  savedInsights: savedApi.endpoints.listSavedInsights.initiate(undefined, REFETCH),
  applications: savedApi.endpoints.listApplications.initiate(undefined, REFETCH),
};

let stopListeners = () => {};

export async function stopStore() {
  stopListeners();
  await flushPromises();
}

afterEach(stopStore);

/** The counterpart of `renderApp` without components: a signed-in store that has loaded its offline data. */
export async function launchStore(
  data?: Partial<ServerData>,
  queryNames = Object.keys(QUERY_THUNKS) as QueryName[],
) {
  const api = new FakeApi(data);
  const services = createFakeServices(api.auth.issueTokens(USER_ID));
  if (!(await readStoredEntries())['persist:session']) await writeStoredSlice('session', { userId: USER_ID });

  async function startStore() {
    const handle = createAppStore(services);
    stopListeners = handle.startListeners();
    await flushPromises();
    return handle.store;
  }

  let store = await startStore();

  async function fetchData() {
    for (const name of queryNames) store.dispatch(QUERY_THUNKS[name]);
    await flushPromises();
  }

  /** Dispatches `thunk`, then waits for the requests that it causes. */
  async function runThunk<Result>(thunk: AppThunk<Result>) {
    const result = store.dispatch(thunk);
    await flushPromises();
    return result;
  }

  async function signIn(userId: string) {
    await runThunk(
      startSession({ code: userId, codeVerifier: 'verifier', redirectUri: services.redirectUri }),
    );
    await fetchData();
  }

  async function relaunchStore() {
    await stopStore();
    store = await startStore();
    await fetchData();
  }

  await fetchData();
  return { api, services, getState: () => store.getState(), runThunk, fetchData, signIn, relaunchStore };
}
