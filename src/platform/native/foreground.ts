import { AppState } from 'react-native';
import { WritableStore, type ReadableStore } from '../../utils/Store';

export function createForegroundStore(): ReadableStore<boolean> {
  const isForeground = new WritableStore(
    AppState.currentState !== 'background',
  );
  AppState.addEventListener('change', state =>
    isForeground.setState(state !== 'background'),
  );
  return isForeground;
}
