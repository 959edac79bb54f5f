import { DAY_SEC, HOUR_SEC } from '@meanwhile/core';
import { networkOf } from '../http/network-of';
import { createRateLimit } from '../http/rate-limit';
import type { Services } from '../services';

export type Caller = { email: string; ip: string | undefined };

export type SignInLimit = {
  take: (caller: Caller) => Promise<void>;
  giveBack: (caller: Caller) => Promise<void>;
};

// A whole lab or classroom can sit behind one IP address, so those limits are the looser ones.
const SENDS = {
  perEmail: { times: 5, withinSec: HOUR_SEC },
  perIp: { times: 100, withinSec: HOUR_SEC },
};
const FAILURES = {
  perEmail: { times: 20, withinSec: DAY_SEC },
  perIp: { times: 300, withinSec: HOUR_SEC },
};

// Counted apart, so that someone who has forgotten their password can still reset it.
const RULES = { codeSends: SENDS, codeFailures: FAILURES, passwordFailures: FAILURES };

/** To count failures, take before the try and give back on success: parallel tries can't slip by. */
export function createSignInLimit(services: Services, name: keyof typeof RULES): SignInLimit {
  const perEmail = createRateLimit(services, { name, ...RULES[name].perEmail });
  const perIp = createRateLimit(services, { name, ...RULES[name].perIp });
  return {
    async take({ email, ip }) {
      await perIp.take(networkOf(ip));
      await perEmail.take(email);
    },
    async giveBack({ email, ip }) {
      await perIp.giveBack(networkOf(ip));
      await perEmail.giveBack(email);
    },
  };
}
