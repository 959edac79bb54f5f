import type { NextFunction, Request, Response } from 'express';

/** Runs before a route. Express's own handler type would hide the types of the route's parameters. */
export type Guard = (
  request: Pick<Request, 'headers' | 'ip'>,
  response: Response,
  next: NextFunction
) => Promise<void>;
