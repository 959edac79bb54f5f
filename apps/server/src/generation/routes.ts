import { generateRequestSchema } from '@meanwhile/contracts';
import { Router } from 'express';
import { requireSignIn } from '../auth/require-sign-in';
import { parseRequest } from '../http/parse-request';
import type { Services } from '../services';
import { withinDailyLimit } from './ai-requests';
import { generateSchedule } from './generate-schedule';

export function generationRoutes({ database, generator }: Services): Router {
  return Router().post('/ai/generate', requireSignIn(database), async (request, response) => {
    const body = parseRequest(generateRequestSchema, request.body);
    const reply = await withinDailyLimit(
      database,
      { userId: response.locals.userId, prompt: body.prompt },
      () => generateSchedule(generator, body)
    );
    response.json(reply);
  });
}
