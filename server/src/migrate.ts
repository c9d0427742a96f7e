import { loadDatabaseUrl } from './config.js';
import { applyMigrations } from './db/migrations.js';
import { reportStartupFailure } from './startupError.js';

try {
  await applyMigrations(loadDatabaseUrl(process.env));
} catch (error) {
  reportStartupFailure(error);
}
