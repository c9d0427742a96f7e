import { generateKeyPairSync } from 'node:crypto';
import { loadConfig, type Config } from '../src/config.js';

const DEFAULT_DATABASE_URL = 'postgres://postgres:postgres@localhost:5432/sayfa';
const UNREACHED_LIMIT = '1000000000';

export const FAKE_MODEL_PATH = '/dev/model/v1';

export function getDevDatabaseUrl(environment: NodeJS.ProcessEnv): string {
  return environment.DATABASE_URL || DEFAULT_DATABASE_URL;
}

export function getDevBaseUrl(environment: NodeJS.ProcessEnv): string {
  return `http://${environment.DEV_HOST || 'localhost'}:${environment.PORT || '4000'}`;
}

export function getPreviewOrigin(environment: NodeJS.ProcessEnv): string {
  return new URL(environment.PREVIEW_URL || 'http://localhost:5173').origin;
}

/** The production configuration with a development default for each variable. */
export function loadDevConfig(environment: NodeJS.ProcessEnv): Config {
  const baseUrl = getDevBaseUrl(environment);
  const { privateKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' });
  const fakeModel = { MODEL_BASE_URL: `${baseUrl}${FAKE_MODEL_PATH}`, MODEL_NAME: 'fake' };
  return loadConfig({
    PUBLIC_BASE_URL: baseUrl,
    SECRET_KEY: 'development-secret-key-that-protects-nothing',
    APP_REDIRECT_URIS: `com.sayfa.cv:/oauth2redirect,${getPreviewOrigin(environment)}/oauth2redirect.html`,
    APPLE_TEAM_ID: 'DEVTEAM',
    APPLE_SERVICES_ID: 'sayfa-dev-apple',
    APPLE_KEY_ID: 'DEVKEY',
    APPLE_PRIVATE_KEY: privateKey.export({ type: 'pkcs8', format: 'pem' }).toString(),
    GOOGLE_CLIENT_ID: 'sayfa-dev-google',
    GOOGLE_CLIENT_SECRET: 'sayfa-dev-google-secret',
    MODEL_DAILY_CALL_LIMIT: UNREACHED_LIMIT,
    SIGN_IN_REQUESTS_PER_MINUTE: UNREACHED_LIMIT,
    REFRESH_REQUESTS_PER_MINUTE: UNREACHED_LIMIT,
    WRITE_REQUESTS_PER_MINUTE: UNREACHED_LIMIT,
    MODEL_REQUESTS_PER_HOUR: UNREACHED_LIMIT,
    NEW_ACCOUNTS_PER_HOUR: UNREACHED_LIMIT,
    ...environment,
    ...(environment.MODEL_BASE_URL ? {} : fakeModel),
    DATABASE_URL: getDevDatabaseUrl(environment),
    // Anyone who reaches this server can sign in as any user, so HOST is ignored. The address is
    // IPv4 because `adb reverse` connects to that.
    HOST: environment.DEV_HOST || '127.0.0.1',
  });
}
