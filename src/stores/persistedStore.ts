import AsyncStorage from "@react-native-async-storage/async-storage";
import { create, type StateCreator, type StoreApi, type UseBoundStore } from "zustand";
import { createJSONStorage, persist, type StateStorage } from "zustand/middleware";

export interface PersistedStoreOptions<State> {
  /** Unique name, used in the storage key. */
  name: string;
  /** Selects the fields to persist. By default every field but the functions is persisted. */
  partialize?: (state: State) => Partial<State>;
}

// zustand returns the result of setItem from `set`; a promise would leak from every store action.
const storage: StateStorage = {
  getItem: (key) => AsyncStorage.getItem(key),
  setItem: (key, value) => void AsyncStorage.setItem(key, value),
  removeItem: (key) => AsyncStorage.removeItem(key),
};

const hydrators: (() => Promise<void> | void)[] = [];

/** Creates a store that belongs to the device and is loaded before the first screen renders. */
export function createPersistedStore<State>(
  { name, partialize = (state) => state }: PersistedStoreOptions<State>,
  initializer: StateCreator<State>,
): UseBoundStore<StoreApi<State>> {
  const useStore = create<State>()(
    persist<State, [], [], Partial<State>>((...args) => initializer(...args), {
      name: `asimon.${name}`,
      storage: createJSONStorage(() => storage),
      partialize,
      merge: (storedState): State => Object.assign({}, useStore.getInitialState(), storedState),
      skipHydration: true,
    }),
  );
  hydrators.push(useStore.persist.rehydrate);
  return useStore;
}

export async function hydrateStores(): Promise<void> {
  await Promise.all(hydrators.map((hydrate) => hydrate()));
}
