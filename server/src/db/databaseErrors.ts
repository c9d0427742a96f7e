import { DrizzleQueryError } from 'drizzle-orm';
import pg from 'pg';

const UNIQUE_VIOLATION = '23505';
const UNDEFINED_TABLE = '42P01';

/** SQLSTATE classes 08 (connection), 53 (resources) and 57 (shutdown, timeout), and socket errors. */
const UNAVAILABLE_CODE_PATTERN =
  /^(08|53|57|ECONNREFUSED|ECONNRESET|EPIPE|ETIMEDOUT|ENOTFOUND|EAI_AGAIN|E(HOST|NET)UNREACH)/;

/** pg raises these without a code. */
const UNAVAILABLE_MESSAGE_PATTERN =
  /^(Connection terminated|Client has encountered a connection error|timeout exceeded when trying to connect|Query read timeout)/;

function getDriverError(error: unknown): unknown {
  return error instanceof DrizzleQueryError ? error.cause : error;
}

function hasSqlState(error: unknown, sqlState: string): boolean {
  const driverError = getDriverError(error);
  return driverError instanceof pg.DatabaseError && driverError.code === sqlState;
}

export function isUniqueViolation(error: unknown): boolean {
  return hasSqlState(error, UNIQUE_VIOLATION);
}

export function isUndefinedTable(error: unknown): boolean {
  return hasSqlState(error, UNDEFINED_TABLE);
}

export function isDatabaseUnavailable(error: unknown): boolean {
  const driverError = getDriverError(error);
  if (!(driverError instanceof Error)) {
    return false;
  }
  return 'code' in driverError
    ? UNAVAILABLE_CODE_PATTERN.test(String(driverError.code))
    : UNAVAILABLE_MESSAGE_PATTERN.test(driverError.message);
}
