import {
  saveScheduleRequestSchema,
  scheduleBatchRequestSchema,
  type ScheduleListReply,
} from '@meanwhile/contracts';
import { parseSchedule, type Schedule } from '@meanwhile/core';
import { Router } from 'express';
import { requireSignIn } from '../auth/require-sign-in';
import { parseRequest } from '../http/parse-request';
import { Refusal } from '../http/refusal';
import { limitWrites } from '../http/request-limits';
import type { Services } from '../services';
import { accessOf } from './access';
import { deleteSchedule } from './delete';
import { listSchedules, readBatch, readSchedule } from './read';
import { saveSchedule } from './save';

const MAX_PROBLEMS = 50;

export function scheduleRoutes(services: Services): Router {
  const { database } = services;
  const router = Router();
  const signedIn = requireSignIn(database);
  const limited = limitWrites(services);

  // Express adds an ETag, and answers a poll that finds nothing new with an empty 304.
  router.get('/schedules', signedIn, async (_request, response) => {
    const schedules = await listSchedules(database, response.locals.userId);
    response.json({ schedules } satisfies ScheduleListReply);
  });

  router.post('/schedules/batch', signedIn, async (request, response) => {
    const { ids } = parseRequest(scheduleBatchRequestSchema, request.body);
    response.json(await readBatch(database, response.locals.userId, ids));
  });

  router.get('/schedules/:id', signedIn, async (request, response) => {
    response.json(await readSchedule(database, accessOf(request, response)));
  });

  router.put('/schedules', signedIn, limited, async (request, response) => {
    const save = parseRequest(saveScheduleRequestSchema, request.body);
    const schedule = requireValid(save.schedule);
    response.json(await saveSchedule(database, response.locals.userId, { ...save, schedule }));
  });

  router.delete('/schedules/:id', signedIn, limited, async (request, response) => {
    await deleteSchedule(database, accessOf(request, response));
    response.sendStatus(204);
  });

  return router;
}

function requireValid(input: unknown): Schedule {
  const parsed = parseSchedule(input);
  if (parsed.ok) return parsed.schedule;
  const problems = parsed.problems.slice(0, MAX_PROBLEMS);
  throw new Refusal('invalidSchedule', 'The schedule has problems.', { problems });
}
