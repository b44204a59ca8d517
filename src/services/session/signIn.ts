import type { PlatformServices } from '../../platform/PlatformServices';
import type { ApiClient } from '../api/ApiClient';
import { sendRequest } from '../api/sendRequest';
import type { Schemas } from '../api/types';
import type { SessionStore } from './SessionStore';

export type ConsentOutcome =
  'granted' | 'cancelled' | 'refused' | 'partial' | 'otherAccount';

const OUTCOMES_BY_OAUTH_ERROR: Record<string, ConsentOutcome> = {
  access_denied: 'refused',
  invalid_scope: 'partial',
  unauthorized_client: 'otherAccount',
};

interface Dependencies {
  platform: PlatformServices;
  session: SessionStore;
}

export async function signInWithGoogle(
  dependencies: Dependencies,
): Promise<ConsentOutcome> {
  const start = await sendRequest(dependencies.platform, client =>
    client.POST('/auth/start'),
  );
  return requestConsent(dependencies, start);
}

/** Adds the scope that lists every form in Drive to the signed-in account. */
export async function requestDriveListingScope(
  dependencies: Dependencies & { api: ApiClient },
): Promise<ConsentOutcome> {
  const start = await dependencies.api.sendRequest(client =>
    client.POST('/auth/start'),
  );
  return requestConsent(dependencies, start);
}

async function requestConsent(
  { platform, session }: Dependencies,
  start: Schemas['SignInStart'],
): Promise<ConsentOutcome> {
  const result = await platform.signInBrowser.requestAuthorization(start);
  if (result.status === 'cancelled') {
    return 'cancelled';
  }
  if (result.status === 'rejected') {
    const outcome = OUTCOMES_BY_OAUTH_ERROR[result.oauthError];
    if (!outcome) {
      throw new Error(
        `authorization failed with oauthError=${result.oauthError}`,
      );
    }
    return outcome;
  }
  const body = { code: result.code, codeVerifier: result.codeVerifier };
  await session.startSession(
    await sendRequest(platform, client =>
      client.POST('/auth/callback', { body }),
    ),
  );
  return 'granted';
}
