import type { StateCreator, StoreApi, UseBoundStore } from "zustand";

import { createPersistedStore, type PersistedStoreOptions } from "./persistedStore";

interface AccountStoreOptions<State> extends PersistedStoreOptions<State> {
  /** Reports text that a sign-out would erase before the server has it. */
  hasUnsentWriting?: (state: State) => boolean;
}

const accountStores: { reset: () => void; hasUnsentWriting: () => boolean }[] = [];

/**
 * Creates a persisted store that belongs to one account. It is reset on sign-out and when another
 * account signs in. It is kept when a guest signs in and when the session expires.
 */
export function createAccountStore<State>(
  options: AccountStoreOptions<State>,
  initializer: StateCreator<State>,
): UseBoundStore<StoreApi<State>> {
  const useStore = createPersistedStore(options, initializer);
  accountStores.push({
    reset: () => useStore.setState(useStore.getInitialState(), true),
    hasUnsentWriting: () => options.hasUnsentWriting?.(useStore.getState()) ?? false,
  });
  return useStore;
}

export function resetAccountStores(): void {
  accountStores.forEach((store) => store.reset());
}

export function hasUnsentWriting(): boolean {
  return accountStores.some((store) => store.hasUnsentWriting());
}
