import type { Entry } from '../../catalog/entry';
import { SECTION_TRAITS } from '../../catalog/sections';
import { withStatedLength } from '../choosing/adjust-entry';
import { addsTo, type Choosing, nameEntries } from '../choosing/named-entries';
import { type Clause, movesOn } from '../clauses/clause';
import { stepName } from '../clauses/step-name';
import { lengthIn } from '../marks/lengths';
import { CLOCK, COUNT, LENGTH } from '../marks/marks';
import { entryTask, ownStep, type Remarks, type StepLength, type Task } from '../request';
import { isAction, isActivity } from '../words/actions';
import { anyOf, pattern } from '../words/pattern';
import { ARRIVAL, DEADLINE, EXERCISE } from '../words/vocabulary';
import { inSentence, stemsOf } from '../words/words';
import { untimedSteps } from './untimed-steps';

/** Words that only say more about the step before: "at 200 °C", "stirring often". */
const DETAIL = pattern`^(?:${anyOf(`at in on until covered uncovered
  \\w+ing-(?:once|often|every|halfway|occasionally)`)}|\d+ ?°?[cf]\b)[^<]*$`;

const ABOUT_THE_TIME = pattern`${DEADLINE}|${ARRIVAL}`;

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
      if (length) this.readTimed(clause, name, length);
      else if (previous?.length && isDetail) previous.name += `, ${inSentence(name)}`;
      else if (stemsOf(name).length > 0 || isActivity(name))
        this.readUntimed(clause, inSentence(name));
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
    const previous = this.tasks.at(-1);
    const mayRetime =
      !movesOn(clause) && (/with|but|[:(]/i.test(clause.lead) || !previous?.entry?.role);
    const retimed = mayRetime && previous?.entry && withStatedLength(previous.entry, name, length);
    if (retimed) {
      previous.entry = retimed;
      return;
    }
    const isEffort = this.choosing.category === 'workout' || COUNT.test(clause.text);
    this.tasks.push(ownStep(name || (isEffort ? 'Work' : 'Wait'), length, clause));
  }

  private readUntimed(clause: Clause, words: string): void {
    const { clauses, tasks, choosing, remarks } = this;
    const naming = nameEntries(words, choosing, this.entries);
    const entries = naming.entries.filter((entry) => this.mayMean(entry, words));
    if (entries.length > 0) {
      tasks.push(...entries.map((entry) => entryTask(entry, clause)));
      remarks.assumptions.push(...naming.assumptions);
      remarks.unrecognised.push(...naming.unrecognised);
      return;
    }

    const steps = untimedSteps(clause, { clauses, earlier: tasks, category: choosing.category });
    const namesOccasion = this.lengthCount > 0 && !/\d/.test(words) && !isAction(words);
    const explainsTime = CLOCK.test(clause.text) && (namesOccasion || ABOUT_THE_TIME.test(words));
    tasks.push(...steps);
    if (steps.length === 0 && !explainsTime && addsTo(this.entries, words))
      remarks.unrecognised.push(words);
  }

  /** Among the user's own steps, "add the rice" is one more of them, and at a party "cake" is a slot. */
  private mayMean(entry: Entry, words: string): boolean {
    const { finder, category } = this.choosing;
    const isOfItsField = SECTION_TRAITS[entry.section].category === category;
    if (category === 'event' || entry.section === 'events') {
      return isOfItsField && this.tasks.length === 0 && this.lengthCount < 2;
    }
    const listsOwnSteps =
      this.lengthCount > 0 || this.clauses.some(({ text }) => EXERCISE.test(text));
    if (!listsOwnSteps && category !== 'other') return true;
    if (!isOfItsField) return /^(?:make|cook|bake) /i.test(words);
    const [opening] = finder.phrasesIn(words);
    return (opening?.entry === entry && !opening.choices) || !isAction(words);
  }
}
