import type { Entry } from '../../catalog/entry';
import { SECTION_TRAITS } from '../../catalog/sections';
import { withStatedLength } from '../choosing/adjust-entry';
import { type Choosing, nameEntries } from '../choosing/named-entries';
import { type Clause, MEANWHILE, THEN } from '../clauses/clause';
import { namesSlot } from '../clauses/implied-lengths';
import { stepName } from '../clauses/step-name';
import { countsCopies } from '../marks/counts';
import { lengthIn } from '../marks/lengths';
import { CLOCK, COUNT, LENGTH } from '../marks/marks';
import { entryTask, ownStep, type Remarks, type StepLength, type Task } from '../request';
import { guessLength, isAction, isActivity } from '../words/actions';
import { pattern } from '../words/pattern';
import { ACTIVITY, ARRIVAL, DEADLINE } from '../words/vocabulary';
import { stemsOf } from '../words/words';
import { inSentence } from './title';

/** Words that only say more about the step before: "at 200 °C", "stirring often". */
const DETAIL =
  /^(?:at|in|on|until|covered|uncovered|\w+ing (?:once|often|every|halfway|occasionally)|\d+ ?°?[cf])\b/i;
const ABOUT_THE_TIME = pattern`${DEADLINE}|${ARRIVAL}`;
const BETWEEN_ACTIVITIES = pattern` and (?=(?:do |the |\d+ )*${ACTIVITY})`;

/** Turns clauses into the user's own steps and the catalogue entries that they name. */
export class TaskReader {
  private readonly tasks: Task[] = [];
  private readonly timed: Clause[];

  constructor(
    private readonly clauses: Clause[],
    private readonly choosing: Choosing,
    private readonly remarks: Remarks
  ) {
    this.timed = clauses.filter(({ text }) => LENGTH.test(text));
  }

  read(): Task[] {
    for (const clause of this.clauses) {
      const name = stepName(clause.text);
      const length = lengthIn(clause.text);
      if (length) this.readTimed(clause, name, length);
      else if (stemsOf(name).length > 0 || isActivity(name)) this.readUntimed(clause, name);
    }
    // One guess and nothing else is no schedule.
    const isCounted = this.clauses.some(({ text }) => COUNT.test(text));
    return this.tasks.length === 1 && this.timed.length + this.entries.length === 0 && !isCounted
      ? []
      : this.tasks;
  }

  private get entries(): Entry[] {
    return this.tasks.flatMap(({ entry }) => entry ?? []);
  }

  private readTimed(clause: Clause, name: string, length: StepLength): void {
    const previous = this.tasks.at(-1);
    const qualifies = /with|but|[:(]/i.test(clause.lead) || !previous?.entry?.role;
    const movesOn = THEN.test(clause.lead) || MEANWHILE.test(clause.lead) || clause.relation;
    const adjusted =
      previous?.entry && qualifies && !movesOn && withStatedLength(previous.entry, name, length);
    if (adjusted) {
      previous.entry = adjusted;
      return;
    }
    const unnamed =
      this.choosing.category === 'workout' || COUNT.test(clause.text) ? 'Work' : 'Wait';
    this.tasks.push(ownStep(name || unnamed, length, clause));
  }

  private readUntimed(clause: Clause, name: string): void {
    const previous = this.tasks.at(-1);
    if (
      previous?.length &&
      DETAIL.test(clause.text) &&
      !CLOCK.test(clause.text) &&
      /^[,(]$/.test(clause.lead)
    ) {
      previous.name += `, ${inSentence(name)}`;
      return;
    }
    const naming = nameEntries(name, this.choosing, this.entries);
    const entries = naming.entries.filter((entry) => this.mayMean(entry, name));
    if (entries.length > 0) {
      this.tasks.push(...entries.map((entry) => entryTask(entry, clause)));
      this.remarks.assumptions.push(...naming.assumptions);
    } else if (this.isStep(clause, name)) {
      for (const part of name
        .split(this.timed.length > 0 ? BETWEEN_ACTIVITIES : ' and ')
        .map(stepName)
        .filter(Boolean)) {
        this.tasks.push(ownStep(part, guessLength(part, this.choosing.category), clause));
      }
      return;
    }
    const explainsTime = this.timed.length > 0 || ABOUT_THE_TIME.test(name);
    if (entries.length === 0 && CLOCK.test(clause.text) && explainsTime) return;
    this.remarks.unrecognised.push(...naming.unrecognised.map((words) => asTyped(words, clause)));
  }

  /** Among the user's own steps, "add the rice" is one more of them and "cake" is a slot. */
  private mayMean(entry: Entry, name: string): boolean {
    const { finder, category } = this.choosing;
    if (entry.section === 'events')
      return category === 'event' && this.tasks.length === 0 && this.timed.length < 2;
    if (category === 'event') return false;
    if (this.timed.length === 0 && category !== 'other') return true;
    const [opening] = finder.phrasesIn(name);
    const isWholeName = opening?.entry === entry && !opening.choices;
    const isAtHome = SECTION_TRAITS[entry.section].category === category;
    return isAtHome ? isWholeName || !isAction(name) : /^(?:make|cook|bake) /i.test(name);
  }

  private isStep(clause: Clause, name: string): boolean {
    if (countsCopies(clause.text)) return false;
    const place = this.clauses.indexOf(clause);
    const places = this.timed.map((other) => this.clauses.indexOf(other));
    const isAmongSteps = places.some((at) => at < place) && places.some((at) => at > place);
    const endsList =
      places.length > 1 && places.at(-1) === place - 1 && /^[,\n]$/.test(clause.lead);
    if (CLOCK.test(clause.text)) {
      const endsAgenda = this.timed.filter(({ text }) => CLOCK.test(text)).length > 1;
      return namesSlot(clause.text) && (isAmongSteps || endsAgenda);
    }
    const isBesideEntries = this.entries.length > 0 && this.entries.length === this.tasks.length;
    if (isBesideEntries)
      return (
        isAction(name) &&
        (THEN.test(clause.lead) || MEANWHILE.test(clause.lead) || clause.relation !== undefined)
      );
    if (this.timed.length > 0)
      return (
        isActivity(name) ||
        isAmongSteps ||
        endsList ||
        THEN.test(clause.lead) ||
        COUNT.test(clause.text)
      );
    const isKitchenOrLab = ['cooking', 'lab'].includes(this.choosing.category);
    return isKitchenOrLab
      ? isAction(name)
      : isActivity(name) || (this.tasks.length > 0 && /^[,\n]/.test(clause.lead));
  }
}

function asTyped(words: string, { text }: Clause): string {
  const at = text.toLowerCase().indexOf(words.toLowerCase());
  return at < 0 ? words : text.slice(at, at + words.length);
}
