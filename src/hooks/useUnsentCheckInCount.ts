import { useServices } from './useServices';
import { useStore } from './useStore';

/** The number of check-ins that exist only on this device. */
export function useUnsentCheckInCount(): number {
  return useStore(useServices().checkIns);
}
