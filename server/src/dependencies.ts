import type { Logger } from 'pino';
import { deriveKeys, type Keys } from './auth/crypto.js';
import type { IdentityProviders } from './auth/identityProvider.js';
import type { Config } from './config.js';
import { prepareCvListQuery, type CvListQuery } from './cvs/cvQueries.js';
import { createDatabase, type Database } from './db/database.js';
import type { PurchaseVerifier } from './entitlements/purchaseVerifier.js';
import { createRateLimiter, type RateLimiter } from './http/rateLimiter.js';
import { createPdfParser, type PdfParser } from './import/pdfParser.js';
import type { ModelClient } from './llm/modelClient.js';
import { createLogger } from './logger.js';
import type { Clock } from './time.js';

/** The outside services, which each entry point chooses. */
interface ExternalServices {
  identityProviders: IdentityProviders;
  modelClient: ModelClient | null;
  purchaseVerifier: PurchaseVerifier | null;
}

export interface Dependencies extends ExternalServices {
  config: Config;
  clock: Clock;
  cvListQuery: CvListQuery;
  database: Database;
  keys: Keys;
  logger: Logger;
  pdfParser: PdfParser;
  rateLimiter: RateLimiter;
}

export function createDependencies(
  config: Config,
  services: ExternalServices,
  logger = createLogger(config.logLevel),
): Dependencies {
  const database = createDatabase(config, logger);
  const keys = deriveKeys(config.secretKey);
  return {
    ...services,
    config,
    clock: { now: () => new Date() },
    cvListQuery: prepareCvListQuery(database),
    database,
    keys,
    logger,
    pdfParser: createPdfParser(),
    rateLimiter: createRateLimiter(database.$client, config.rateLimits, keys.rateLimit),
  };
}
