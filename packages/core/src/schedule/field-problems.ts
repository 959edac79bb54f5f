import { z } from 'zod';
import type { NamedItem, Problem } from './problem';

type Issue = z.core.$ZodIssue;

// Reads whatever names a broken schedule still has, so that a problem can say where it is.
const names = z
  .array(
    z.object({ id: z.string().catch(''), name: z.string().catch('') }).catch({ id: '', name: '' })
  )
  .catch([]);
const namedLists = z
  .object({ tracks: names, resources: names, steps: names })
  .catch({ tracks: [], resources: [], steps: [] });

/** Turns the schema's issues into problems. */
export function fieldProblems(input: unknown, issues: Issue[]): Problem[] {
  const lists: Record<string, NamedItem[]> = namedLists.parse(input);
  return issues.map((issue) => {
    const [list, index] = issue.path;
    const item = lists[String(list)]?.[Number(index)];
    const field = issue.path.filter((key) => typeof key === 'string').at(-1) ?? '';
    return { ...causeOf(issue), field, items: item ? [item] : [] };
  });
}

function causeOf(issue: Issue): Pick<Problem, 'code' | 'limit'> {
  if (issue.code === 'too_small') {
    return { code: issue.origin === 'string' ? 'empty' : 'tooSmall', limit: Number(issue.minimum) };
  }
  if (issue.code === 'too_big') {
    const limit = Number(issue.maximum);
    if (issue.origin === 'string') return { code: 'tooLong', limit };
    if (issue.origin === 'array') return { code: 'tooMany', limit };
    return { code: 'tooLarge', limit };
  }
  return { code: 'malformed' };
}
