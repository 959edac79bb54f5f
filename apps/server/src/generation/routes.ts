import { generateRequestSchema } from '@meanwhile/contracts';
import { Router } from 'express';
import { requireSignIn } from '../auth/require-sign-in';
import { parseRequest } from '../http/parse-request';
import { limitWrites } from '../http/request-limits';
import type { Services } from '../services';
import { withinDailyLimit } from './ai-requests';
import { generateSchedule } from './generate-schedule';

export function generationRoutes(services: Services): Router {
  const { database, generator } = services;
  const guards = [requireSignIn(database), limitWrites(services)];
  return Router().post('/ai/generate', ...guards, async (request, response) => {
    const body = parseRequest(generateRequestSchema, request.body);
    const reply = await withinDailyLimit(
      database,
      { userId: response.locals.userId, prompt: body.prompt },
      () => generateSchedule(generator, body)
    );
    response.json(reply);
  });
}
