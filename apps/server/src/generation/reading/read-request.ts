import { type Category, MINUTE_SEC } from '@meanwhile/core';
import { SECTION_TRAITS } from '../../catalog/sections';
import type { EntryFinder } from '../choosing/entry-finder';
import type { Choosing } from '../choosing/named-entries';
import { chooseDishes, type OpenChoice, takeOpenChoices } from '../choosing/open-choices';
import { takeWishes } from '../choosing/wishes';
import { withImpliedLengths } from '../clauses/implied-lengths';
import { splitClauses } from '../clauses/split-clauses';
import { markFigures } from '../marks/mark-figures';
import { CLOCK } from '../marks/marks';
import { tidy } from '../marks/tidy';
import { entryTask, type Remarks, type Request, type StatedTime, type Task } from '../request';
import { minutesUntil } from '../time-of-day';
import { guessCategory } from '../words/category';
import { MEAL } from '../words/vocabulary';
import { inWords } from '../words/words';
import { takeEquipment } from './equipment';
import { readHeadings } from './headings';
import { linkTasks } from './link-tasks';
import { readRepeats } from './repeats';
import { isInside, placeRestsBetween } from './rests-between';
import { tailorEntries } from './tailor-entries';
import { TaskReader } from './tasks';
import { readTimes, settleClocks } from './times';
import { takeTiming } from './timing';
import { inSentence, titleFor } from './title';
import { Wording } from './wording';

/** Reads a prompt. What it assumes or can't place on the way goes into `remarks`. */
export function readRequest(prompt: string, finder: EntryFinder, remarks: Remarks): Request {
  const text = tidy(prompt);
  const category = categoryOf(text, finder);

  // What is said of the whole is taken out first, which leaves a list of things to do.
  const { equipment, rest: unequipped } = takeEquipment(text, category);
  const marked = settleClocks(markFigures(unequipped, category), category, remarks);
  const { together, wantedSec, rest: untimed } = takeTiming(marked, finder);
  const { wishes, rest: unwished } = takeWishes(untimed);
  const { choices, rest } = takeOpenChoices(unwished, category);
  const choosing = { finder, wishes, category };

  const written = withImpliedLengths(splitClauses(rest));
  const { title, clauses, wantedSec: titledSec } = readHeadings(written, choosing);
  const named = new TaskReader(clauses, choosing, remarks).read();
  const listed = [...named, ...chosenTasks(text, named, choices, choosing, remarks)];
  const repeats = readRepeats(new Wording(clauses, listed), category);
  const tasks = placeRestsBetween(listed, repeats);

  const wording = new Wording(clauses, tasks);
  const isMeal = MEAL.test(text) || CLOCK.test(marked);
  const isShared =
    repeats.length === 0 &&
    equipment.some(({ units, holds = 1 }) => units * holds > 1 || category === 'cooking');
  linkTasks(wording, { category, together, isMeal, isShared });

  const times = readTimes(written, tasks, category);
  const depthOf = (repeat: (typeof repeats)[number]): number =>
    repeats.filter((other) => isInside(repeat, other, repeats)).length;
  const request: Request = {
    title: title ?? titleFor(tasks, category),
    category,
    together: together || (category === 'cooking' && listsDishes(tasks, text)),
    tasks,
    repeats: repeats.toSorted((a, b) => depthOf(b) - depthOf(a)),
    equipment,
    times,
    wantedSec: wantedSec ?? titledSec ?? secondsBetween(times),
  };
  tailorEntries(request, wording, wishes, remarks);
  return request;
}

function categoryOf(text: string, finder: EntryFinder): Category {
  const entries = text
    .split(/[,.:;\n]/)
    .flatMap((part) => finder.phrasesIn(part))
    .flatMap(({ entry, choices }) => (entry && !choices ? entry : []));
  const [first] = entries;
  // A party with pizza is a party, but a dinner party with pizza is a meal.
  if (
    first?.section === 'events' &&
    first.kind === 'party' &&
    !MEAL.test(first.title) &&
    !/\b(?:bake|make|cook)/i.test(text)
  )
    return 'event';
  return guessCategory(
    text,
    entries.map(({ section }) => SECTION_TRAITS[section].category)
  );
}

function chosenTasks(
  text: string,
  tasks: Task[],
  choices: OpenChoice[],
  choosing: Choosing,
  remarks: Remarks
): Task[] {
  const hasOwnSteps = tasks.some(({ length }) => length);
  if (choosing.category !== 'cooking' || (hasOwnSteps && choices.length === 0)) return [];
  const dishes = chooseDishes(
    text,
    tasks.flatMap(({ entry }) => entry ?? []),
    choices,
    choosing
  );
  if (dishes.length > 0)
    remarks.assumptions.push(`Chose ${inWords(dishes.map(({ title }) => inSentence(title)))}.`);
  return dishes.map((dish) => entryTask(dish, { lead: 'and', text: '' }));
}

/** Dishes that are merely listed finish together. Where the user says "meanwhile", that holds. */
function listsDishes(tasks: Task[], text: string): boolean {
  const strands = new Set(tasks.map(({ track }) => track)).size;
  return (
    tasks.some(({ entry }) => entry) || (strands > 1 && !/while|same time|meantime/i.test(text))
  );
}

function secondsBetween(times: StatedTime[]): number | undefined {
  const start = times.find(({ kind }) => kind === 'start');
  const finish = times.findLast(({ kind }) => kind === 'finish');
  return start && finish && minutesUntil(start.minutes, finish.minutes) * MINUTE_SEC;
}
