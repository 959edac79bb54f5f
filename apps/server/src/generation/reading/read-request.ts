import type { EntryFinder } from '../choosing/entry-finder';
import { withChoresApart } from '../choosing/named-chores';
import type { Choosing } from '../choosing/named-entries';
import { chooseDishes, type OpenChoice, takeOpenChoices } from '../choosing/open-choices';
import { takeWishes } from '../choosing/wishes';
import { withImpliedLengths } from '../clauses/implied-lengths';
import { splitClauses } from '../clauses/split-clauses';
import { withWarmUpFirst } from '../clauses/warm-up';
import { markFigures } from '../marks/mark-figures';
import { CLOCK } from '../marks/marks';
import { opensWithBullet, tidy } from '../marks/tidy';
import { listsDishes } from '../ordering/dishes';
import { placeIntervals } from '../ordering/intervals';
import { linkTasks } from '../ordering/link-tasks';
import { innerFirst } from '../ordering/nesting';
import { readRepeats } from '../ordering/repeats';
import { placeRestsBetween } from '../ordering/rests-between';
import { Wording } from '../ordering/wording';
import { endsWithAnother, entryTask, type Remarks, type Request, type Task } from '../request';
import { MEAL } from '../words/vocabulary';
import { inSentence, inWords } from '../words/words';
import { takeEquipment } from './equipment';
import { assumeSets, fillTime, ownUpToGuesses } from './fill-time';
import { settleClocks } from './half-of-day';
import { readHeadings } from './headings';
import { readSubject } from './subject';
import { tailorEntries } from './tailor-entries';
import { TaskReader } from './tasks';
import { readTimes, secondsBetween } from './times';
import { takeTiming } from './timing';
import { mainTrackFor, titleFor } from './title';
import { ownUpToUnplaced } from './unplaced';
import { handsForChores, takeWorkers } from './workers';

/** Reads a prompt. What it assumes or can't place on the way goes into `remarks`. */
export function readRequest(prompt: string, finder: EntryFinder, remarks: Remarks): Request {
  const text = tidy(prompt);
  const subject = readSubject(text, finder);
  const { category } = subject;

  // What is said of the whole is taken out first, which leaves a list of things to do.
  const { hands, rest: unstaffed } = takeWorkers(text, category);
  const { machines, rest: unequipped } = takeEquipment(unstaffed);
  const equipment = [...machines, ...hands];
  const marked = settleClocks(markFigures(unequipped, category), subject, remarks);
  const { together, wantedSec, staggerSec, rest: untimed } = takeTiming(marked, finder);
  const { wishes, rest: unwished } = takeWishes(untimed);
  const { choices, rest: list } = takeOpenChoices(unwished, category);
  const choosing = { finder, wishes, category };

  const written = withImpliedLengths(splitClauses(list));
  const headed = readHeadings(written, choosing, !opensWithBullet(prompt));
  const clauses =
    category === 'workout'
      ? withWarmUpFirst(headed.clauses)
      : withChoresApart(headed.clauses, finder);
  const named = new TaskReader(clauses, choosing, remarks).read();
  const listed = [...named, ...chosenTasks(text, named, choices, choosing, remarks)];

  const repeats = readRepeats(new Wording(clauses, listed), category);
  const tasks = placeIntervals(placeRestsBetween(listed, repeats), repeats);
  const wording = new Wording(clauses, tasks);
  const hasRoomToShare = equipment.some(({ units, holds = 1 }) => units * holds > 1);
  linkTasks(wording, {
    category,
    together,
    repeats,
    isMeal: MEAL.test(text) || CLOCK.test(marked),
    isShared:
      repeats.length === 0 && (category === 'cooking' ? equipment.length > 0 : hasRoomToShare),
  });

  const times = readTimes(written, tasks, category);
  const isTimetable = times.filter(({ task }) => task).length > 1;
  const request: Request = {
    title: headed.title ?? titleFor(tasks, category),
    mainTrack: mainTrackFor(headed.title, tasks, category),
    category,
    together:
      together ||
      tasks.some(endsWithAnother) ||
      (category === 'cooking' && !isTimetable && listsDishes(wording)),
    tasks,
    repeats: innerFirst(repeats),
    staggerSec,
    equipment: hands.length > 0 ? equipment : [...machines, ...handsForChores(tasks)],
    times,
    wantedSec: wantedSec ?? headed.wantedSec ?? secondsBetween(times),
  };
  tailorEntries(request, wording, wishes, remarks);
  fillTime(request);
  assumeSets(request, remarks);
  ownUpToGuesses(tasks, remarks);
  ownUpToUnplaced(request, remarks);
  return request;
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
  const named = tasks.flatMap(({ entry }) => entry ?? []);
  const asksUsToChoose = choices.length + choosing.wishes.diets.length > 0;
  // "Moussaka for dinner" asks for a dish that we lack, and not for any dinner at all.
  if (named.length === 0 && remarks.unrecognised.length > 0 && !asksUsToChoose) return [];
  const dishes = chooseDishes(text, named, choices, choosing);
  if (dishes.length > 0)
    remarks.assumptions.push(`Chose ${inWords(dishes.map(({ title }) => inSentence(title)))}.`);
  return dishes.map((dish) => entryTask(dish, { lead: 'and', text: '' }));
}
