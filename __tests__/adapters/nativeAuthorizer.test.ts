import { authorize } from 'react-native-app-auth';
import { createNativeAuthorizer } from '../../src/adapters/authorizer/nativeAuthorizer';

jest.mock('react-native-app-auth', () => ({ authorize: jest.fn() }));

const authorizer = createNativeAuthorizer({
  apiBaseUrl: 'https://api.test',
  clientIds: { platform: 'apple-id', google: 'google-id' },
  allowsHttp: false,
});

it("resolves to the provider's ID token", async () => {
  authorize.mockResolvedValue({ idToken: 'id-token', accessToken: 'unused' });

  expect(await authorizer.authorize('google')).toEqual({
    status: 'authorized',
    idToken: 'id-token',
  });
});

it("points the library at the relay with the provider's client ID and no issuer", async () => {
  authorize.mockResolvedValue({ idToken: 'id-token' });

  await authorizer.authorize('platform');

  expect(authorize).toHaveBeenLastCalledWith({
    serviceConfiguration: {
      authorizationEndpoint: 'https://api.test/auth/platform/authorize',
      tokenEndpoint: 'https://api.test/auth/platform/token',
    },
    clientId: 'apple-id',
    redirectUrl: 'com.sayfa.cv:/oauth2redirect',
    scopes: ['openid'],
    dangerouslyAllowInsecureHttpRequests: false,
  });
});

it.each([
  ['access_denied', 'The user denied the request'],
  ['authentication_error', 'User cancelled flow'],
  [
    'authentication_failed',
    'The operation couldn’t be completed. (org.openid.appauth.general error -3.)',
  ],
  ['authentication_failed', 'İşlem tamamlanamadı. (org.openid.appauth.general hatası -3.)'],
])('treats %s "%s" as a cancellation', async (code, message) => {
  authorize.mockRejectedValue({ code, message });

  expect(await authorizer.authorize('google')).toEqual({ status: 'cancelled' });
});

it.each([
  ['authentication_failed', 'The operation failed. (org.openid.appauth.general error -15.)'],
  ['token_exchange_failed', 'Network error'],
  ['browser_not_found', undefined],
])('rejects on %s "%s"', async (code, message) => {
  authorize.mockRejectedValue({ code, message });

  await expect(authorizer.authorize('google')).rejects.toEqual({ code, message });
});
