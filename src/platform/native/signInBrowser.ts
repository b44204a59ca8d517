import { authorize } from 'react-native-app-auth';
import type { SignInBrowser } from '../PlatformServices';

const REDIRECT_URI = 'app.formfern://oauth';

// AppAuth reports a dismissed browser only in the message: in words on Android, as -3 on iOS.
const CANCELLATION_PATTERN = /cancel|error -3/i;

export const signInBrowser: SignInBrowser = {
  async requestAuthorization({ authorizeUrl, state }) {
    try {
      const result = await authorize({
        clientId: 'formfern',
        redirectUrl: REDIRECT_URI,
        scopes: [],
        // The library requires a token endpoint even though skipCodeExchange never calls it.
        serviceConfiguration: {
          authorizationEndpoint: authorizeUrl,
          tokenEndpoint: authorizeUrl,
        },
        additionalParameters: { state },
        skipCodeExchange: true,
        usePKCE: true,
        useNonce: false,
      });
      return {
        status: 'authorized',
        code: result.authorizationCode,
        codeVerifier: result.codeVerifier ?? '',
      };
    } catch (error) {
      const { code, message } = error as { code: string; message: string };
      return CANCELLATION_PATTERN.test(message)
        ? { status: 'cancelled' }
        : { status: 'rejected', oauthError: code };
    }
  },
};
