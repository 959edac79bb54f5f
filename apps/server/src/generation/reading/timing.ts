import type { EntryFinder, Phrase } from '../choosing/entry-finder';
import { choreNamed } from '../choosing/named-chores';
import { countsCopies } from '../marks/counts';
import { lengthIn } from '../marks/lengths';
import { CLAUSE_END, COUNT, LENGTH, withoutMarks } from '../marks/marks';
import { anyOf, countMatches, pattern } from '../words/pattern';
import { MEAL, WARM_UP } from '../words/vocabulary';

const WHOLE =
  anyOf(`i we want need so and that them it's it they're they all both everything should must to be
  is are have get with`);
const TOGETHER = pattern`(?:${WHOLE} ){0,6}
  ${anyOf('ready done finish(?:es|ed|ing)? end(?:s|ing)? served? hot comes?-out on-the-table')}
  [ ](?:all |everything )?${anyOf('together at-the-same-time at-once')}
  |\bso ${WHOLE}(?: is| are)? (?:ready|done) with [a-z ]+`;

const TOTALS = [
  pattern`^(?:an? )?${LENGTH} (?:long )?(?:gym )?(?:session|workout)(?=, ${anyOf('upper lower full-body legs arms abs core')})`,
  pattern`(?:\b(?:i|we)(?:'ve)?|(?<=[,.]))(?: only)?(?: have| got)+(?: only)? ${LENGTH}(?: to\b| for\b|${CLAUSE_END})`,
  pattern`(?:${anyOf('ready done finished')} |(?<=${MEAL} ))(?:in|within)(?: under| less than)? ${LENGTH}`,
  pattern`(?<=^|[,.] )(?:(?:in|within|under) )+${LENGTH}`,
  pattern`(?<=^|[,.] )${LENGTH} (?:in )?(?:total|max)\b`,
];

/** With no other length about, these can only mean the whole. */
const LONE_TOTALS = [
  pattern`\b(?:(?:in|within|under|less than) )+${LENGTH}`,
  pattern`${LENGTH}(?= (?:\w+ ){0,2}${MEAL})`,
];

const STAGGER = pattern`\bstagger\w*(?: them| the \w+| starts)?(?: by)? ${LENGTH}(?: apart)?|(?:\bstart\w*(?: them| each)? |(?<=\],? ))${LENGTH} apart`;

type Timing = { together: boolean; wantedSec?: number; staggerSec?: number; rest: string };

/** Takes "all ready together" and "I have 45 minutes" out of a marked prompt. */
export function takeTiming(prompt: string, finder: EntryFinder): Timing {
  const loneForms = namesProgramme(prompt, finder) ? [LENGTH] : LONE_TOTALS;
  const forms = countMatches(prompt, LENGTH) === 1 ? [...TOTALS, ...loneForms] : TOTALS;
  const total = forms.map((form) => form.exec(prompt)?.[0]).find(Boolean) ?? '';
  const stagger = (countsCopies(prompt) && STAGGER.exec(prompt)?.[0]) || '';
  return {
    staggerSec: lengthIn(stagger)?.durationSec,
    together: TOGETHER.test(prompt),
    wantedSec: lengthIn(total)?.durationSec,
    rest: prompt.replace(total, '').replace(stagger, '').replace(TOGETHER, ', ready'),
  };
}

/** "A 20 minute HIIT workout" and "a two-hour workshop" are outlines to fit, not single steps. */
function namesProgramme(prompt: string, finder: EntryFinder): boolean {
  const isOneName = finder.findByName(withoutMarks(prompt)) !== undefined;
  const parts = isOneName ? [prompt] : prompt.split(/[,.:;](?!\d)|\n| (?:with|and|then) /);
  const timed = parts.find((part) => LENGTH.test(part)) ?? '';
  const words =
    withoutMarks(timed).replace(/\b(?:long|lasting)\b/i, '') || withoutMarks(parts[0] ?? '');
  const isProgramme = ({ entry, choices, words: name }: Phrase): boolean =>
    (entry?.section === 'workouts' || entry?.section === 'events') &&
    (!choices || !/run|swim/i.test(name) || WARM_UP.test(prompt));
  if (COUNT.test(prompt) || /[ _](?:then|each)[ _]/.test(prompt)) return false;
  const isOneChore = parts.length === 1 && choreNamed(words, finder) !== undefined;
  return isOneChore || finder.phrasesIn(words).some(isProgramme);
}
