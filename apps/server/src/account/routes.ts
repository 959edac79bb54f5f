import { accountChangeSchema, type AccountReply } from '@meanwhile/contracts';
import { Router } from 'express';
import { requireSignIn } from '../auth/require-sign-in';
import { parseRequest } from '../http/parse-request';
import type { Services } from '../services';
import { deleteAccount } from './delete-account';
import { changeUser, readUser } from './users';

export function accountRoutes(services: Services): Router {
  const { database } = services;
  const router = Router();
  const signedIn = requireSignIn(database);

  router.get('/account', signedIn, async (_request, response) => {
    const user = await readUser(database, response.locals.userId);
    response.json({ user } satisfies AccountReply);
  });

  router.patch('/account', signedIn, async (request, response) => {
    const change = parseRequest(accountChangeSchema, request.body);
    const user = await changeUser(database, response.locals.userId, change);
    response.json({ user } satisfies AccountReply);
  });

  router.delete('/account', signedIn, async (_request, response) => {
    await deleteAccount(services, response.locals.userId);
    response.sendStatus(204);
  });

  return router;
}
