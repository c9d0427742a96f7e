import { createApp } from './app.js';
import { APPLE_ENDPOINTS, createAppleProvider } from './auth/appleProvider.js';
import { createGoogleProvider, GOOGLE_ENDPOINTS } from './auth/googleProvider.js';
import { loadConfig } from './config.js';
import { assertMigrationsApplied } from './db/migrations.js';
import { createDependencies } from './dependencies.js';
import { createModelClient } from './llm/modelClient.js';
import { startServer } from './server.js';
import { reportStartupFailure } from './startupError.js';

try {
  const config = loadConfig(process.env);
  await assertMigrationsApplied(config.databaseUrl);
  const dependencies = createDependencies(config, {
    identityProviders: {
      platform: createAppleProvider(config.apple, APPLE_ENDPOINTS),
      google: createGoogleProvider(config.google, GOOGLE_ENDPOINTS),
    },
    modelClient: config.model && createModelClient(config.model),
    purchaseVerifier: null,
  });
  await startServer(createApp(dependencies), dependencies);
} catch (error) {
  reportStartupFailure(error);
}
