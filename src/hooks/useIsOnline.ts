import { usePlatform } from './useServices';
import { useStore } from './useStore';

export function useIsOnline(): boolean {
  return useStore(usePlatform().network.isOnline);
}
