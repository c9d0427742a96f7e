import { generateKeyPairSync } from 'node:crypto';

export const APPLE_PRIVATE_KEY = generateKeyPairSync('ec', { namedCurve: 'P-256' })
  .privateKey.export({ type: 'pkcs8', format: 'pem' })
  .toString();

/** The variables that production requires. */
export function createEnvironment(overrides = {}) {
  return {
    DATABASE_URL: 'postgres://sayfa@127.0.0.1/sayfa',
    HOST: '127.0.0.1',
    PUBLIC_BASE_URL: 'https://sayfa.example',
    SECRET_KEY: 'a'.repeat(32),
    APPLE_TEAM_ID: 'team',
    APPLE_SERVICES_ID: 'services',
    APPLE_KEY_ID: 'key',
    APPLE_PRIVATE_KEY,
    GOOGLE_CLIENT_ID: 'client',
    GOOGLE_CLIENT_SECRET: 'secret',
    ...overrides,
  };
}
