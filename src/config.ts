import type { Provider } from './generated';

export interface ServerConfig {
  /** Without a trailing slash. */
  apiBaseUrl: string;
  /** The Apple Services ID and the Google web client ID that the server is configured with. */
  clientIds: Record<Provider, string>;
  /** Lets Android sign in against an `apiBaseUrl` without TLS. */
  allowsHttp: boolean;
}

/** What a release build connects to. None of it is secret. See docs/phone.md. */
export const RELEASE_SERVER_CONFIG: ServerConfig = {
  apiBaseUrl: 'https://api.sayfa.example',
  clientIds: {
    platform: 'com.sayfa.cv.signin',
    google: 'sayfa.apps.googleusercontent.com',
  },
  allowsHttp: false,
};
