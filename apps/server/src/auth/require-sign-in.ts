import type { Request, RequestHandler } from 'express';
import type { Queryable } from '../database/pool';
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
export function requireSignIn(database: Queryable): RequestHandler {
  return async (request, response, next) => {
    const token = bearerToken(request);
    const userId = token && (await resumeSession(database, token));
    if (!userId) throw new Refusal('signInNeeded', 'Sign in first.');
    response.locals.userId = userId;
    next();
  };
}

export function bearerToken(request: Request): string | undefined {
  return request.get('Authorization')?.match(/^Bearer +(\S+)$/i)?.[1];
}
