import { QueryClient } from '@tanstack/react-query';
import {
  startCheckInServices,
  type CheckInServices,
} from '../checkin/startCheckInServices';
import {
  startEditorServices,
  type EditorServices,
} from '../editor/startEditorServices';
import {
  startFormServices,
  type FormServices,
} from '../forms/startFormServices';
import {
  startOutboxServices,
  type OutboxServices,
} from '../outbox/startOutboxServices';
import {
  startResponseServices,
  type ResponseServices,
} from '../responses/startResponseServices';
import {
  startRunnerServices,
  type RunnerServices,
} from '../runner/startRunnerServices';
import { ApiClient } from '../services/api/ApiClient';
import type { Account } from '../services/api/types';
import {
  startEntitlementServices,
  type EntitlementServices,
} from '../services/entitlement/startEntitlementServices';
import {
  startNotificationServices,
  type NotificationServices,
} from '../services/notifications/startNotificationServices';
import type { AccountContext, AppServices } from '../services/serviceContext';
import { createAccountStorage } from '../services/storage/RecordStorage';

export type AccountServices = AccountContext &
  FormServices &
  EntitlementServices &
  NotificationServices &
  ResponseServices &
  EditorServices &
  OutboxServices &
  RunnerServices &
  CheckInServices;

export function createAccountContext(
  appServices: AppServices,
  account: Account,
  onDispose: AccountContext['onDispose'],
): AccountContext {
  const { platform, session } = appServices;
  const queryClient = new QueryClient({
    defaultOptions: {
      // An offline request fails at once, so that the screen shows its offline state.
      queries: {
        networkMode: 'always',
        refetchOnReconnect: true,
        retry: false,
      },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
  onDispose(() => queryClient.clear());
  return {
    ...appServices,
    account,
    api: new ApiClient(
      platform,
      session.createTokenSource(account.providerUserId),
    ),
    storage: createAccountStorage(
      platform.keyValueStorage,
      account.providerUserId,
    ),
    queryClient,
    onDispose,
  };
}

/** Starts each domain from local storage. A domain receives the services of those before it. */
export function startAccountServices(
  context: AccountContext,
): Promise<AccountServices> {
  return addServices(context, startFormServices)
    .then(services => addServices(services, startEntitlementServices))
    .then(services => addServices(services, startNotificationServices))
    .then(services => addServices(services, startResponseServices))
    .then(services => addServices(services, startEditorServices))
    .then(services => addServices(services, startOutboxServices))
    .then(services => addServices(services, startRunnerServices))
    .then(services => addServices(services, startCheckInServices));
}

async function addServices<Existing, Added>(
  services: Existing,
  startServices: (services: Existing) => Promise<Added>,
): Promise<Existing & Added> {
  return { ...services, ...(await startServices(services)) };
}
