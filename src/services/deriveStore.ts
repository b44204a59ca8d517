import { WritableStore, type ReadableStore } from '../utils/Store';
import type { AccountContext } from './serviceContext';

/** Returns a store that follows `sources`, and notifies only when `computeState` changes. */
export function deriveStore<State>(
  sources: ReadableStore<unknown>[],
  computeState: () => State,
  onDispose: AccountContext['onDispose'],
): ReadableStore<State> {
  const derived = new WritableStore(computeState());
  for (const source of sources) {
    onDispose(source.subscribe(() => derived.setState(computeState())));
  }
  return derived;
}
