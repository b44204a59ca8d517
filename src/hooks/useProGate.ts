import { useCallback } from 'react';
import type { ProFeature } from '../services/entitlement/proFeatures';
import { useServices } from './useServices';

type RequirePro = (feature: ProFeature, action: () => void) => void;

/** The returned function runs `action` at once with Pro, and otherwise after an upgrade. */
export function useProGate(): RequirePro {
  const { entitlement, upgradeRequest } = useServices();
  return useCallback(
    (feature, action) => {
      if (entitlement.getState().isPro) {
        action();
      } else {
        upgradeRequest.setState({ feature, onUpgraded: action });
      }
    },
    [entitlement, upgradeRequest],
  );
}
