import { logError } from '../../utils/logging';
import type { AccountContext } from '../serviceContext';

const SIGN_OUT_TIMEOUT_MS = 5_000;

/** Also works offline: the server's session then remains, but no device holds its tokens. */
export async function signOut(context: AccountContext): Promise<void> {
  await context.api
    .sendRequest(client => client.POST('/auth/signout'), {
      timeoutMs: SIGN_OUT_TIMEOUT_MS,
    })
    .catch(error => logError('signOut', error));
  await clearAccountFromDevice(context);
}

/** Leaves the device as it is unless the server confirms the deletion. */
export async function deleteAccount(context: AccountContext): Promise<void> {
  await context.api.sendRequest(client => client.DELETE('/account'));
  await clearAccountFromDevice(context);
}

/** A storage failure must not leave the account signed in, so it is only logged. */
async function clearAccountFromDevice({
  account,
  platform,
  session,
  storage,
  toasts,
}: AccountContext): Promise<void> {
  await storage.destroyScope().catch(error => logError('destroyScope', error));
  await platform.imageFiles
    .deleteDirectory(account.providerUserId)
    .catch(error => logError('deleteDirectory', error));
  await session.clearSession();
  toasts.dismissToast();
}
