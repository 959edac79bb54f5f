import { CLAUSE_END, CLOCK, COUNT, LENGTH } from '../marks/marks';
import { FOOD } from '../words/food';
import { anyOf, countMatches, pattern } from '../words/pattern';
import { withLastAtEnd } from './afterthoughts';
import { AT_ONCE, type Clause, STATES_A_NEED, THEN, withoutClauses } from './clause';
import { withPreparationsAhead } from './preparations';
import { withRelations } from './relations';
import { withoutRestatements, withStepsHandedOver } from './restatements';
import { splitAtLengths } from './split-at-lengths';
import { stepName } from './step-name';
import { withTimeInHand } from './time-in-hand';

const LINKING_WORD = pattern`(?:\band )?(?:
  (?!next)${THEN}
  |(?<=^|[.,\n] ?)next\b(?! steps)
  |${anyOf('meanwhile in-the-meantime but')}
  |(?<=^|[.,;\n] ?|and )${AT_ONCE}(?! as| with|\.|$))`;

const JOINT = pattern`(\n|[,;:.!?]+(?=\s|$)|(?<!\S)[()](?![^\s,;:.])|${LINKING_WORD})`;

const STEP_BESIDE = pattern`^meanwhile|${FOOD} ${STATES_A_NEED}|\w \S+ ${anyOf('meanwhile while during')}`;

/** Cuts marked text into clauses. */
export function splitClauses(text: string): Clause[] {
  const parts = ['', ...withAsidesInline(text).split(JOINT)];
  const pieces = parts.flatMap((lead, index) =>
    index % 2 === 0 ? { lead, text: parts[index + 1]?.trim() ?? '' } : []
  );
  const clauses = withoutClauses(pieces, (piece) => piece.text === '');
  const whole = rejoinFigures(clauses.flatMap(splitAtLengths));
  const ordered = withLastAtEnd(withTimeInHand(withPreparationsAhead(whole)));
  return withoutRestatements(withRelations(withStepsHandedOver(ordered)));
}

/** Brackets part clauses only when they hold a list or a step: "shape (5 min)" is one clause. */
function withAsidesInline(text: string): string {
  return text.replace(/\( ([^()]*) \)/g, (bracketed, inside: string, at: number) => {
    const lengths = countMatches(inside, LENGTH);
    const isList = lengths > 1 || (lengths === 0 && /,| and |^no /.test(inside));
    const awaitsLength = lengths === 0 && text.startsWith(' {', at + bracketed.length);
    if (isList && awaitsLength) return `(${inside.replaceAll(', ', ' / ')})`;
    if (isList || STEP_BESIDE.test(inside)) return bracketed;
    return /[{<[]/.test(inside) ? inside.replaceAll(', ', ' ') : `(${inside})`;
  });
}

/** "Shower: 10 min" and "9:00: welcome" are each one clause, despite their punctuation. */
function rejoinFigures(clauses: Clause[]): Clause[] {
  const joined: Clause[] = [];
  for (const [index, clause] of clauses.entries()) {
    const previous = joined.at(-1);
    const introducesNext = clauses[index + 1]?.lead === ':';
    if (previous && !introducesNext && belongTogether(previous, clause)) {
      previous.text += ` ${clause.text}`;
    } else {
      joined.push({ ...clause });
    }
  }
  return joined;
}

const ONLY_CLOCK = pattern`^${CLOCK}$`;
const STATES_TOTAL = pattern`^(?:in|within|under) |${anyOf('have got total every')}|max${CLAUSE_END}`;

function belongTogether(first: Clause, second: Clause): boolean {
  const both = `${first.text} ${second.text}`;
  if (/[a-z]/i.test(second.lead) || countMatches(both, LENGTH) > 1) return false;
  if (second.lead === ':' && [first, second].some(({ text }) => ONLY_CLOCK.test(text))) return true;
  const [firstName, secondName] = [stepName(first.text), stepName(second.text)];
  if (second.lead === ':' && LENGTH.test(first.text)) return !firstName && !COUNT.test(first.text);
  return LENGTH.test(second.text) && !STATES_TOTAL.test(second.text) && !secondName;
}
