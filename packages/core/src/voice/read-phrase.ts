import { spokenWords } from './spoken-words';

export type Phrase = {
  verb: 'start' | 'done' | 'skip' | 'next' | 'pause' | 'resume' | 'undo';
  name: string | undefined;
};

/** Longer than any command with a step's whole name in it. */
const MAX_COMMAND_CHARS = 200;

const LEADING_FILLER =
  /^((ok|okay|all right|alright|right|yes|yeah|yep|hey|meanwhile|um|uh|so|and|now|please|lets) )+/;
const TRAILING_FILLER = /( (now|please|thanks|thank you))+$/;

/** Stands for the top card. "This one" reaches here as "this 1". */
const TOP = '(it|this|that|(this|that) 1|((the|this|that) )?(step|timer))';
const WHOLE_RUN = '(it|all|everything|((the|all) )?(run|schedule|timers?))';
const DONE = '(done|finished|complete|completed)';

/** Each must match all that was said, so a command word in passing does nothing. First match wins. */
const PHRASES: [Phrase['verb'], string][] = [
  ['next', 'next( step| 1)?'],
  ['pause', `pause( ${WHOLE_RUN})?`],
  ['resume', `(resume|unpause|continue)( ${WHOLE_RUN})?`],
  ['undo', 'undo( it| that)?'],
  ['start', `(start|begin)( ${TOP})?`],
  ['skip', `skip( ${TOP})?`],
  ['done', `((its|thats|im|i am|${TOP}( is)?) )?(all )?${DONE}`],
  ['done', `mark( ${TOP})?( as)? ${DONE}`],
  ['done', `(finish|${DONE}( with)?)( ${TOP})?`],
  ['done', `(mark )?(?<name>.+?)( is| are| has| have| as)?( all)? ${DONE}`],
  ['done', `(im |i am )?(finish|${DONE}( with)?) (?<name>.+)`],
  ['start', '(start|begin) (?<name>.+)'],
  ['skip', 'skip (?<name>.+)'],
];

const PATTERNS = PHRASES.map(([verb, source]) => ({ verb, pattern: new RegExp(`^${source}$`) }));

/** The command that an utterance is, with the words that may name a step. */
export function readPhrase(utterance: string): Phrase | undefined {
  if (utterance.length > MAX_COMMAND_CHARS || utterance.includes('?')) return undefined;
  const said = spokenWords(utterance)
    .join(' ')
    .replace(LEADING_FILLER, '')
    .replace(TRAILING_FILLER, '')
    // People who think that they weren't heard say it again: "done, done".
    .replace(/^(.+?)( \1)+$/, '$1');

  for (const { verb, pattern } of PATTERNS) {
    const match = pattern.exec(said);
    if (match) return { verb, name: match.groups?.name };
  }
  return undefined;
}
