import { createPrivateKey } from 'node:crypto';
import { z } from 'zod';
import { StartupError } from './startupError.js';
import { SECOND_MS } from './time.js';

const textSchema = z.string().min(1);
const countSchema = z.coerce.number().int().positive();
const httpUrlSchema = z.url({ protocol: /^https?$/ });

const privateKeySchema = textSchema.transform((pem, context) => {
  try {
    return createPrivateKey(pem.replaceAll('\\n', '\n'));
  } catch {
    context.addIssue('expected a PEM private key');
    return z.NEVER;
  }
});

const databaseEnvironmentSchema = z.object({
  DATABASE_URL: z.url({ protocol: /^postgres(ql)?$/ }),
});

const environmentSchema = databaseEnvironmentSchema
  .extend({
    DATABASE_POOL_SIZE: countSchema.default(10),
    HOST: textSchema.default('0.0.0.0'),
    PORT: z.coerce.number().int().min(0).max(65_535).default(4000),
    PUBLIC_BASE_URL: httpUrlSchema.transform(url => url.replace(/\/$/, '')),
    SECRET_KEY: z.string().min(32),
    TRUST_PROXY: z.coerce.number().int().min(0).default(0),
    LOG_LEVEL: z.enum(['silent', 'error', 'warn', 'info']).default('info'),
    APP_REDIRECT_URIS: textSchema
      .default('com.sayfa.cv:/oauth2redirect')
      .transform(list => list.split(',').map(uri => uri.trim()))
      .pipe(z.array(z.url())),
    APPLE_TEAM_ID: textSchema,
    APPLE_SERVICES_ID: textSchema,
    APPLE_APP_ID: textSchema.default('com.sayfa.cv'),
    APPLE_KEY_ID: textSchema,
    APPLE_PRIVATE_KEY: privateKeySchema,
    GOOGLE_CLIENT_ID: textSchema,
    GOOGLE_CLIENT_SECRET: textSchema,
    MODEL_BASE_URL: httpUrlSchema.optional(),
    MODEL_NAME: textSchema.optional(),
    MODEL_API_KEY: textSchema.optional(),
    MODEL_DAILY_CALL_LIMIT: countSchema.default(10_000),
    SIGN_IN_REQUESTS_PER_MINUTE: countSchema.default(60),
    REFRESH_REQUESTS_PER_MINUTE: countSchema.default(300),
    WRITE_REQUESTS_PER_MINUTE: countSchema.default(300),
    MODEL_REQUESTS_PER_HOUR: countSchema.default(120),
    NEW_ACCOUNTS_PER_HOUR: countSchema.default(20),
  })
  .refine(values => (values.MODEL_BASE_URL === undefined) === (values.MODEL_NAME === undefined), {
    path: ['MODEL_NAME'],
    message: 'must be set together with MODEL_BASE_URL',
  });

/** An empty variable counts as unset. The error names variables and never their values. */
function parseEnvironment<Values>(schema: z.ZodType<Values>, environment: NodeJS.ProcessEnv) {
  const variables = Object.fromEntries(Object.entries(environment).filter(([, value]) => value));
  const result = schema.safeParse(variables, {
    error: issue => (issue.input === undefined ? 'required' : undefined),
  });
  if (!result.success) {
    const faults = result.error.issues.map(issue => `${issue.path.join('.')} (${issue.message})`);
    throw new StartupError(`Invalid configuration: ${faults.join(', ')}`);
  }
  return result.data;
}

export function loadDatabaseUrl(environment: NodeJS.ProcessEnv): string {
  return parseEnvironment(databaseEnvironmentSchema, environment).DATABASE_URL;
}

export function loadConfig(environment: NodeJS.ProcessEnv) {
  const values = parseEnvironment(environmentSchema, environment);
  return {
    databaseUrl: values.DATABASE_URL,
    databasePoolSize: values.DATABASE_POOL_SIZE,
    databaseTimeouts: {
      /** Includes the wait for a free connection of the pool. */
      connectionMs: 5 * SECOND_MS,
      statementMs: 10 * SECOND_MS,
    },
    host: values.HOST,
    port: values.PORT,
    publicBaseUrl: values.PUBLIC_BASE_URL,
    secretKey: values.SECRET_KEY,
    trustedProxyCount: values.TRUST_PROXY,
    logLevel: values.LOG_LEVEL,
    appRedirectUris: values.APP_REDIRECT_URIS,
    apple: {
      teamId: values.APPLE_TEAM_ID,
      servicesId: values.APPLE_SERVICES_ID,
      appId: values.APPLE_APP_ID,
      keyId: values.APPLE_KEY_ID,
      privateKey: values.APPLE_PRIVATE_KEY,
    },
    google: { clientId: values.GOOGLE_CLIENT_ID, clientSecret: values.GOOGLE_CLIENT_SECRET },
    model:
      values.MODEL_BASE_URL && values.MODEL_NAME
        ? { baseUrl: values.MODEL_BASE_URL, name: values.MODEL_NAME, apiKey: values.MODEL_API_KEY }
        : null,
    modelDailyCallLimit: values.MODEL_DAILY_CALL_LIMIT,
    rateLimits: {
      signIn: { requestCount: values.SIGN_IN_REQUESTS_PER_MINUTE, windowSeconds: 60 },
      refresh: { requestCount: values.REFRESH_REQUESTS_PER_MINUTE, windowSeconds: 60 },
      write: { requestCount: values.WRITE_REQUESTS_PER_MINUTE, windowSeconds: 60 },
      // A cancelled call is refunded, so the allowance alone lets one user spend the daily cap.
      model: { requestCount: values.MODEL_REQUESTS_PER_HOUR, windowSeconds: 3600 },
      newAccount: { requestCount: values.NEW_ACCOUNTS_PER_HOUR, windowSeconds: 3600 },
    },
  };
}

export type Config = ReturnType<typeof loadConfig>;
