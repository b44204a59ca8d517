import type { SignInBrowser } from '../../../src/platform/PlatformServices';

const CLOSE_POLL_INTERVAL_MS = 250;

/** Runs the PKCE flow of react-native-app-auth in a popup. */
export const signInBrowser: SignInBrowser = {
  async requestAuthorization({ authorizeUrl, state }) {
    const codeVerifier = crypto.randomUUID() + crypto.randomUUID();
    const query = new URLSearchParams({
      state,
      redirect_uri: `${location.origin}/oauth.html`,
      code_challenge: await computeCodeChallenge(codeVerifier),
      code_challenge_method: 'S256',
    });
    const result = await waitForRedirect(`${authorizeUrl}?${query}`);
    if (!result) {
      return { status: 'cancelled' };
    }
    const code = result.get('code');
    return code
      ? { status: 'authorized', code, codeVerifier }
      : { status: 'rejected', oauthError: result.get('error') ?? '' };
  },
};

/** Resolves to the redirect's query, or to null when the user closes the popup. */
function waitForRedirect(url: string): Promise<URLSearchParams | null> {
  const channel = new BroadcastChannel('oauth');
  const popup = window.open(url, 'signIn', 'width=420,height=640');
  return new Promise(resolve => {
    const closePopup = (result: URLSearchParams | null): void => {
      clearInterval(closePoll);
      channel.close();
      popup?.close();
      resolve(result);
    };
    const closePoll = setInterval(() => {
      if (!popup || popup.closed) {
        closePopup(null);
      }
    }, CLOSE_POLL_INTERVAL_MS);
    channel.addEventListener('message', event =>
      closePopup(new URLSearchParams(event.data)),
    );
  });
}

async function computeCodeChallenge(codeVerifier: string): Promise<string> {
  const digest = await crypto.subtle.digest(
    'SHA-256',
    new TextEncoder().encode(codeVerifier),
  );
  return btoa(String.fromCharCode(...new Uint8Array(digest)))
    .replaceAll('+', '-')
    .replaceAll('/', '_')
    .replaceAll('=', '');
}
