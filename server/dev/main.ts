import cors from 'cors';
import express from 'express';
import { createApp } from '../src/app.js';
import { createDependencies } from '../src/dependencies.js';
import { createModelClient } from '../src/llm/modelClient.js';
import { startServer } from '../src/server.js';
import { reportStartupFailure } from '../src/startupError.js';
import { prepareDatabase } from './databases.js';
import { FAKE_MODEL_PATH, getPreviewOrigin, loadDevConfig } from './devConfig.js';
import { createFakePurchaseVerifier } from './fakePurchaseVerifier.js';
import { createFakeIdentity } from './identity/fakeIdentity.js';
import { createFakeModelRouter } from './model/fakeModelRouter.js';
import { createModelRequestRecorder } from './modelRequestRecorder.js';
import { createSeedRouter } from './seedRouter.js';
import { seedTestLogins } from './testLogins.js';

try {
  const config = loadDevConfig(process.env);
  await prepareDatabase(config.databaseUrl);
  const identity = await createFakeIdentity(config);
  const dependencies = createDependencies(config, {
    identityProviders: identity.identityProviders,
    modelClient: config.model && createModelClient(config.model),
    purchaseVerifier: createFakePurchaseVerifier(),
  });
  await seedTestLogins(dependencies);

  const app = express();
  app.disable('x-powered-by');
  app.use(cors({ origin: getPreviewOrigin(process.env), exposedHeaders: 'Retry-After' }));
  app.use(identity.router);
  app.use(createModelRequestRecorder());
  app.use(FAKE_MODEL_PATH, createFakeModelRouter());
  app.use('/dev/users', createSeedRouter(dependencies));
  app.use(createApp(dependencies));
  await startServer(app, dependencies);
} catch (error) {
  reportStartupFailure(error);
}
