import { MINUTE_SEC } from '@meanwhile/core';
import { LENGTH } from '../marks/marks';
import { type Remarks, type Request, setsUp, type Task, totalSec } from '../request';
import { EXERCISE, WARM_UP, WIND_DOWN } from '../words/vocabulary';
import { inWords } from '../words/words';

const USUAL_SETS = 3;

/** Spends the time that the user has on their own steps: in rounds, or on those given no length. */
export function fillTime({ tasks, repeats, category, times, wantedSec }: Request): void {
  if (times.some(({ task }) => task)) return;
  if (!wantedSec || repeats.length > 0 || tasks.some(({ entry }) => entry)) return;
  const goesInRounds = category === 'workout' || tasks[0]?.name === 'Work';
  const open = tasks.filter(goesInRounds ? isMainSet : isGuessed);
  const setUp = tasks.filter((task) => category === 'event' && setsUp(task) && !isGuessed(task));
  const spareSec = wantedSec - totalSec(tasks) + totalSec([...open, ...setUp]);

  const isCircuit = open.some((task) => !isGuessed(task) || EXERCISE.test(task.name));
  if (goesInRounds && isCircuit) {
    const rounds = Math.floor(spareSec / Math.max(totalSec(open), 1));
    if (open.length > 0 && rounds > 1) {
      repeats.push({
        tasks: open,
        times: rounds,
        unit: 'round',
        copies: false,
        dropLastRest: false,
      });
    }
    return;
  }
  const minutesEach = Math.floor(spareSec / open.length / MINUTE_SEC);
  for (const { length } of open) {
    if (length && minutesEach > 0) length.durationSec = minutesEach * MINUTE_SEC;
  }
}

/** Exercises that are listed with no figure at all are done in the usual sets. */
export function assumeSets(
  { tasks, repeats, category, wantedSec }: Request,
  remarks: Remarks
): void {
  const hasFigures = tasks.some((task) => !isGuessed(task) || /\d/.test(task.name));
  if (category !== 'workout' || wantedSec || repeats.length > 0 || hasFigures) return;
  if (!tasks.some(({ name }) => EXERCISE.test(name))) return;
  for (const task of tasks.filter(isMainSet)) {
    repeats.push({
      tasks: [task],
      times: USUAL_SETS,
      unit: 'set',
      copies: false,
      dropLastRest: false,
    });
  }
  remarks.assumptions.push(`Took each exercise as ${USUAL_SETS} sets.`);
}

export function ownUpToGuesses(tasks: Task[], remarks: Remarks): void {
  const names = new Set(tasks.filter(isGuessed).map(({ name }) => `"${name}"`));
  if (names.size > 0) remarks.assumptions.push(`Guessed the length of ${inWords([...names])}.`);
}

function isGuessed({ length, clause }: Task): boolean {
  return (
    length?.variable === true && !LENGTH.test(clause.text) && !/<(?:un)?til/i.test(clause.text)
  );
}

function isMainSet({ name }: Task): boolean {
  return !WARM_UP.test(name) && !WIND_DOWN.test(name);
}
