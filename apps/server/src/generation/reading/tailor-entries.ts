import { DAY_SEC, formatLength, LIMITS } from '@meanwhile/core';
import type { Entry } from '../../catalog/entry';
import { SECTION_TRAITS } from '../../catalog/sections';
import { stepsNamed, withoutSteps, withRounds } from '../choosing/adjust-entry';
import { fitEntry } from '../choosing/fit-entry';
import { atWeight } from '../choosing/roast-weight';
import { clashes } from '../choosing/suits';
import type { Wishes } from '../choosing/wishes';
import { type Count, readCountMark } from '../marks/counts';
import { secondsIn } from '../marks/lengths';
import { COUNT } from '../marks/marks';
import type { Wording } from '../ordering/wording';
import type { Remarks, Request, Task } from '../request';
import { inSentence } from '../words/words';

type Asked = { wishes: Wishes; count?: Count; remarks: Remarks };

const ROOMS = /\b\d (?:bath|bed)rooms\b/i;

/** Adapts the catalogue's entries to what the prompt asks, and owns up where they can't be. */
export function tailorEntries(
  request: Request,
  wording: Wording,
  wishes: Wishes,
  remarks: Remarks
): void {
  for (const task of request.tasks) {
    if (!task.entry) continue;
    const count = countOf(task, wording);
    const asked = { wishes, count, remarks };
    const { category, runsByTheClock } = SECTION_TRAITS[task.entry.section];
    // Samples go through a protocol together, unless they are staggered.
    const isCopied = !runsByTheClock && (category !== 'lab' || request.staggerSec !== undefined);
    if (isCopied && count && count.times > 1) {
      request.repeats.push({ ...count, tasks: [task], copies: true, dropLastRest: false });
    }

    if (category === 'cooking') {
      task.entry = tailorDish(task.entry, task, asked);
    } else if (category === 'lab') {
      remarks.assumptions.push(protocolCaution(task.entry, isCopied ? undefined : count));
      remarks.unrecognised.push(...wishes.excluded.map((thing) => `without ${thing}`));
    } else {
      task.entry = tailorProgramme(task.entry, task, request, asked);
    }
  }
}

/** The count in the task's own clause, or in a clause of its own: "HIIT, 6 rounds". */
function countOf(task: Task, { clauses, tasks }: Wording): Count | undefined {
  const place = clauses.indexOf(task.clause);
  const nearby = tasks.length === 1 ? clauses : clauses.slice(place + 1, place + 2);
  const loose = tasks.every(({ entry }) => entry)
    ? nearby.filter((clause) => !tasks.some((other) => other.clause === clause))
    : [];
  const isFirstNamed = tasks.find(({ clause }) => clause === task.clause) === task;
  const [countMark] = [task.clause, ...loose].flatMap(
    ({ text }) => COUNT.exec(text) ?? ROOMS.exec(text) ?? []
  );
  return countMark && isFirstNamed ? readCountMark(countMark) : undefined;
}

/** Workouts, events and chores may lose steps and change length, as cooking and lab work never do. */
function tailorProgramme(
  entry: Entry,
  task: Task,
  { tasks, equipment, wantedSec: wholeSec }: Request,
  { wishes, count, remarks }: Asked
): Entry {
  const exercises = tasks.filter((other) => !other.entry?.role);
  const unwanted = [
    ...wishes.excluded,
    ...(task === exercises[0] ? [] : ['warm-up']),
    ...(task === exercises.at(-1) ? [] : ['cool']),
  ];
  const trimmed = withoutSteps(
    entry,
    unwanted.flatMap((words) => stepsNamed(entry, words))
  );
  // One past the limit is enough to be refused, and costs nothing to write out.
  if (count) return withRounds(trimmed, Math.max(1, Math.min(count.times, LIMITS.steps + 1)));
  const hasHelp = equipment.some(({ units }) => units > 1);
  const wantedSec = secondsIn(task.clause.text) || (tasks.length === 1 ? wholeSec : undefined);
  if (!wantedSec || wantedSec >= DAY_SEC || hasHelp) return trimmed;
  const fitted = fitEntry(trimmed, wantedSec);
  if (fitted !== trimmed) {
    remarks.assumptions.push(`Fitted the usual outline to ${formatLength(wantedSec)}.`);
  }
  return fitted;
}

function tailorDish(dish: Entry, { clause }: Task, { wishes, remarks }: Asked): Entry {
  const [ownWords = ''] = clause.text.split(/ (?:with|and) /);
  const weighed = atWeight(dish, ownWords);
  if (weighed) {
    remarks.assumptions.push('Estimated the oven time from the weight. Check with a thermometer.');
  }
  remarks.assumptions.push(...dishCautions(weighed ?? dish, wishes));
  return weighed ?? dish;
}

function dishCautions(dish: Entry, wishes: Wishes): string[] {
  const { diners = 0 } = wishes;
  const servings = Number(/^(\d+) servings/.exec(dish.makes ?? '')?.[1] ?? diners);
  const cautions = clashes(dish, wishes).map(
    (clash) => `The recipe for ${inSentence(dish.title)} ${clash}.`
  );
  if (servings >= diners) return cautions;
  return [
    ...cautions,
    `Quantities aren't scaled to ${diners}: the notes say what each recipe makes.`,
  ];
}

function protocolCaution({ title, makes }: Entry, count?: Count): string {
  const basis = `${title} follows the catalogue's protocol${makes ? ` (${makes})` : ''}.`;
  const samples = count ? ` All ${count.times} go through each step together.` : '';
  return `${basis}${samples} Check it against your own.`;
}
