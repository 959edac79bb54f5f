import type { Category } from '@meanwhile/core';
import { anyOf, pattern, type Rewrite, rewrite } from '../words/pattern';
import { COMPANION, VERB } from '../words/vocabulary';
import { CLAUSE_END } from './marks';
import { expandWorkoutShorthand } from './workout-shorthand';

const HOURS = /h|hrs?|hours?/;

const ANYWHERE: Rewrite[] = [
  // "4 pomodoros"
  [
    /\b(?:(\d+) pomodoros|(?:25\/5 )?pomodoro x ?(\d+))\b(?! of|.*\b(?:work|focus|(?<!long )break)\b)/i,
    '$1$2 x ( focus 25 min, break 5 min )',
  ],
  // "3 tabatas"
  [
    /\b(\d) (?:tabatas|(?:x|sets of) tabata)\b|\btabata x ?(\d)\b/i,
    '$1$2 sets of 8 rounds of 20 sec work, 10 sec rest',
  ],
  // "spin 5'"
  [/(?<=\d)'(?! ?end|\w)/i, ' min'],
  // "20 min before it is done, add the dumplings"
  [
    /(?<=[,.] )(?:about )?(\d+ ?min\w*) before (?:it'?s done|it is done|the end),? ([a-z ]+)(?=\.|$)/i,
    '$2 for the last $1',
  ],
  // "Fry the onions 10 min and add them for the last 20 min"
  [
    /\. ([^.,]+ min\w*) and add(?: it| them)?(?: to [a-z ]+)? (?:for|in|during) the last (\d+ ?[a-z]+)/i,
    '. Meanwhile $1 then add to the pot for $2, ready together',
  ],
  // "dumplings for the last 20 min"
  [
    /(?:[,.]| and| with) ([a-z ]+) (?:for|in|during) the last (\d+ ?[a-z]+)/i,
    ' while $1 for $2, ready together',
  ],
  // "0:45" is no time of day.
  [/(?<![\d:]|(?:at|by) )0?:([0-5]\d)\b/i, '$1 sec'],
  // "45 on 15 off"
  [/\b(\d\d) (on|work)\b[ ,/]*(?:and )?(\d\d?) (off|rest)\b/i, '$1 sec $2, $3 sec $4'],
  // "30 s on 30 s off"
  [/(?<=\d ?[a-z]+ on) (?:and )?(?=\d+ ?[a-z]+ off\b)/i, ' / '],
  // "1 hour 40"
  [pattern`(?<=\d ?${HOURS} [1-5][05])(?:${CLAUSE_END}|(?= ${anyOf('at in and then')}))`, ' min'],
  // "both bathrooms, 20 min each"
  [/\bboth(?= \w+s\b[^.\n]{0,20} each)/i, '2'],
  // "with 5 min transitions"
  [pattern`(?<=\d[ -]?[a-z]+ )${anyOf('transitions gaps')}${CLAUSE_END}`, '$& between'],
  // "me and my sister each do"
  [
    pattern`(?:me and my ${COMPANION}|my ${COMPANION} and i)[,.: ]+(?:we )?each(?: do(?:es)?)?\b:?`,
    '2 people, each:',
  ],
  // "400m"
  [/\b(\d+00|[1-9]50) ?m\b/i, '$1 metres'],
  // "hour long"
  [/^(?=hour[- ]long)/i, '1 '],
  // "cocktail hour"
  [/\b((?:cocktail|happy|lunch) hour)\b(?= *(?:[,.\n]|then\b|$))/i, '$1 60 min'],
  // "10 min prep, 25 bake"
  [pattern`(?<=[,(] |and )(\d+) (?=${VERB}${CLAUSE_END})(?<=min.*)`, '$1 min '],
  // "10 min to dress and 15 for breakfast", "20 min lid on and 25 lid off"
  [/(?<=min\w* ([a-z]+) [a-z ]+(?:,|,? and) )\d+(?= (?:to|for|\1) [a-z])/i, '$& min'],
  // "the oven takes 25 min to heat up"
  [
    /\b(?:the )?(oven|grill) (?:takes|needs) ([^,.]+) to (?:pre)?heat(?: up)?/i,
    'preheat the $1 $2',
  ],
  // "2 hours beforehand to set up"
  [/ beforehand (to [a-z]+(?: up)?)\b/i, ' $1 beforehand'],
  // "lunch afterwards for an hour"
  [/(?<=[,.] )([a-z ]+) afterwards? (?=for )/i, 'then $1 '],
  // "next day, treat"
  [
    /(?<!(?:overnight|o\/n|\d\d ?h\w*)[^,.\n]*)[,.\n] ?(?:then )?(?:the )?next (?:day|morning)[,:]?/i,
    ', then wait overnight, then',
  ],
];

const IN_LABS: Rewrite[] = [
  // "treat for 0, 5, 15 and 30 min" lists time points.
  [/\bfor(?= \d+, ?\d+(?:,| and) ?\d)/i, 'at'],
  // "wash 3 x 5"
  [pattern`(?<=\d x \d\d?)${CLAUSE_END}`, ' min'],
  // "3 more washes"
  [pattern`\b(\d) (?:more )?washes${CLAUSE_END}(?!, \d+ ?\w+ each)`, 'wash $1 times'],
];

/** Spells out the short forms that only make sense in context. */
export function expandShorthand(text: string, category: Category): string {
  const expanded = rewrite(text, ANYWHERE);
  if (category === 'workout') return expandWorkoutShorthand(expanded);
  return category === 'lab' ? rewrite(expanded, IN_LABS) : expanded;
}
