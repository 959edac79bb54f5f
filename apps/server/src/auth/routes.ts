import {
  identitySignInRequestSchema,
  passwordSignInRequestSchema,
  type ProvidersReply,
  sendCodeRequestSchema,
  setPasswordRequestSchema,
  verifyCodeRequestSchema,
} from '@meanwhile/contracts';
import { Router } from 'express';
import { findOrCreateUser } from '../account/users';
import { parseRequest } from '../http/parse-request';
import type { Services } from '../services';
import { redeemCode, sendCode } from './email-codes';
import { PROVIDER_NAMES } from './identity/provider';
import { signInWithIdentity } from './identity/sign-in';
import { setPassword, signInWithPassword } from './passwords';
import { bearerToken } from './require-sign-in';
import { endSession, startSession } from './sessions';

export function authRoutes(services: Services): Router {
  const { database, identityProviders } = services;
  const router = Router();

  router.get('/auth/providers', (_request, response) => {
    const { google, apple } = identityProviders;
    response.json({ google: Boolean(google), apple: Boolean(apple) } satisfies ProvidersReply);
  });

  for (const provider of PROVIDER_NAMES) {
    router.post(`/auth/${provider}`, async ({ body, ip }, response) => {
      const attempt = { ...parseRequest(identitySignInRequestSchema, body), provider, ip };
      response.json(await signInWithIdentity(services, attempt));
    });
  }

  router.post('/auth/email/code', async ({ body, ip }, response) => {
    const { email } = parseRequest(sendCodeRequestSchema, body);
    await sendCode(services, { email, ip });
    response.sendStatus(204);
  });

  router.post('/auth/email/verify', async ({ body, ip }, response) => {
    const { email, code } = parseRequest(verifyCodeRequestSchema, body);
    await redeemCode(services, { email, ip }, code);
    const user = await findOrCreateUser(database, { email, provider: 'email' });
    response.json(await startSession(database, user));
  });

  router.post('/auth/password', async ({ body, ip }, response) => {
    const { email, password } = parseRequest(passwordSignInRequestSchema, body);
    response.json(await signInWithPassword(services, { email, ip }, password));
  });

  router.post('/auth/password/set', async ({ body, ip }, response) => {
    const { email, code, password } = parseRequest(setPasswordRequestSchema, body);
    await redeemCode(services, { email, ip }, code);
    response.json(await setPassword(database, email, password));
  });

  router.post('/auth/sign-out', async ({ headers }, response) => {
    const token = bearerToken(headers);
    if (token) await endSession(database, token);
    response.sendStatus(204);
  });

  return router;
}
