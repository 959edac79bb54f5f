import { BELOW_TWENTY, cleanText, NUMBER_WORDS, TENS } from '@meanwhile/core';
import { anyOf, everywhere, pattern, type Rewrite, rewrite } from '../words/pattern';

const GREETING: Rewrite = [/^(?:hi|hello|hey)(?: there)?[!,.]+/i, ''];

const CHARACTERS: Rewrite[] = [
  [/(?<=\d) ?\* ?(?=\d)|×/, 'x'],
  [/-+>|=>|[→>]/, ' then '],
  [/\[[ x]?\]/, ' '],
  [/[[{]/, '('],
  [/[\]}]/, ')'],
  [/[<_"#]|\*\*|\p{Extended_Pictographic}|\p{Variation_Selector}|[^\P{C}\n]/u, ' '],
];

const BULLET = /^ *(?:[-*•·]+|(?:step )?\d{1,2}[.)](?!\d)|step \d+ ?[:-]?|[a-z]\))/im;

const LIST_MARKERS: Rewrite[] = [
  [BULLET, ''],
  [/(?<=[a-z,.:]) (?:step \d+ ?[:.)-]|(?<!\([^)]*)\d{1,2}\))/i, '\n'],
];

const ABBREVIATIONS: Rewrite[] = [
  [/(?<=\d ?)([ap])\.m\b\.?/i, '$1m'],
  [/\b(approx|mins?|secs?|hrs?)\.(?= (?:at|in|on|each|per|of|and|\d+ (?:min|h|sec))\b)/, '$1'],
  [/\bapprox\b\.? ?|~ ?/i, 'about '],
  [/\b([a-z])\. (?=coli|aureus|cerevisiae|subtilis|elegans)/i, '$1.'],
  [/\b(tbsp|tsp|oz|lbs?|dr|mrs?|vs|e\.?g)\.(?= )/i, '$1'],
  [/\bw\/o\b/i, 'without '],
  [/\bw\/|(?<=[a-z] )w /i, 'with '],
  [/\bb\/w\b|\bbtwn?\b|\binbetween\b/i, 'between'],
  [/\bq ?(?:&|and) ?a\b/i, 'Q&A'],
  [/(?<=each) \+ /, ' plus '],
  [/ [&+] | '?n'? /, ' and '],
  [/@/, ' at '],
  [/\bduring (?:which|(?:that|this) time)(?: time)?\b/i, 'meanwhile'],
  [/(?<=\b(?:second|minute|min|hour))(?:'s|s')(?= )/i, ''],
  [/\bevery hour\b/i, 'every 1 hour'],
  [/\bppl\b/i, 'people'],
  [/\b(?:12 )?(?:noon|midday)\b/i, '12pm'],
  [/\bmidnight\b/i, '12am'],
  [/\btwice\b(?!-)/i, '2 times'],
];

const NUMBERED_THING = anyOf(
  'day week part phase room talk act sample round session speaker chapter task zone'
);

const SPACING: Rewrite[] = [
  [/(?<=\d)x(?=\d)/i, ' x '],
  [/[;|]/, '; '],
  [/(?<=^[^\d,:\n-]+(?:at \d[\d:]* ?(?:[ap]m)?)?) - (?=[a-z]|\d+ (?:x|rounds|sets))/i, ': '],
  [/(?<=\d ?[ap]m|:\d\d) - (?=[a-z]|\d+ ?min)/i, ': '],
  // "Talk 1 - 20 min" is no range.
  [pattern`(?<=${NUMBERED_THING} \d) - `, ': '],
  [/(?<=[a-z] \d+(?: ?min\w*)?) - (?=[a-z])/i, ', '],
  [/(?<!\d)([,:])|([,:])(?!\d)/, '$1$2 '],
  [/(?<=[a-z])\/(?=\d)/i, ' / '],
  [/[()]/, ' $& '],
  [/[^\S\n]+/, ' '],
  [/^ | $| (?=[,;:])/m, ''],
];

const NUMBER_IN_WORDS = pattern`
  (${anyOf(TENS)})(?:[- ](${anyOf(BELOW_TWENTY)}))?
  |(?!(?<=(?:each|every|that|this|next|last) )one\b)(${anyOf(BELOW_TWENTY)})`;

/** One spelling for each thing that people type in several ways. Lines are kept. */
export function tidy(prompt: string): string {
  const rules = [GREETING, ...CHARACTERS, ...LIST_MARKERS, ...ABBREVIATIONS, ...SPACING];
  const isShouted = !/[a-z]/.test(prompt);
  return inFigures(rewrite(cleanText(isShouted ? prompt.toLowerCase() : prompt), rules)).trim();
}

export function opensWithBullet(prompt: string): boolean {
  return BULLET.exec(prompt.replaceAll('**', '').trim())?.index === 0;
}

function inFigures(text: string): string {
  return text.replace(
    everywhere(NUMBER_IN_WORDS),
    (_words, tens?: string, ones?: string, alone?: string) =>
      String(worthOf(tens) + worthOf(ones ?? alone))
  );
}

function worthOf(word = ''): number {
  return NUMBER_WORDS.get(word.toLowerCase()) ?? 0;
}
