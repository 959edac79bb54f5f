import { EVERYTHING, namedTasks } from '../ordering/named-tasks';
import type { Remarks, Request, Task } from '../request';
import { anyOf, pattern } from '../words/pattern';
import { ARRIVAL, DEADLINE, MEAL } from '../words/vocabulary';
import { stemsOf } from '../words/words';

/** What the whole schedule leads up to, so that every step comes before it. */
const THE_END = pattern`${ARRIVAL}|${DEADLINE}|${MEAL}|${anyOf('eat(?:ing)? serv(?:e|ing)')}`;

/** The stems of "it's waiting", "it runs" and "that ends". */
const GOES_ON = anyOf('s re wait run end finish');

/** Names each step that is timed against something which matches no other step. */
export function ownUpToUnplaced({ tasks }: Request, { assumptions }: Remarks): void {
  for (const task of tasks) {
    const words = unplacedWords(task, tasks);
    if (words) {
      assumptions.push(
        `Couldn't tell which step "${words}" means. Check when "${task.name}" starts.`
      );
    }
  }
}

function unplacedWords(task: Task, tasks: Task[]): string | undefined {
  if (!task.clause.relation) return undefined;
  const { kind, keyword, words, opensSentence } = task.clause.relation;
  // "While it cooks" and "after both" name no step, and point to those just listed.
  const pointsBack = stemsOf(words).every((stem) => GOES_ON.test(stem)) || EVERYTHING.test(words);
  // "After school: …" and "before we eat" are outside the schedule.
  const isOutside =
    (opensSentence && task === tasks[0]) || (kind === 'before' && THE_END.test(words));
  if (pointsBack || isOutside) return undefined;
  return namedTasks(words, task, tasks).length > 0
    ? undefined
    : `${keyword.toLowerCase()} ${words}`;
}
