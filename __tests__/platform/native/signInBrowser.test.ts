import { authorize } from 'react-native-app-auth';
import { signInBrowser } from '../../../src/platform/native/signInBrowser';
import { buildNativeError } from './nativeError';

jest.mock('react-native-app-auth');

const REQUEST = {
  authorizeUrl: 'https://api.example.com/auth/authorize',
  state: 'server-state',
};

function buildIosSessionError(underlyingCode) {
  return buildNativeError(
    'authentication_failed',
    'Der Vorgang konnte nicht abgeschlossen werden. (org.openid.appauth.general-Fehler -3.)',
    {
      NSUnderlyingError: {
        domain: 'com.apple.AuthenticationServices.WebAuthenticationSession',
        code: underlyingCode,
      },
    },
  );
}

beforeEach(() => {
  authorize.mockResolvedValue({
    authorizationCode: 'code',
    codeVerifier: 'verifier',
  });
});

test('returns the authorization code with its PKCE verifier', async () => {
  expect(await signInBrowser.requestAuthorization(REQUEST)).toEqual({
    status: 'authorized',
    code: 'code',
    codeVerifier: 'verifier',
  });
});

test('sends the state and the redirect URI that the server expects', async () => {
  await signInBrowser.requestAuthorization(REQUEST);

  expect(authorize.mock.lastCall[0]).toMatchObject({
    serviceConfiguration: { authorizationEndpoint: REQUEST.authorizeUrl },
    additionalParameters: { state: 'server-state' },
    redirectUrl: 'app.formfern://oauth',
    skipCodeExchange: true,
    usePKCE: true,
  });
});

test.each([
  'access_denied',
  'invalid_scope',
  'unauthorized_client',
  'server_error',
])('reports a redirect with error=%s as rejected', async oauthError => {
  authorize.mockRejectedValue(buildNativeError(oauthError, oauthError));

  expect(await signInBrowser.requestAuthorization(REQUEST)).toEqual({
    status: 'rejected',
    oauthError,
  });
});

test.each([
  [
    'a closed Android browser',
    buildNativeError('authentication_error', 'User cancelled flow'),
  ],
  [
    'an Android result without data',
    buildNativeError('authentication_error', 'Data intent is null'),
  ],
  ['a dismissed iOS sheet with a localized message', buildIosSessionError('1')],
])('reports %s as cancelled', async (_description, error) => {
  authorize.mockRejectedValue(error);

  expect(await signInBrowser.requestAuthorization(REQUEST)).toEqual({
    status: 'cancelled',
  });
});

test.each([
  [
    'a missing browser',
    buildNativeError('browser_not_found', 'Error not specified.'),
  ],
  [
    'a state mismatch',
    buildNativeError(
      'authentication_error',
      'Response state param did not match request state',
    ),
  ],
  ['an iOS sheet that could not be presented', buildIosSessionError('3')],
])('throws on %s', async (_description, error) => {
  authorize.mockRejectedValue(error);

  await expect(signInBrowser.requestAuthorization(REQUEST)).rejects.toBe(error);
});
