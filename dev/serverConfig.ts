import type { ServerConfig } from '../src/config';

export const DEV_SERVER_CONFIG: ServerConfig = {
  // For a physical iPhone, replace localhost with the dev server's DEV_HOST.
  apiBaseUrl: 'http://localhost:4000',
  clientIds: { platform: 'sayfa-dev-apple', google: 'sayfa-dev-google' },
  allowsHttp: true,
};
