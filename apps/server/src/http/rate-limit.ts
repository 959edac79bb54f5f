import type { User } from '@meanwhile/contracts';
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import type { Queryable } from '../database/pool';
import { hmac } from '../hmac';
import type { Services } from '../services';
import type { Settings } from '../settings';
import { Refusal } from './refusal';

type Rule = { name: string; times: number; withinSec: number };

/** `who` is an email address, an IP address or a user's id. Only its HMAC is stored. */
export type RateLimit = {
  /** Counts one use, and refuses it if that is one too many. */
  take: (who: string) => Promise<void>;
  giveBack: (who: string) => Promise<void>;
};

export function createRateLimit({ database, settings }: Services, rule: Rule): RateLimit {
  const limiter = new RateLimiterPostgres({
    storeClient: database,
    tableName: 'rate_limits',
    tableCreated: true,
    clearExpiredByTimeout: false,
    keyPrefix: rule.name,
    points: rule.times,
    duration: rule.withinSec,
  });

  return {
    async take(who) {
      await limiter.consume(hmac(settings, who)).catch((reason: unknown) => {
        if (!(reason instanceof RateLimiterRes)) throw reason;
        const retryAt = Date.now() + reason.msBeforeNext;
        throw new Refusal('tooManyTries', 'Too many tries. Try again later.', { retryAt });
      });
    },
    async giveBack(who) {
      await limiter.reward(hmac(settings, who));
    },
  };
}

export async function forgetCounts(
  database: Queryable,
  settings: Settings,
  { id, email }: User
): Promise<void> {
  await database.query(`delete from rate_limits where split_part(key, ':', 2) in ($1, $2)`, [
    hmac(settings, id),
    hmac(settings, email),
  ]);
}
