import type { ZodType } from 'zod';
import { create, type StoreApi, type UseBoundStore } from 'zustand';
import { readUserValue, writeUserValue } from '@/lib/userStorage';

type Store<T> = UseBoundStore<StoreApi<T>>;

type PersistedStore<T> = Store<T> & {
  /** Updates the state at once, and resolves with whether it also reached AsyncStorage. */
  saveState: (update: Partial<T>) => Promise<boolean>;
};

const resetCallbacks: (() => void)[] = [];
const restoreCallbacks: (() => Promise<void>)[] = [];

/** Creates an in-memory store that returns to `initialState` when the session starts or ends. */
export function createUserStore<T extends object>(initialState: T): Store<T> {
  const store = create<T>(() => initialState);
  resetCallbacks.push(() => store.setState(initialState, true));
  return store;
}

/** Creates a user store whose saved state survives a restart. Stored state that does not match `schema` is ignored. */
export function createPersistedUserStore<T extends object>(
  key: string,
  schema: ZodType<T>,
  initialState: NoInfer<T>,
): PersistedStore<T> {
  const store = createUserStore(initialState);

  async function restoreState(): Promise<void> {
    const storedState = await readUserValue(key, schema);
    if (storedState && store.getState() === initialState) {
      store.setState(storedState);
    }
  }

  function saveState(update: Partial<T>): Promise<boolean> {
    store.setState(update);
    return writeUserValue(key, store.getState());
  }

  restoreCallbacks.push(restoreState);
  // The router loads a route's modules on first use, so a store can be created after restoreUserStores has run.
  void restoreState();
  return Object.assign(store, { saveState });
}

export async function restoreUserStores(): Promise<void> {
  await Promise.all(restoreCallbacks.map((restoreState) => restoreState()));
}

export function resetUserStores(): void {
  resetCallbacks.forEach((resetState) => resetState());
}
