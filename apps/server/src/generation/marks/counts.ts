import { readDuration, singular } from '@meanwhile/core';
import { anyOf, everywhere, pattern } from '../words/pattern';
import { EXERCISE, VERB } from '../words/vocabulary';
import { COUNT, LENGTH, mark, markAll, unmark, WORD_START } from './marks';

export type Count = {
  times: number;
  /** What is counted, in the singular: "round", "sample", or "x" for plain times. */
  unit: string;
  /** Samples and batches each go through the steps on a track of their own. */
  copies: boolean;
  /** In place of `times`: how long the rounds go on for. */
  spanSec?: number;
  /** Where the wording says that the counted steps are. */
  points?: 'ahead' | 'back' | 'here';
};

const ROUNDS = anyOf(`times rounds? sets? cycles? intervals circuits repeats pomodoros exercises
  stations moves`);
/** A few wells are handled one by one, but a plate's 96 all at once. */
const COPIES =
  anyOf(`samples plates tubes gels slides coverslips flasks cultures blots membranes reactions
  batches loads trays (?<=^1?\\d-)wells`);

const TIMES = pattern`(?:\d+(?: more)? ${ROUNDS}|\d+ ?x(?![\w-])|x ?\d+\b)`;
const REPEAT = pattern`${anyOf('repeat(?:ed|ing)? do(?=-(?:that|this|it|all|the))')}
  (?: (?:that|this|it|all|these|everything|the|whole|thing|lot|circuit|cycle|sequence|of|for))*`;

/** "12,000 x g" is a force and "1x PBS" a strength. */
const NO_MEASURE = pattern`(?!1 ?x|\d+ ?x ${anyOf('g pbs tbs tae tbe buffer objective')})`;

const FORMS = [
  pattern`${WORD_START}${REPEAT} ${TIMES}`,
  pattern`${WORD_START}(?:for )?(?:each of )?(?:the |my )?\d+ (?:[a-z]+ (?!blots|gels|cultures))?${COPIES}(?: of)?`,
  pattern`${WORD_START}(?:for )?${NO_MEASURE}${TIMES}(?: through| total| each(?! \w))?(?: of\b)?`,
];

const NOUNS = /(?:[a-z]+ )?(?:[a-z]+[^s\W]s|people|mice)\b/;

/** "3 talks of 20 min", "3 talks, 20 min each", "three 20-minute talks". */
const COUNTED_NOUNS = [
  pattern`${WORD_START}(?<times>\d+) (?<nouns>${NOUNS}),? (?:of|x|each(?: of| for| gets?)?) (?<length>${LENGTH})(?: each)?`,
  pattern`${WORD_START}(?<times>\d+) (?<nouns>${NOUNS}(?: of (?:the )?[a-z]+)?),? (?:\( |at |for |get )?(?<length>${LENGTH}) (?:each|per \w+)(?: \))?`,
  pattern`${WORD_START}(?<times>\d+) (?<nouns>(?:[a-z]+ )?${NOUNS}),? (?<length>${LENGTH}) apart`,
  pattern`${WORD_START}(?<times>\d+) (?<length>${LENGTH}) (?<nouns>${NOUNS})`,
];

/** "4 pizzas, each: stretch 5 min, bake 8 min". */
const COPIES_OF_ANYTHING = [
  pattern`${WORD_START}(?:for )?each of (?:the |my )?\d+ ${NOUNS}`,
  pattern`${WORD_START}\d+ (?!reps|${EXERCISE})${NOUNS}(?=[,.: ]+(?:for )?each\b(?! (?:side|leg|arm)))`,
];

const VERB_OBJECT = pattern`${COUNT}(?<=${VERB} ${COUNT})(?![^.\n]*\b(?:each|per)\b|:)
  (?:(?<=\}[^]*)|(?= (?:\( )?${LENGTH}))`;

export function markCounts(text: string): string {
  return markAll(text, 'count', FORMS);
}

/** Marks the counts that only a length or an "each" beside them gives away. */
export function markCountedNouns(text: string): string {
  const spelledOut = COUNTED_NOUNS.reduce(
    (result, form) =>
      result.replace(everywhere(form), (words) => {
        const { times, length, nouns = '' } = form.exec(words)?.groups ?? {};
        return `${mark('count', `${times} x each`)} ${length} ${nouns.split(' of ').map(singular).join(' of ')}`;
      }),
    text
  );
  return markAll(spelledOut, 'count', COPIES_OF_ANYTHING);
}

/** "Pour 20 plates" is one step, unlike "spin 4 tubes, 5 min each". */
export function unmarkSamplesHandledAtOnce(text: string): string {
  return text.replace(everywhere(VERB_OBJECT), (count) =>
    countsCopies(count) ? unmark(count) : count
  );
}

export function readCountMark(countMark: string): Count {
  const words = unmark(countMark).toLowerCase();
  const spanSec = readDuration(words)?.maxSec;
  if (spanSec) return { times: 1, unit: 'round', copies: false, spanSec, points: direction(words) };
  const rounds = ROUNDS.exec(words)?.[0];
  const things =
    rounds || words.endsWith(' each') ? undefined : /\d.* ([a-z]{3,})(?: of)?$/.exec(words)?.[1];
  return {
    times: Number(/\d+/.exec(words)?.[0]) + (words.includes(' more ') ? 1 : 0),
    unit: singular(rounds ?? things ?? 'x').replace(/^time$/, 'x'),
    copies: things !== undefined,
    points: direction(words),
  };
}

export function countsCopies(text: string): boolean {
  return readCountMark(COUNT.exec(text)?.[0] ?? '').copies;
}

function direction(words: string): Count['points'] {
  if (words.endsWith(' x each')) return 'here';
  if (words.endsWith(' of')) return 'ahead';
  return /^(?:repeat|do|x)/.test(words) ? 'back' : undefined;
}
