import type { Problem } from '@meanwhile/core';
import { z } from 'zod';
import { storedScheduleSchema } from './schedules';

/** Every reason for which the server refuses a request, with its HTTP status. */
export const ERROR_STATUS = {
  badRequest: 400,
  wrongCode: 400,
  wrongPassword: 400,
  badIdentityToken: 400,
  // The only 401, so that a mistyped code or password never signs anyone out.
  signInNeeded: 401,
  forbidden: 403,
  emailCodeNeeded: 403,
  notFound: 404,
  staleVersion: 409,
  linkInactive: 410,
  tooLarge: 413,
  invalidSchedule: 422,
  invalidRun: 422,
  notUnderstood: 422,
  tooManyTries: 429,
  dailyLimit: 429,
  internal: 500,
  unavailable: 503,
} as const;

export type ErrorCode = keyof typeof ERROR_STATUS;

/** The body of every reply that isn't a success. */
export const errorReplySchema = z.object({
  code: z.custom<ErrorCode>((code) => typeof code === 'string' && code in ERROR_STATUS),
  /** For developers. The app puts `code` in its own words. */
  message: z.string(),
  /** With `staleVersion`: the server's copy. */
  current: storedScheduleSchema.optional(),
  /** With `invalidSchedule`. */
  problems: z.array(z.custom<Problem>()).optional(),
  /** With `emailCodeNeeded`: the address to send a code to. */
  email: z.string().optional(),
  /** With `tooManyTries` and `dailyLimit`: when the limit resets. */
  retryAt: z.number().optional(),
});

export type ErrorReply = z.infer<typeof errorReplySchema>;
