import { createContext, useContext } from 'react';
import type { AccountServices } from '../composition/startAccountServices';
import type { PlatformServices } from '../platform/PlatformServices';
import type { AppServices } from '../services/serviceContext';

export const AppServicesContext = createContext<AppServices | null>(null);
export const AccountServicesContext = createContext<AccountServices | null>(
  null,
);

export function useAppServices(): AppServices {
  const services = useContext(AppServicesContext);
  if (!services) {
    throw new Error('useAppServices requires an AppServicesProvider');
  }
  return services;
}

/** The services of the signed-in account. */
export function useServices(): AccountServices {
  const services = useContext(AccountServicesContext);
  if (!services) {
    throw new Error('useServices requires an AccountServicesProvider');
  }
  return services;
}

export function usePlatform(): PlatformServices {
  return useAppServices().platform;
}
