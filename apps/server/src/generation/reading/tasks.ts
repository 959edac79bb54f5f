import type { Entry } from '../../catalog/entry';
import { SECTION_TRAITS } from '../../catalog/sections';
import { withStatedLength } from '../choosing/adjust-entry';
import { choreNamed } from '../choosing/named-chores';
import { addsTo, type Choosing, nameEntries } from '../choosing/named-entries';
import { type Clause, movesOn } from '../clauses/clause';
import { listsExercises } from '../clauses/lists';
import { asQuoted, stepName } from '../clauses/step-name';
import { lengthIn } from '../marks/lengths';
import { CLOCK, COUNT, LENGTH } from '../marks/marks';
import { entryTask, ownStep, type Remarks, type StepLength, type Task } from '../request';
import { isAction, isActivity } from '../words/actions';
import { dishOf } from '../words/food';
import { anyOf, pattern } from '../words/pattern';
import { ARRIVAL, DEADLINE, EXERCISE, SPORT } from '../words/vocabulary';
import { stemsOf } from '../words/words';
import { untimedSteps } from './untimed-steps';

const TENDING = pattern`${anyOf('check stir baste flip turn rotate shake')}.* ${anyOf('every halfway occasionally')}`;

/** Words that only say more about the step before: "at 200 °C", "stirring often". */
const DETAIL = pattern`^(?:${anyOf(`at in on until covered uncovered
  \\w+ing-(?:once|often|every|halfway|occasionally)`)}|${TENDING}|\d+ ?°?[cf]\b)[^<]*$`;

/** What recurs, and found no step to interrupt, would be wrong if it were done once. */
const RECURS = /(?<!ing) every \d+ ?(?:min|h)\w*$/i;
const STARTING = anyOf('starts? begins? booked');
const ABOUT_THE_TIME = pattern`${DEADLINE}|${ARRIVAL}|${anyOf('(?:wake|get|curtain)-up')}`;

/** Turns clauses into the user's own steps and the catalogue entries that they name. */
export class TaskReader {
  private readonly tasks: Task[] = [];
  private readonly lengthCount: number;

  constructor(
    private readonly clauses: Clause[],
    private readonly choosing: Choosing,
    private readonly remarks: Remarks
  ) {
    this.lengthCount = clauses.filter(({ text }) => LENGTH.test(text)).length;
  }

  read(): Task[] {
    for (const clause of this.clauses) {
      const name = stepName(clause.text);
      const length = lengthIn(clause.text);
      const previous = this.tasks.at(-1);
      const isDetail = DETAIL.test(clause.text) && /^[,(]$/.test(clause.lead);
      const words = asQuoted(name, clause);
      if (previous?.length && isDetail && !length) previous.name += `, ${words}`;
      else if (previous && RECURS.test(name)) this.remarks.unrecognised.push(words);
      else if (length && !this.namesWorkout(name)) this.readTimed(clause, name, length);
      else this.readUntimed(clause, words);
    }
    // One guess and nothing else is no schedule.
    const hasFigures = this.lengthCount > 0 || this.clauses.some(({ text }) => COUNT.test(text));
    return hasFigures || this.entries.length > 0 || this.tasks.length > 1 ? this.tasks : [];
  }

  private get entries(): Entry[] {
    return this.tasks.flatMap(({ entry }) => entry ?? []);
  }

  /** A step of the user's own, unless it retimes one of an entry's: "with a 2 hour primary". */
  private readTimed(clause: Clause, name: string, length: StepLength): void {
    const sinceOwnStep = this.tasks.slice(this.tasks.findLastIndex((task) => task.length) + 1);
    for (const task of movesOn(clause) ? [] : sinceOwnStep.reverse()) {
      if (!task.entry || (task.entry.role && !commentsOnDish(clause))) continue;
      const retimed = withStatedLength(task.entry, name, length);
      if (!retimed) continue;
      task.entry = retimed;
      return;
    }
    const isEffort = this.choosing.category === 'workout' || COUNT.test(clause.text);
    this.tasks.push(ownStep(name || (isEffort ? 'Work' : 'Wait'), length, clause));
  }

  private readUntimed(clause: Clause, words: string): void {
    const { clauses, tasks, choosing, remarks } = this;
    const chore = this.choreIn(words);
    if (chore) tasks.push(entryTask(chore, clause));
    if (chore || (stemsOf(words).length === 0 && !isActivity(words))) return;

    const naming = nameEntries(words, choosing, this.entries);
    const entries = naming.entries.filter((entry) => this.mayMean(entry, words));
    if (entries.length > 0) {
      tasks.push(...entries.map((entry) => entryTask(entry, clause)));
      remarks.assumptions.push(...naming.assumptions);
      remarks.unrecognised.push(...naming.unrecognised);
      return;
    }

    const isPartOfEvent =
      choosing.category === 'event' && tasks[0]?.entry && !addsTo(this.entries, words);
    if (isPartOfEvent) return;

    const steps = untimedSteps(clause, { clauses, earlier: tasks, category: choosing.category });
    const namesOccasion = this.lengthCount > 0 && !/\d/.test(words) && !isAction(words);
    const isListedElsewhere = clauses.some(
      (other) => other !== clause && stepName(other.text) === stepName(words)
    );
    const explainsTime =
      CLOCK.test(clause.text) &&
      (namesOccasion ||
        isListedElsewhere ||
        STARTING.test(clause.text) ||
        ABOUT_THE_TIME.test(words));
    tasks.push(...steps);
    if (steps.length === 0 && !explainsTime && addsTo(this.entries, words))
      remarks.unrecognised.push(words);
  }

  /** "A 15 minute core workout" asks for its exercises, where "a 15 minute run" is one step. */
  private namesWorkout(name: string): boolean {
    const [phrase] = /\bworkout$/i.test(name) ? this.choosing.finder.phrasesIn(name) : [];
    return this.lengthCount === 1 && phrase?.entry?.section === 'workouts';
  }

  private choreIn(words: string): Entry | undefined {
    const { finder, category } = this.choosing;
    const chore = choreNamed(words, finder);
    const fits = category === 'other' || (category === 'cooking' && isActivity(words));
    return chore && fits && !this.entries.includes(chore) ? chore : undefined;
  }

  /** Among the user's own steps, "add the rice" is one more of them, and at a party "cake" is a slot. */
  private mayMean(entry: Entry, words: string): boolean {
    const { finder, category } = this.choosing;
    if (entry.section === 'chores') return false;
    const isOfItsField = SECTION_TRAITS[entry.section].category === category;
    if (category === 'event' || entry.section === 'events') {
      return isOfItsField && this.tasks.length === 0 && this.lengthCount < 2;
    }
    // "Glute bridges" is an exercise, and not the workout called "glutes".
    const isLeg = SPORT.test(words) && this.tasks.some(({ name }) => SPORT.test(name));
    const isExercise = isLeg || EXERCISE.test(words) || listsExercises(this.clauses);
    if (entry.section === 'workouts' && isExercise) return finder.findByName(words) === entry;
    const listsOwnSteps =
      this.lengthCount > 0 || this.clauses.some(({ text }) => EXERCISE.test(text));
    if (!listsOwnSteps && category !== 'other') return true;
    if (!isOfItsField) return /^(?:make|cook|bake) /i.test(words);
    if (this.carriesOnDish(words)) return false;
    const [opening] = finder.phrasesIn(words);
    return (opening?.entry === entry && !opening.choices) || !isAction(words);
  }

  /** "Mash the potatoes", once the user has boiled them, is no second recipe. */
  private carriesOnDish(words: string): boolean {
    const dish = dishOf(words);
    return dish !== undefined && this.tasks.some((own) => own.length && dishOf(own.name) === dish);
  }
}

/** "With a 2 hour marinade", "the chicken needs to marinate for 2 hours". */
function commentsOnDish({ lead, text }: Clause): boolean {
  return /with|but|[:(]/i.test(lead) || /\b(?:needs?|has|have) to |\bshould /i.test(text);
}
