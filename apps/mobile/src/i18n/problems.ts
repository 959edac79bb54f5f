import { DAY_SEC, type Problem } from '@meanwhile/core';
import { t } from '.';
import { formatList } from './list';
import { nameOf, quoted } from './names';

/** For beside the field at fault: "Name can't be empty". */
export function describeProblem({ code, field: key, items, limit = 0 }: Problem): string {
  // A field that no screen shows is called what a schedule file calls it.
  const field = t(`problem.field.${key || 'schedule'}`, { defaultValue: quoted(key) });
  if (code === 'tooLarge' && key.endsWith('Sec')) {
    return t('problem.code.tooLengthy', { field, days: limit / DAY_SEC });
  }
  const names = items.map(nameOf).map(quoted);
  return t(`problem.code.${code}`, {
    field,
    limit,
    megabytes: limit / 1_000_000,
    count: items.length,
    names: formatList(names),
    resource: names[1],
  });
}

/** For away from the field, so it names the step, track or resource too. */
export function locateProblem(problem: Problem): string {
  const [item] = problem.items;
  if (!item || problem.code === 'cycle') return describeProblem(problem);
  return t('problem.within', { name: quoted(nameOf(item)), problem: describeProblem(problem) });
}
