import AsyncStorage from '@react-native-async-storage/async-storage';
import type { Reducer } from '@reduxjs/toolkit';
import { createMigrate, type MigrationManifest, persistReducer } from 'redux-persist';
import type { PersistPartial } from 'redux-persist/es/persistReducer';

import { userDataCleared } from './sessionSlice';

interface PersistableSlice<State> {
  name: string;
  reducer: Reducer<State>;
}

export interface PersistOptions<State> {
  /** The fields to store; all of them by default. */
  fields?: (keyof State & string)[];
  /** Keyed by the version that each migration produces. A slice without migrations is version 1. */
  migrations?: MigrationManifest;
  /** Checks the stored state below its top level. Invalid state is replaced by the initial state. */
  isValid?: (state: State) => boolean;
}

function getTypeTag(value: unknown): string {
  return Object.prototype.toString.call(value);
}

/** A field that is initially null or undefined can hold any type. */
function hasInitialFieldTypes<State extends object>(state: State, initialState: State): boolean {
  return Object.entries(initialState).every(
    ([field, initialValue]) =>
      initialValue === null ||
      initialValue === undefined ||
      getTypeTag(state[field as keyof State]) === getTypeTag(initialValue),
  );
}

/** Stores `slice` under its own key, because Android limits one entry to about 2 MB. */
export function persistSlice<State extends object>(
  slice: PersistableSlice<State>,
  { fields, migrations = {}, isValid = () => true }: PersistOptions<NoInfer<State>> = {},
): Reducer<State & PersistPartial> {
  return persistReducer<State>(
    {
      key: slice.name,
      storage: AsyncStorage,
      whitelist: fields,
      version: Math.max(1, ...Object.keys(migrations).map(Number)),
      migrate: createMigrate(migrations),
      // After the default 5 s timeout, the initial state would overwrite a slow read's data.
      timeout: 0,
      stateReconciler(storedState: Partial<State>, _previousState, initialState) {
        const state = { ...initialState, ...storedState };
        return hasInitialFieldTypes(state, initialState) && isValid(state) ? state : initialState;
      },
    },
    slice.reducer,
  );
}

/** Stores `slice` for the current user only: it is reset by `userDataCleared`. */
export function persistUserSlice<State extends object>(
  slice: PersistableSlice<State>,
  options?: PersistOptions<NoInfer<State>>,
): Reducer<State & PersistPartial> {
  const reducer: Reducer<State> = (state, action) =>
    slice.reducer(userDataCleared.match(action) ? undefined : state, action);
  return persistSlice({ name: slice.name, reducer }, options);
}
