import { THEN } from '../clauses/clause';
import type { Task } from '../request';
import { LEFT_TO_WORK, SEPARATE_CHORE } from '../words/housework';
import { anyOf, pattern } from '../words/pattern';
import { countShared, stemsOf } from '../words/words';
import type { Wording } from './wording';

const ENDS_A_SOAK = pattern`^${anyOf('scrub rinse drain dry wring cook')}|${anyOf('it them')}`;
const IS_A_JOB = pattern`${SEPARATE_CHORE}|^\w+ (?:the |my |\w+s$)`;
const IS_LEFT_ALONE = pattern`^${anyOf('chill soak defrost thaw')} (?!it|them|in )\w`;

/** "Soak the racks, wipe the fridge, scrub the racks": the fridge is done during the soak. */
export function fillsASoak(task: Task, wording: Wording): boolean {
  const place = wording.tasks.indexOf(task);
  const soak = wording.tasks[place - 1];
  if (!soak?.length || !LEFT_TO_WORK.test(soak.name) || THEN.test(wording.leadOf(task)))
    return false;
  const resumesAt = wording.tasks.slice(place).findIndex((other) => areAkin(other, soak));
  if (resumesAt >= 0) return resumesAt > 0;
  return IS_A_JOB.test(task.name) && !ENDS_A_SOAK.test(task.name);
}

/** "Tidy, shower, chill the wine": nobody would leave the wine until last. */
export function seesToItself(task: Task, tasks: Task[]): boolean {
  if (task !== tasks.at(-1) || !IS_LEFT_ALONE.test(task.name)) return false;
  return !tasks.slice(0, -1).some((other) => areAkin(other, task));
}

function areAkin(a: Task, b: Task): boolean {
  return countShared(stemsOf(a.name), stemsOf(b.name)) > 0;
}
