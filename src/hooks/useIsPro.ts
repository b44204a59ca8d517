import { useServices } from './useServices';
import { useStoreSelector } from './useStore';

export function useIsPro(): boolean {
  return useStoreSelector(useServices().entitlement, state => state.isPro);
}
