import { getTableName } from 'drizzle-orm';
import type { Request } from 'express';
import ipaddr from 'ipaddr.js';
import type pg from 'pg';
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import { createSignature } from '../auth/crypto.js';
import type { Config } from '../config.js';
import { rateLimits } from '../db/schema/index.js';
import { SECOND_MS } from '../time.js';
import { ProblemError } from './problems.js';

export type RateLimitName = keyof Config['rateLimits'];

export interface RateLimiter {
  /** Counts one request by `identity`, a user id or a network, and throws rate_limited over the limit. */
  consume(name: RateLimitName, identity: string): Promise<void>;
}

/** Returns the IPv4 address, or the /64 of an IPv6 address, since one subscriber holds a whole /64. */
export function getClientNetwork({ ip = '' }: Request): string {
  if (!ipaddr.isValid(ip)) {
    return ip;
  }
  const address = ipaddr.process(ip);
  return address instanceof ipaddr.IPv6 ? address.parts.slice(0, 4).join(':') : address.toString();
}

/** Counts in PostgreSQL, so that all instances share each limit. Rows hold only an HMAC of the identity. */
export function createRateLimiter(
  pool: pg.Pool,
  limits: Config['rateLimits'],
  hashKey: Uint8Array,
): RateLimiter {
  function createLimiter(name: RateLimitName) {
    return new RateLimiterPostgres({
      storeClient: pool,
      storeType: 'pool',
      tableName: getTableName(rateLimits),
      tableCreated: true,
      clearExpiredByTimeout: false,
      keyPrefix: name,
      points: limits[name].requestCount,
      duration: limits[name].windowSeconds,
    });
  }
  const limiters = {
    signIn: createLimiter('signIn'),
    refresh: createLimiter('refresh'),
    write: createLimiter('write'),
    model: createLimiter('model'),
    newAccount: createLimiter('newAccount'),
  };

  return {
    async consume(name, identity) {
      try {
        await limiters[name].consume(createSignature(hashKey, identity));
      } catch (rejection) {
        if (rejection instanceof RateLimiterRes) {
          const retryAfterSeconds = Math.ceil(rejection.msBeforeNext / SECOND_MS);
          throw new ProblemError('rate_limited', { retryAfterSeconds });
        }
        throw rejection;
      }
    },
  };
}
