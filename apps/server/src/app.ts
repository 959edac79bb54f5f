import express, { type Express, type RequestHandler } from 'express';
import helmet from 'helmet';
import { accountRoutes } from './account/routes';
import { authRoutes } from './auth/routes';
import { catalogRoutes } from './catalog/routes';
import { generationRoutes } from './generation/routes';
import { healthRoutes } from './http/health-routes';
import { logRequests } from './http/log-requests';
import { readBody } from './http/read-body';
import { Refusal } from './http/refusal';
import { replyToErrors } from './http/reply-to-errors';
import { pageRoutes } from './pages/routes';
import { runRoutes } from './runs/routes';
import { scheduleRoutes } from './schedules/routes';
import type { Services } from './services';
import { associationRoutes } from './sharing/association-routes';
import { sharingRoutes } from './sharing/routes';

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
  app.use(helmet({ contentSecurityPolicy: { directives: { scriptSrc: "'none'" } } }));
  app.use(forbidCaching);
  app.use(readBody());

  app.use(healthRoutes(services));
  app.use(authRoutes(services));
  app.use(accountRoutes(services));
  app.use(scheduleRoutes(services));
  app.use(runRoutes(services));
  app.use(sharingRoutes(services));
  app.use(associationRoutes(services));
  app.use(catalogRoutes(services));
  app.use(generationRoutes(services));
  app.use(pageRoutes(services));

  app.use(refuseUnknownRoute);
  app.use(replyToErrors(services.log));
  return app;
}
