import { createHash, randomUUID } from 'node:crypto';
import type { Schemas } from '../../src/services/api/types';
import { FakeGoogleControl } from './FakeGoogleControl.mts';
import type { StackUrls } from './temporaryStack.mts';

/** The development server grants Pro to each address that starts with "pro". */
export function generateTestEmail(plan: 'free' | 'pro'): string {
  return `${plan}-${randomUUID().slice(0, 8)}@example.com`;
}

/** Runs the real sign-in flow over HTTP, consenting to every scope. */
export async function createTestSession(
  { serverUrl, fakesUrl }: StackUrls,
  email: string,
): Promise<Schemas['Session']> {
  await new FakeGoogleControl(fakesUrl).sendRequest('POST', '/accounts', {
    email,
  });
  const { state } = await postJson<Schemas['SignInStart']>(
    `${serverUrl}/auth/start`,
    {},
  );
  const codeVerifier = randomUUID() + randomUUID();
  const authorizeQuery = new URLSearchParams({
    state,
    redirect_uri: 'app.formfern://oauth',
    code_challenge: createHash('sha256')
      .update(codeVerifier)
      .digest('base64url'),
    code_challenge_method: 'S256',
  });
  const consentUrl = await fetchRedirectUrl(
    `${serverUrl}/auth/authorize?${authorizeQuery}`,
  );

  const consent = new URLSearchParams({ email, decision: 'allow' });
  consentUrl.searchParams
    .get('scope')
    ?.split(' ')
    .forEach(scope => consent.append('scope', scope));
  const callbackUrl = await fetchRedirectUrl(consentUrl.href, {
    method: 'POST',
    body: consent,
  });
  const appUrl = await fetchRedirectUrl(callbackUrl.href);
  return postJson(`${serverUrl}/auth/callback`, {
    code: appUrl.searchParams.get('code'),
    codeVerifier,
  });
}

async function postJson<Body>(url: string, body: object): Promise<Body> {
  const response = await fetch(url, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify(body),
  });
  if (!response.ok) {
    throw new Error(`POST ${url} answered status=${response.status}`);
  }
  return response.json();
}

async function fetchRedirectUrl(
  url: string,
  init: RequestInit = {},
): Promise<URL> {
  const response = await fetch(url, { ...init, redirect: 'manual' });
  const location = response.headers.get('Location');
  if (!location) {
    throw new Error(
      `expected a redirect from ${url}, got status=${response.status}`,
    );
  }
  return new URL(location);
}
