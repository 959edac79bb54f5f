import { HOUR_SEC, MINUTE_SEC } from '@meanwhile/core';
import type { Services } from '../services';
import type { Guard } from './guard';
import { networkOf } from './network-of';
import { createRateLimit } from './rate-limit';

/** Per IP address, with room for a whole venue opening one link. */
export function limitLinkViews(services: Services): Guard {
  const views = createRateLimit(services, { name: 'linkViews', times: 300, withinSec: MINUTE_SEC });
  return async ({ ip }, _response, next) => {
    await views.take(networkOf(ip));
    next();
  };
}

/** Per user, with room for a guest's whole library at sign-in. It goes after `requireSignIn`. */
export function limitWrites(services: Services): Guard {
  const writes = createRateLimit(services, { name: 'writes', times: 5000, withinSec: HOUR_SEC });
  return async (_request, response, next) => {
    await writes.take(response.locals.userId);
    next();
  };
}
