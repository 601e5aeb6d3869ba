import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist, type PersistOptions } from 'zustand/middleware';

interface StoreOptions<State> extends Pick<PersistOptions<State>, 'name' | 'migrate'> {
  /** Raise it, and add a `migrate` step, whenever the stored shape changes. */
  version: number;
}

/** Creates a store whose state survives a restart. List it in `hydrateStores`, which loads it. */
export function createPersistedStore<State>(options: StoreOptions<State>, initialState: State) {
  return create<State>()(
    persist(() => initialState, {
      ...options,
      storage: createJSONStorage(() => AsyncStorage),
      skipHydration: true,
    }),
  );
}
