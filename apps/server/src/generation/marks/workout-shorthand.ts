import { anyOf, everywhere, pattern, type Rewrite, rewrite } from '../words/pattern';
import { EXERCISE } from '../words/vocabulary';
import { CLAUSE_END } from './marks';

const SWUM = anyOf('warm-up cool-down easy free freestyle kick drill backstroke breaststroke');

const FIGURES: Rewrite[] = [
  // "5 min warm-up and cool-down"
  [/\b(\d+[- ]?min\w*) (warm[- ]?up) and (cool[- ]?down)(?! (?:for )?\d)/i, '$1 $2 and $1 $3'],
  // "4 x 4 intervals: 4 min hard" gives the length twice.
  [/(?<=\d x) (\d+)[a-z ]*(?=: \1 ?min)/i, ''],
  // "3 hard, 2 easy"
  [/\b(1?\d) (easy|hard|steady)(?= *(?:[,./)]|$))/i, '$1 min $2'],
  // "squats 5 x 5", "3 sets of 10"
  [
    pattern`(?<=\d (?:x|sets of) \d\d?(?:-\d\d?)?)
      (?:${CLAUSE_END}|(?= (?:${anyOf('at with then and each rest')}|\d+ ?[sm])))`,
    ' reps',
  ],
  // "1 x 5" is a single set.
  [/\b1 x (?=\d+ reps)/i, ''],
  // "5 x 5 squat"
  [/(?<=^\d x \d\d?) (?=squat|bench|deadlift)/i, ' reps: '],
  // "plank 1:30", but not the hours of "practice 5:30-6:30"
  [
    /(?<!(?:at|by|from|until) |[4-9]:\d\d ?- ?)\b(?![4-9]:\d\d ?- ?\d)(\d):([0-5]\d)\b(?! ?[ap]m| ?pace|\/)(?: min\w*)?/i,
    '$1 min $2 sec',
  ],
  // "40/20"
  [
    /(?<!\/)\b(\d\d)(?: ?s| secs?)? ?\/ ?(\d\d)(?: ?s| sec\w*)?\b(?! min|\/)/i,
    '$1 sec on, $2 sec off,',
  ],
  // "8 x 50m", "8 x 50 on the minute"
  [/(?<=x )(25|50|75|\d00)(?: ?m| on(?= \d))\b/i, '$1 metres'],
  // "400 warm-up, 6 x 100 free"
  [pattern`\b(25|50|\d+[05]0)(?= ${SWUM})`, '$1 metres'],
  // "3 sets each of squats and dips"
  [/(?<=sets|reps) each of\b/i, ' each:'],
  // The laps of a circuit, unlike "swim 20 laps"
  [pattern`(?<=[,.:] (?:do )?\d |between )laps(?:${CLAUSE_END}|(?= of| through))`, 'rounds'],
];

const FORMATS: Rewrite[] = [
  // "Tabata with squats and burpees"
  [
    pattern`^[a-z ]*tabata(?: workout)?(?::| with| of) ([^\d.]*${EXERCISE}[^\d.]*)\.?$`,
    'Tabata: repeat for 4 min: 20 sec work, 10 sec rest: $1',
  ],
  // Beside a warm-up, stretching is the cool-down, and no second workout.
  [/(?<=with (?:a )?warm[- ]?up and )stretch\w*$/i, 'cool-down'],
  // "AMRAP 20"
  [/(?<=\bamrap \d+)(?=:)/i, ' min'],
  // What is listed after AMRAP or EMOM is all done within the one length.
  [/,(?= \d+ (?!min|sec))(?<=\b(?:amrap|emom|every \d+)\b[^.\n:]*:(?:(?!then|min)[^.\n])*)/i, ' /'],
  [/:(?<=\b(?:amrap|every \d+)\b[^.\n:]*:)/i, ' '],
  // "EMOM 12"
  [/\bemom (\d+)[:,]?/i, 'every 1 min for $1 min'],
];

const EMOM_SPELLINGS: Rewrite[] = [
  [/\b(\d+)[- ]?min\w* emom\b(?: of)?/i, 'EMOM $1'],
  [/\b(?:emom|every minute on the minute)(?: for)? (\d+)(?: ?min\w*)?/i, 'EMOM $1'],
];

const WHICH_MINUTE = /,? ?\b(?:(?:odd|even)s?(?: min\w*)?|min(?:ute)? \d(?! ?min))\b ?[:-]?/i;
const LADDER = /\b(\d+(?:(?:[/-]|, ?)\d+){2,}) ?(min\w*|sec\w*|s)\b((?: (?!with)[a-z]+)*)/i;

export function expandWorkoutShorthand(text: string): string {
  const spelledOut = withMinutesInTurn(withLadders(rewrite(text, EMOM_SPELLINGS)));
  return rewrite(spelledOut, [...FIGURES, ...FORMATS]);
}

/** "1-2-3-2-1 min hard". */
function withLadders(text: string): string {
  return text.replace(everywhere(LADDER), (_words, rungs: string, unit: string, effort: string) =>
    rungs
      .split(/\D+/)
      .map((rung) => `, ${rung} ${unit}${effort}`)
      .join('')
  );
}

/** "EMOM 12: odd minutes swings, even minutes burpees", or a list with no reps. */
function withMinutesInTurn(text: string): string {
  return text.replace(/\bemom (\d+)[:,.]?([^.]*)/i, (words, minutes: string, list: string) => {
    const [, ...numbered] = list.split(WHICH_MINUTE);
    const isPlainList = numbered.length === 0 && EXERCISE.test(list) && !/\d|\bthen\b/.test(list);
    const exercises = isPlainList ? list.split(/,? and |,/) : numbered;
    if (exercises.length < 2) return words;
    const turns = exercises.map((exercise) => `1 min of ${exercise.trim()}`);
    return `EMOM: repeat for ${minutes} min: ${turns.join(', ')}`;
  });
}
