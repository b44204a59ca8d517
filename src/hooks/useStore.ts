import { useSyncExternalStore } from 'react';
import type { ReadableStore } from '../utils/Store';

export function useStore<State>(store: ReadableStore<State>): State {
  return useSyncExternalStore(store.subscribe, store.getState);
}

/** Re-renders only when the selection changes. `select` must not build a new object. */
export function useStoreSelector<State, Selection>(
  store: ReadableStore<State>,
  select: (state: State) => Selection,
): Selection {
  return useSyncExternalStore(store.subscribe, () => select(store.getState()));
}
