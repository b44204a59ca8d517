import { authorize } from 'react-native-app-auth';
import type { SignInBrowser } from '../PlatformServices';
import { URL_SCHEME } from './urlScheme';

/** The errors that the server redirects with. Both platforms report them in `code`. */
const OAUTH_ERROR_CODES = [
  'access_denied',
  'invalid_scope',
  'unauthorized_client',
  'server_error',
];

interface AppAuthError extends Error {
  code?: string;
  userInfo?: { NSUnderlyingError?: { domain: string; code: string } } | null;
}

/** A cancellation has no code of its own, and iOS localizes its message. */
function isCancellation({ message, userInfo }: AppAuthError): boolean {
  const iosError = userInfo?.NSUnderlyingError;
  const isCancelledOnIos =
    iosError?.domain ===
      'com.apple.AuthenticationServices.WebAuthenticationSession' &&
    iosError.code === '1';
  // The result has no data when the user returns through the launcher icon, which closes the browser.
  const isCancelledOnAndroid =
    message === 'User cancelled flow' || message === 'Data intent is null';
  return isCancelledOnIos || isCancelledOnAndroid;
}

export const signInBrowser: SignInBrowser = {
  async requestAuthorization({ authorizeUrl, state }) {
    try {
      const { authorizationCode, codeVerifier } = await authorize({
        clientId: 'formfern',
        redirectUrl: `${URL_SCHEME}://oauth`,
        scopes: [],
        // The library requires a token endpoint even though skipCodeExchange never calls it.
        serviceConfiguration: {
          authorizationEndpoint: authorizeUrl,
          tokenEndpoint: authorizeUrl,
        },
        // AppAuth sends this state in place of its own, and checks the redirect against it.
        additionalParameters: { state },
        skipCodeExchange: true,
        usePKCE: true,
        useNonce: false,
      });
      if (!codeVerifier) {
        throw new Error('authorize returned no codeVerifier');
      }
      return { status: 'authorized', code: authorizationCode, codeVerifier };
    } catch (caught) {
      const error = caught as AppAuthError;
      if (error.code && OAUTH_ERROR_CODES.includes(error.code)) {
        return { status: 'rejected', oauthError: error.code };
      }
      if (isCancellation(error)) {
        return { status: 'cancelled' };
      }
      throw error;
    }
  },
};
