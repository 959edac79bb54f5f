import { LIMITS } from '@meanwhile/core';
import express, { type Express, type RequestHandler } from 'express';
import helmet from 'helmet';
import { healthRoutes } from './http/health-routes';
import { logRequests } from './http/log-requests';
import { Refusal } from './http/refusal';
import { replyToErrors } from './http/reply-to-errors';
import type { Services } from './services';

/** Room for the largest schedule, and for a run of it. */
const MAX_BODY_BYTES = 2 * LIMITS.bytes;

const forbidCaching: RequestHandler = (_request, response, next) => {
  response.set('Cache-Control', 'no-store');
  next();
};

const refuseUnknownRoute: RequestHandler = () => {
  throw new Refusal('notFound', 'There is no such route.');
};

export function createApp(services: Services): Express {
  const app = express();
  app.set('trust proxy', services.settings.TRUSTED_PROXIES);

  app.use(logRequests(services.log));
  app.use(helmet());
  app.use(forbidCaching);
  app.use(express.json({ limit: MAX_BODY_BYTES }));

  app.use(healthRoutes(services));

  app.use(refuseUnknownRoute);
  app.use(replyToErrors(services.log));
  return app;
}
