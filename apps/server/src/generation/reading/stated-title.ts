import type { Entry, Section } from '../../catalog/entry';
import { stepsNamed } from '../choosing/adjust-entry';
import { choreNamed } from '../choosing/named-chores';
import type { Choosing } from '../choosing/named-entries';
import { type Clause, NEW_SENTENCE, THEN } from '../clauses/clause';
import { listsExercises } from '../clauses/lists';
import { stepName } from '../clauses/step-name';
import { countsCopies, readCountMark } from '../marks/counts';
import { secondsIn } from '../marks/lengths';
import { CLOCK, COUNT, LENGTH } from '../marks/marks';
import { isAction } from '../words/actions';
import { anyOf } from '../words/pattern';
import { EASY_SPELL, WARM_UP } from '../words/vocabulary';
import { stemsOf } from '../words/words';

const OUTLINES: Section[] = ['events', 'chores'];
const FEWEST_PARTS = 3;
const OCCASION = anyOf('period class session practice lesson meeting workshop party workout');

/** Whether the first clause names the whole. `nextHeading` is the first heading among the rest. */
export function isTitle(
  first: Clause,
  rest: Clause[],
  nextHeading: Clause | undefined,
  choosing: Choosing
): boolean {
  const timed = rest.filter(({ text }) => LENGTH.test(text));
  const spellsOutSteps =
    timed.length > 1 || timed.some(({ text }) => COUNT.test(text)) || listsExercises(rest);
  const hasColon = rest[0]?.lead.startsWith(':') === true;

  if (!spellsOutSteps) {
    return isOutlineListed(first, rest, choosing) || (hasColon && headsList(first, rest, choosing));
  }
  // In "Sam: mow. Alex: dust", the first heading is only one of several.
  if (hasColon) return !nextHeading || nextHeading === rest[0] || CLOCK.test(first.text);
  if (LENGTH.test(first.text)) return givesTotal(first, timed);
  if (COUNT.test(first.text) && isBareEffort(rest[0])) return true;
  if (choosing.category === 'other' && (isCountedOut(rest) || isSpelledOut(first, timed, choosing)))
    return true;
  return countsCopies(first.text) || standsApart(first, rest[0]?.lead ?? '', choosing);
}

/** "PCR, then a gel." only sums up the steps that are spelled out after it. */
export function withSummaryJoined(clauses: Clause[], { finder }: Choosing): Clause[] {
  const end = clauses.findIndex(({ lead }) => /[.:\n]/.test(lead));
  const [summary, rest] = [clauses.slice(0, end), clauses.slice(end)];
  const namesOnlyEntries = summary.every(
    ({ text }) => !LENGTH.test(text) && finder.phrasesIn(text).some(({ entry }) => entry)
  );
  const timed = rest.filter(({ text }) => LENGTH.test(text));
  if (end < 2 || !namesOnlyEntries || timed.length < FEWEST_PARTS) return clauses;
  const text = summary
    .map((clause) => `${clause.lead} ${clause.text}`)
    .join(' ')
    .replaceAll(' ,', ',')
    .trim();
  return [{ lead: '', text }, ...rest];
}

/** Unlike a recipe, the outline of a party or a chore gives way to the user's own list of its parts. */
function isOutlineListed(first: Clause, rest: Clause[], choosing: Choosing): boolean {
  if (!entriesIn(first, choosing).some(({ section }) => OUTLINES.includes(section))) return false;
  const isFirstSlot = LENGTH.test(first.text) && CLOCK.test(first.text) && rest[0]?.lead !== ':';
  if (isFirstSlot) return false;
  const named = rest.filter(({ text }) => stemsOf(stepName(text)).length > 0);
  const isTimetable = rest.some(({ text }) => CLOCK.test(text) && LENGTH.test(text));
  const leadIn = rest.slice(0, rest.findIndex((clause) => named.includes(clause)) + 1);
  const parts = named.flatMap(({ text }) => text.split(' and '));
  return (
    isTimetable || (leadIn.some(({ lead }) => /[:.]/.test(lead)) && parts.length >= FEWEST_PARTS)
  );
}

/** "Sunday roast: beef and peas" is one roast, but "western blot: 2 hour primary" asks for the blot. */
function headsList(first: Clause, rest: Clause[], choosing: Choosing): boolean {
  const listed = rest
    .filter(({ text }) => !LENGTH.test(text))
    .flatMap((clause) => entriesIn(clause, choosing));
  const listsTheMain = listed.some(({ role = 'main' }) => role === 'main');
  return entriesIn(first, choosing).length === 0 || (listsTheMain && choosing.category !== 'event');
}

/** "The class is an hour. Talk 20 min, …", or "tidy for 2 hours, 25 min on, 5 min off". */
function givesTotal(first: Clause, timed: Clause[]): boolean {
  if (WARM_UP.test(first.text) || EASY_SPELL.test(first.text)) return false;
  const stepsSec = timed.reduce((sum, { text }) => sum + secondsIn(text), 0);
  const [{ lead } = first] = timed;
  const holdsSteps = (OCCASION.test(first.text) && lead.includes('.')) || isBareEffort(timed[0]);
  return holdsSteps && !THEN.test(lead) && secondsIn(first.text) >= stepsSec;
}

/** "1 min on" doesn't say of what, so the clause before it does. */
function isBareEffort(clause?: Clause): boolean {
  return /^(?:Work|Fast|Hard)$/.test(stepName(clause?.text ?? ''));
}

/** "Clean the flat. Kitchen 30 min, bathroom 20": the steps are that chore's own. */
function isSpelledOut(first: Clause, timed: Clause[], { finder }: Choosing): boolean {
  const chore = choreNamed(stepName(first.text), finder);
  const ownSteps = timed.filter(
    ({ text }) => chore && stepsNamed(chore, stepName(text)).length > 0
  );
  return ownSteps.length > 1;
}

/** "Paint the fence, 2 coats, 1 h each". */
function isCountedOut([next]: Clause[]): boolean {
  const [count = ''] = COUNT.exec(next?.text ?? '') ?? [];
  return (
    next?.lead === ',' && next.text.startsWith(count) && readCountMark(count).points === 'here'
  );
}

function standsApart(first: Clause, nextLead: string, { finder, category }: Choosing): boolean {
  const name = stepName(first.text);
  // "Stir fry tonight" opens with a verb, but only as part of a dish's name.
  const [opening] = finder.phrasesIn(name);
  const opensWithDish = opening?.entry?.role !== undefined && opening.words.includes(' ');
  if (/\d reps/.test(name)) return false;
  const namesEvent = category === 'event' && /\d/.test(first.text);
  if ((isAction(name) && !opensWithDish && !namesEvent) || THEN.test(nextLead)) return false;
  return NEW_SENTENCE.test(nextLead) || (nextLead === ',' && category !== 'cooking');
}

function entriesIn({ text }: Clause, { finder }: Choosing): Entry[] {
  return finder.phrasesIn(stepName(text)).flatMap(({ entry }) => entry ?? []);
}
