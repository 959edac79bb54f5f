import type { Repeat, Task } from '../request';
import { anyOf, pattern } from '../words/pattern';
import { REST } from '../words/vocabulary';

const ORDINALS = ['first', 'second', 'third', 'fourth', 'fifth', 'sixth'];
const WHICH_ROUND = pattern`^(?:the |\w+ )?(?:(\d)(?:st|nd|rd|th)?\b|(${anyOf(...ORDINALS)}))`;
const MIDWAY = pattern` ?${anyOf('half-way(?:-through)? in-the-middle midway')}`;
const PAUSE = pattern`${REST}|${anyOf('intermission interval lunch')}`;

/** "A break halfway", "a break after the third": one that is taken once, among the rounds. */
export function isInterval({ name, clause: { relation } }: Task): boolean {
  const followsRound = relation?.kind === 'after' && WHICH_ROUND.test(relation.words);
  return PAUSE.test(name) && (followsRound || MIDWAY.test(name));
}

/** Puts each interval at the end of the rounds listed before it, noting which round keeps it. */
export function placeIntervals(tasks: Task[], repeats: Repeat[]): Task[] {
  const placed = [...tasks];
  for (const task of tasks.filter(isInterval)) {
    const earlier = tasks.slice(0, tasks.indexOf(task));
    if (repeats.length === 0 && MIDWAY.test(task.name)) repeats.push(...inHalves(earlier.at(-1)));
    const rounds = repeats.findLast(({ tasks: own }) =>
      own.every((step) => earlier.includes(step))
    );
    // A rest between rounds stays last, since the last round drops its last step.
    const last = rounds?.tasks.at(rounds.dropLastRest ? -2 : -1);
    if (!rounds || !last || rounds.copies || rounds.interval) continue;

    const interval = {
      ...task,
      name: task.name.replace(MIDWAY, ''),
      clause: last.clause,
    };
    placed.splice(placed.indexOf(task), 1);
    for (const list of [placed, rounds.tasks]) list.splice(list.indexOf(last) + 1, 0, interval);
    rounds.interval = {
      task: interval,
      afterRound: roundNamed(task) ?? Math.ceil(rounds.times / 2),
    };
  }
  return placed;
}

/** A single step with a break halfway is two rounds, of half its length each. */
function inHalves(task?: Task): Repeat[] {
  if (!task?.length || task.length.variable) return [];
  task.length.durationSec = Math.round(task.length.durationSec / 2);
  return [{ tasks: [task], times: 2, unit: 'x', copies: false, dropLastRest: false }];
}

function roundNamed({ clause }: Task): number | undefined {
  const [, figure, word] = WHICH_ROUND.exec(clause.relation?.words ?? '') ?? [];
  if (word) return ORDINALS.indexOf(word.toLowerCase()) + 1;
  return figure ? Number(figure) : undefined;
}
