import { CLOCK, COUNT, LENGTH } from '../marks/marks';
import { anyOf, pattern } from '../words/pattern';
import { ACTIVITY, EASY_SPELL, REST } from '../words/vocabulary';
import type { Clause } from './clause';
import { stepName } from './step-name';

const TWO_LENGTHS = pattern`^(?<head>[^{]*)(?<length>${LENGTH})(?<gap>[^{]*)(?<tail>\{.*)$`;
const DETAIL = pattern`^ ${anyOf('at in on per until each of to with')}`;

const ENDS_WITH_REST = pattern`^${LENGTH} ${REST}[^{]*$`;

/** Where to cut the words between two lengths, the surest sign first. Group 1 is the lead. */
const LINKS = [
  / (?=(?:while|whilst|after|before) )(?!.* and )()/i,
  / ?(\/) /,
  / (and|plus) $/i,
  pattern` (and|plus) (?=${ACTIVITY})`,
  /^() (?=while )/i,
  / (and|plus) /i,
  pattern` (with) (?=(?:an? )?$|(?:an? )?${REST})`,
];

/** One length, but two things: "squats with 60 s rest", "bake 20 min and serve". */
const ONE_LENGTH_CUTS = [
  pattern`(?<!start|begin|finish|end) (with|and|plus) (?=(?:an? )?(?:${COUNT} )?${LENGTH} \w)`,
  pattern` (with) (?=(?:an? )?\d+ metres ${EASY_SPELL})`,
  / (and) (?=run an? [^{]*$)/i,
  pattern`(?<=${LENGTH}(?: (?:in|on) the \w+)?) (and) (?!starts|begins)`,
  pattern`(?<=\d[a-z -]*)() (?=${LENGTH} ${EASY_SPELL}|${REST} ${LENGTH})`,
];

/** Cuts a run of words with no punctuation, so that each length has a clause of its own. */
export function splitAtLengths(clause: Clause): Clause[] {
  const { head = '', length, gap = '', tail = '' } = TWO_LENGTHS.exec(clause.text)?.groups ?? {};
  if (!length) return splitOffUntimed(clause);
  const [end, lead, start] = cutAtFirst(gap, [...LINKS, ...unlinkedCuts(head, gap, tail)]);
  return [
    ...splitOffUntimed({ lead: clause.lead, text: `${head}${length}${end}`.trim() }),
    ...splitAtLengths({ lead, text: `${start}${tail}`.trim() }),
  ];
}

/** With no linking word, the first or last step shows whether names come before lengths or after. */
function unlinkedCuts(head: string, gap: string, tail: string): RegExp[] {
  const namesComeAfter = !stepName(head) || (gap.trim() !== '' && ENDS_WITH_REST.test(tail));
  if (namesComeAfter) return [pattern`() (?=(?:${COUNT}|${CLOCK}) $)`, /()$/];
  if (!DETAIL.test(gap)) return [pattern`(?<=^ \[x[^\]]*\])()|^(?! \[x)()`];
  return [pattern`() (?=${ACTIVITY})`, /() (?=\S+ $)/];
}

function splitOffUntimed(clause: Clause): Clause[] {
  const [first, lead, second] = cutAtFirst(clause.text, ONE_LENGTH_CUTS);
  const saysSomething = stepName(first) || LENGTH.test(first) || COUNT.test(first);
  if (!second || !saysSomething) return [clause];
  return [
    { lead: clause.lead, text: first },
    { lead, text: second },
  ];
}

function cutAtFirst(text: string, cuts: RegExp[]): [before: string, lead: string, after: string] {
  const cut = cuts.map((find) => find.exec(text)).find(Boolean);
  if (!cut) return [text, '', ''];
  return [text.slice(0, cut.index), cut[1] ?? '', text.slice(cut.index + cut[0].length)];
}
