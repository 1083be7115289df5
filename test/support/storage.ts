import AsyncStorage from '@react-native-async-storage/async-storage';

/** Stores a slice's `state` in redux-persist's format, as an earlier launch would have. */
export async function writeStoredSlice(sliceName: string, state: object, version = 1) {
  const fields = Object.entries({ ...state, _persist: { version, rehydrated: true } });
  const serialisedFields = Object.fromEntries(fields.map(([name, value]) => [name, JSON.stringify(value)]));
  await AsyncStorage.setItem(`persist:${sliceName}`, JSON.stringify(serialisedFields));
}

export async function readStoredEntries() {
  const entries = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  return Object.fromEntries(entries.map(([key, value]) => [key, value ?? '']));
}
