import { z } from 'zod';
import { Refusal } from './refusal';

const MAX_ISSUES = 10;

const idSchema = z.guid().toLowerCase();

/** Checks a body or a query against its contract. */
export function parseRequest<Parsed>(schema: z.ZodType<Parsed>, input: unknown): Parsed {
  const parsed = schema.safeParse(input);
  if (parsed.success) return parsed.data;
  throw new Refusal('badRequest', describeIssues(parsed.error));
}

/** Checks a UUID in a path. A malformed one names nothing, so it is not found. */
export function parseId(input: unknown): string {
  const parsed = idSchema.safeParse(input);
  if (!parsed.success) throw new Refusal('notFound', 'Nothing has this id.');
  return parsed.data;
}

export function describeIssues({ issues }: z.ZodError): string {
  return z.prettifyError({ issues: issues.slice(0, MAX_ISSUES) });
}
