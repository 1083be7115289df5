import AsyncStorage from '@react-native-async-storage/async-storage';
import { configureStore, createSlice } from '@reduxjs/toolkit';
import { persistStore } from 'redux-persist';

import { baseApi } from '../../src/store/api/baseApi';
import { type PersistOptions, persistUserSlice } from '../../src/store/persistence';
import { userDataCleared } from '../../src/store/sessionSlice';
import { signOut } from '../../src/store/sessionThunks';
import { settingsChanged } from '../../src/store/settingsSlice';
import { selectFavourites, selectQueuedChanges } from '../../src/store/sync/selectors';
import { toggleFavourite } from '../../src/store/sync/syncThunks';
import { buildApplication, buildFavourite, buildJobSummary } from '../support/builders';
import { device } from '../support/device';
import { flushPromises } from '../support/flushPromises';
import { launchStore, stopStore } from '../support/launchStore';
import { readStoredEntries, writeStoredSlice } from '../support/storage';

const MEBIBYTE = 1024 * 1024;

it("stores 500 favourites and 500 applications with full notes within Android's limits", async () => {
  const buildLongJob = () =>
    buildJobSummary({
      title: 't'.repeat(300),
      location: 'l'.repeat(200),
      applyUrl: `https://example.com/${'p'.repeat(300)}`,
    });
  await launchStore({
    favourites: Array.from({ length: 500 }, () => buildFavourite(buildLongJob())),
    applications: Array.from({ length: 500 }, () =>
      buildApplication(buildLongJob(), { note: 'n'.repeat(2000) }),
    ),
  });
  await stopStore();

  const entrySizes = Object.values(await readStoredEntries()).map((value) => Buffer.byteLength(value));

  expect(Math.max(...entrySizes)).toBeGreaterThan(MEBIBYTE);
  expect(Math.max(...entrySizes)).toBeLessThan(2 * MEBIBYTE);
  expect(entrySizes.reduce((sum, size) => sum + size)).toBeLessThan(3 * MEBIBYTE);
});

it('writes no token to AsyncStorage', async () => {
  await launchStore();
  await stopStore();

  expect(Object.values(await readStoredEntries()).join()).not.toMatch(/access-\d|refresh-\d/);
});

it('writes a queued change when the app enters the background, without waiting for a timer', async () => {
  const { runThunk } = await launchStore();
  device.setOnline(false);
  await runThunk(toggleFavourite(buildJobSummary({ id: 'analyst' })));

  device.setAppState('background');
  await flushPromises();

  expect(await AsyncStorage.getItem('persist:syncQueue')).toContain('analyst');
});

it('keeps offline data when RTK Query removes its entries', async () => {
  const { runThunk, getState } = await launchStore({ favourites: [buildFavourite()] });

  await runThunk((dispatch) => dispatch(baseApi.util.resetApiState()));

  expect(selectFavourites(getState())).toHaveLength(1);
});

it('keeps settings after sign-out and a relaunch', async () => {
  const { runThunk, relaunchStore, getState } = await launchStore();
  await runThunk((dispatch) => dispatch(settingsChanged({ appearance: 'dark' })));

  await runThunk(signOut());
  await relaunchStore();

  expect(getState().settings.appearance).toBe('dark');
});

it('keeps the queue when another entry is corrupt', async () => {
  const { runThunk, relaunchStore, getState } = await launchStore();
  device.setOnline(false);
  await runThunk(toggleFavourite(buildJobSummary()));
  await stopStore();
  await AsyncStorage.setItem('persist:favourites', '{"data":"[{');

  await relaunchStore();

  expect(selectQueuedChanges(getState())).toHaveLength(1);
});

describe('persistUserSlice', () => {
  const slice = createSlice({ name: 'searches', initialState: { queries: [] as string[] }, reducers: {} });

  async function rehydrateSlice(options?: PersistOptions<{ queries: string[] }>) {
    const store = configureStore({
      reducer: persistUserSlice(slice, options),
      middleware: (getDefaultMiddleware) =>
        getDefaultMiddleware({ serializableCheck: false, immutableCheck: false }),
    });
    persistStore(store);
    await flushPromises();
    return store;
  }

  it('migrates state from an earlier version', async () => {
    await writeStoredSlice('searches', { query: 'analyst' }, 1);

    const store = await rehydrateSlice({
      migrations: { 2: (state) => state && { ...state, queries: [Reflect.get(state, 'query')] } },
    });

    expect(store.getState()).toMatchObject({ queries: ['analyst'], _persist: { version: 2 } });
  });

  it('ignores a stored field of the wrong type', async () => {
    await writeStoredSlice('searches', { queries: 42 });

    const store = await rehydrateSlice();

    expect(store.getState().queries).toEqual([]);
  });

  it('resets when user data is cleared', async () => {
    await writeStoredSlice('searches', { queries: ['analyst'] });
    const store = await rehydrateSlice();
    expect(store.getState().queries).toEqual(['analyst']);

    store.dispatch(userDataCleared());

    expect(store.getState().queries).toEqual([]);
  });
});
