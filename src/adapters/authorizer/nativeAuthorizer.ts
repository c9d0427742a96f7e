import { authorize } from 'react-native-app-auth';
import type { ServerConfig } from '../../config';
import { hasErrorCode } from '../hasErrorCode';
import { getRelayEndpoints } from './relayEndpoints';
import type { Authorizer } from './types';

/** The scheme is also registered in Info.plist and android/app/build.gradle. */
const REDIRECT_URL = 'com.sayfa.cv:/oauth2redirect';

// The library has no code for a closed browser sheet, so only the message tells it from a failure.
// Android's is fixed. The iOS one is localized around the error's domain and number.
const CLOSED_SHEET_MESSAGE = /^User cancelled flow|org\.openid\.appauth\.general\D*-3\b/;

function isCancellation(error: unknown): boolean {
  const { message } = error as Partial<Error>;
  return hasErrorCode(error, 'access_denied') || CLOSED_SHEET_MESSAGE.test(message ?? '');
}

export function createNativeAuthorizer(config: ServerConfig): Authorizer {
  return {
    async authorize(provider) {
      try {
        // No `issuer`: the relay returns the provider's ID token, whose issuer is not the relay.
        const { idToken } = await authorize({
          serviceConfiguration: getRelayEndpoints(config.apiBaseUrl, provider),
          clientId: config.clientIds[provider],
          redirectUrl: REDIRECT_URL,
          scopes: ['openid'],
          dangerouslyAllowInsecureHttpRequests: config.allowsHttp,
        });
        return { status: 'authorized', idToken };
      } catch (error) {
        if (isCancellation(error)) {
          return { status: 'cancelled' };
        }
        throw error;
      }
    },
  };
}
