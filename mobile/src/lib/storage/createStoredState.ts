import AsyncStorage from '@react-native-async-storage/async-storage';
import type * as v from 'valibot';
import { create, type StoreApi, type UseBoundStore } from 'zustand';

import { readRecord, writeRecord } from './versionedRecord';

export type StoredState<State> = {
  /** A Zustand hook: `useStore((state) => state.field)` in components, `useStore.getState()` elsewhere. */
  useStore: UseBoundStore<StoreApi<State>>;
  load: () => Promise<void>;
  /** Changes the state at once, and resolves when it is stored. */
  update: (changes: Partial<State>) => Promise<void>;
};

/** State that survives a restart. `loadAppState` calls `load` before the first screen. */
export function createStoredState<State extends object>(
  key: string,
  schema: v.GenericSchema<unknown, State>,
  initialState: State,
): StoredState<State> {
  const useStore = create<State>(() => initialState);
  return {
    useStore,
    async load() {
      useStore.setState((await readRecord(AsyncStorage, key, schema)) ?? initialState, true);
    },
    update(changes) {
      useStore.setState(changes);
      return writeRecord(AsyncStorage, key, useStore.getState());
    },
  };
}
