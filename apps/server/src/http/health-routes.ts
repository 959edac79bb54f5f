import { Router } from 'express';
import type { Services } from '../services';
import { Refusal } from './refusal';

export function healthRoutes({ database }: Services): Router {
  return Router().get('/health', async (_request, response) => {
    await database.query('select 1').catch(() => {
      throw new Refusal('unavailable', "The database doesn't answer.");
    });
    response.json({ status: 'ok' });
  });
}
