import type { Category } from '@meanwhile/core';
import { type Rewrite, rewrite } from '../words/pattern';

const ANYWHERE: Rewrite[] = [
  // "0:45" is no time of day.
  [/(?<![\d:]|(?:at|by) )0?:([0-5]\d)\b/i, '$1 sec'],
  // "45 on 15 off"
  [/\b(\d\d) (on|work)\b[ ,/]*(?:and )?(\d\d?) (off|rest)\b/i, '$1 sec $2, $3 sec $4'],
  // "400m"
  [/\b(\d+00|[1-9]50) ?m\b/i, '$1 metres'],
  [/\b((?:cocktail|happy|lunch) hour)\b(?= *(?:[,.\n]|then\b|$))/i, '$1 60 min'],
];

const IN_WORKOUTS: Rewrite[] = [
  // "plank 1:30"
  [
    /(?<!(?:at|by|from|until) )\b(\d):([0-5]\d)\b(?! ?[ap]m| ?pace|\/)(?: min\w*)?/i,
    '$1 min $2 sec',
  ],
  // "40/20"
  [/\b(\d\d)(?: ?s| secs?)? ?\/ ?(\d\d)(?: ?s| sec\w*)?\b(?! min)/i, '$1 sec on, $2 sec off,'],
  // "8 x 50m"
  [/(?<=x )(25|50|75) ?m\b/i, '$1 metres'],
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
