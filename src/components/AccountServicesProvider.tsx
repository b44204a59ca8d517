import { QueryClientProvider } from '@tanstack/react-query';
import { useCallback, useState, type ReactNode } from 'react';
import {
  createAccountContext,
  startAccountServices,
  type AccountServices,
} from '../composition/startAccountServices';
import { AccountServicesContext, useAppServices } from '../hooks/useServices';
import {
  useStartedServices,
  type StartServices,
} from '../hooks/useStartedServices';
import type { Account } from '../services/api/types';
import { LaunchView } from './LaunchView';

interface Props {
  /** Read once, so that signing in again restarts nothing. Key the provider by account. */
  initialAccount: Account;
  children: ReactNode;
}

export function AccountServicesProvider({
  initialAccount,
  children,
}: Props): ReactNode {
  const appServices = useAppServices();
  const [account] = useState(initialAccount);
  const services = useStartedServices(
    useCallback<StartServices<AccountServices>>(
      onDispose =>
        startAccountServices(
          createAccountContext(appServices, account, onDispose),
        ),
      [appServices, account],
    ),
  );
  if (!services) {
    return <LaunchView />;
  }
  return (
    <AccountServicesContext value={services}>
      <QueryClientProvider client={services.queryClient}>
        {children}
      </QueryClientProvider>
    </AccountServicesContext>
  );
}
