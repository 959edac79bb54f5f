import type { IncomingMessage } from 'node:http';
import type { NextFunction, Response } from 'express';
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

// Express's own handler type would hide the types of a route's parameters.
type Guard = (request: IncomingMessage, response: Response, next: NextFunction) => Promise<void>;

/** Refuses guests, and leaves the caller's id in `response.locals.userId`. */
export function requireSignIn(database: Queryable): Guard {
  return async (request, response, next) => {
    const token = bearerToken(request);
    const userId = token && (await resumeSession(database, token));
    if (!userId) throw new Refusal('signInNeeded', 'Sign in first.');
    response.locals.userId = userId;
    next();
  };
}

export function bearerToken(request: IncomingMessage): string | undefined {
  return request.headers.authorization?.match(/^Bearer +(\S+)$/i)?.[1];
}
