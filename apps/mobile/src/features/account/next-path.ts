import { z } from 'zod';

const nextPathSchema = z
  .string()
  .regex(/^(\/[\w-]+)+$/)
  .refine((path) => path !== '/sign-in')
  .catch('/');

/** Where to go after signing in. Any link can name it, so only a screen of the app counts. */
export function readNextPath(next: unknown): string {
  return nextPathSchema.parse(next);
}
