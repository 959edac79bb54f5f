import { runFeedQuerySchema, saveRunRequestSchema } from '@meanwhile/contracts';
import { runSchema } from '@meanwhile/core';
import { Router } from 'express';
import { requireSignIn } from '../auth/require-sign-in';
import { describeIssues, parseRequest } from '../http/parse-request';
import { Refusal } from '../http/refusal';
import { limitWrites } from '../http/request-limits';
import type { Services } from '../services';
import { readRunFeed } from './feed';
import { saveRun } from './save';

export function runRoutes(services: Services): Router {
  const { database } = services;
  const router = Router();
  const signedIn = requireSignIn(database);

  router.get('/runs', signedIn, async (request, response) => {
    const { after } = parseRequest(runFeedQuerySchema, request.query);
    response.json(await readRunFeed(database, response.locals.userId, after));
  });

  router.put('/runs', signedIn, limitWrites(services), async (request, response) => {
    const parsed = runSchema.safeParse(parseRequest(saveRunRequestSchema, request.body).run);
    if (!parsed.success) throw new Refusal('invalidRun', describeIssues(parsed.error));
    await saveRun(database, response.locals.userId, parsed.data);
    response.sendStatus(204);
  });

  return router;
}
