import { ERROR_STATUS, type ErrorReply } from '@meanwhile/contracts';
import type { ErrorRequestHandler } from 'express';
import type { Logger } from 'pino';
import { z } from 'zod';
import { Refusal } from './refusal';

// What Express and its body parser throw at a request that they can't read.
const unreadableRequest = z.object({
  status: z.int().min(400).max(499),
  limit: z.number().optional(),
});

export function replyToErrors(log: Logger): ErrorRequestHandler {
  return (error: unknown, _request, response, _next) => {
    const reply = replyFor(error);
    if (reply.code === 'internal') log.error({ err: error }, 'A request failed');
    if (reply.retryAt) response.set('Retry-After', new Date(reply.retryAt).toUTCString());
    response.status(ERROR_STATUS[reply.code]).json(reply);
  };
}

function replyFor(error: unknown): ErrorReply {
  if (error instanceof Refusal) return error.reply;
  const { data: unreadable } = unreadableRequest.safeParse(error);
  if (!unreadable) return { code: 'internal', message: 'Something went wrong on the server.' };
  if (unreadable.status === 413) {
    return { code: 'tooLarge', message: `A request may hold at most ${unreadable.limit} bytes.` };
  }
  return { code: 'badRequest', message: 'Send a well-formed path, and a body of UTF-8 JSON.' };
}
