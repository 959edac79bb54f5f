import type { Category } from '@meanwhile/core';
import { type Rewrite, rewrite } from '../words/pattern';

const ANYWHERE: Rewrite[] = [
  [
    /\b(?:(\d+) pomodoros|(?:25\/5 )?pomodoro x ?(\d+))\b(?! of|.*\b(?:work|focus|(?<!long )break)\b)/i,
    '$1$2 x ( focus 25 min, break 5 min )',
  ],
  [
    /\b(\d) (?:tabatas|(?:x|sets of) tabata)\b|\btabata x ?(\d)\b/i,
    '$1$2 sets of 8 rounds of 20 sec work, 10 sec rest',
  ],
  [/(?<=\d)'(?! ?end|\w)/i, ' min'],
  [
    /(?:[,.]| and| with) ([a-z ]+) (?:for|in|during) the last (\d+ ?[a-z]+)/i,
    ' while $1 for $2, ready together',
  ],
  // "Talk 1 - 20 min" is no range.
  [
    /(?<=\b(?:talk|act|part|day|sample|round|session|speaker|chapter|task|zone) \d) - (?=\d)/i,
    ': ',
  ],
  // "0:45" is no time of day.
  [/(?<![\d:]|(?:at|by) )0?:([0-5]\d)\b/i, '$1 sec'],
  // "45 on 15 off"
  [/\b(\d\d) (on|work)\b[ ,/]*(?:and )?(\d\d?) (off|rest)\b/i, '$1 sec $2, $3 sec $4'],
  // "400m"
  [/\b(\d+00|[1-9]50) ?m\b/i, '$1 metres'],
  [/\b((?:cocktail|happy|lunch) hour)\b(?= *(?:[,.\n]|then\b|$))/i, '$1 60 min'],
];

const IN_WORKOUTS: Rewrite[] = [
  [/\b(\d+[- ]?min\w*) (warm[- ]?up) and (cool[- ]?down)(?! (?:for )?\d)/i, '$1 $2 and $1 $3'],
  [/\b(1?\d) (easy|hard|steady)(?= *(?:[,./)]|$))/i, '$1 min $2'],
  // "squats 5 x 5"
  [/(?<=\d x \d\d?)(?= *(?:[,.;\n](?!\d)|$|at |with |then |and ))/i, ' reps'],
  // "plank 1:30"
  [
    /(?<!(?:at|by|from|until) )\b(\d):([0-5]\d)\b(?! ?[ap]m| ?pace|\/)(?: min\w*)?/i,
    '$1 min $2 sec',
  ],
  // "40/20"
  [/\b(\d\d)(?: ?s| secs?)? ?\/ ?(\d\d)(?: ?s| sec\w*)?\b(?! min)/i, '$1 sec on, $2 sec off,'],
  // "8 x 50m"
  [/(?<=x )(25|50|75) ?m\b/i, '$1 metres'],
  // What is listed after AMRAP or EMOM is all done within the one length.
  [/(?<=\b(?:amrap|emom)\b[^.\n:]*:(?:(?!then|min)[^.\n])*),(?= \d+ (?!min|sec))/i, ' /'],
  [/(?<=\bamrap\b[^.\n:]*):/i, ' '],
  // "12 min EMOM", "EMOM 12"
  [/\b(\d+)[- ]?min\w* emom\b:?(?: of)?/i, 'EMOM $1'],
  [
    /\b(?:emom|every minute on the minute)(?: for)? (\d+)(?: ?min\w*)?:?/i,
    'every 1 min for $1 min',
  ],
];

/** Spells out the short forms that only make sense in context. */
export function expandShorthand(text: string, category: Category): string {
  return rewrite(text, category === 'workout' ? [...ANYWHERE, ...IN_WORKOUTS] : ANYWHERE);
}
