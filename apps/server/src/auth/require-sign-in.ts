import type { IncomingHttpHeaders } from 'node:http';
import type { Queryable } from '../database/pool';
import type { Guard } from '../http/guard';
import { Refusal } from '../http/refusal';
import { resumeSession } from './sessions';

declare global {
  namespace Express {
    interface Locals {
      /** Only in routes behind `requireSignIn`. */
      userId: string;
    }
  }
}

/** Refuses guests, and leaves the caller's id in `response.locals.userId`. */
export function requireSignIn(database: Queryable): Guard {
  return async (request, response, next) => {
    const token = bearerToken(request.headers);
    const userId = token && (await resumeSession(database, token));
    if (!userId) throw new Refusal('signInNeeded', 'Sign in first.');
    response.locals.userId = userId;
    next();
  };
}

export function bearerToken({ authorization }: IncomingHttpHeaders): string | undefined {
  return authorization?.match(/^Bearer +(\S+)$/i)?.[1];
}
