import { capitalised } from '@meanwhile/core';
import { CLOCK, LENGTH, withoutMarks } from '../marks/marks';
import { anyOf, pattern, type Rewrite, rewrite } from '../words/pattern';
import { VERB } from '../words/vocabulary';
import { inSentence } from '../words/words';
import { AT_ONCE, type Clause } from './clause';

const TAKES = pattern`(?:${anyOf("which that that'll it'll each will should usually only")} )*
  ${anyOf('takes? taking needs? lasts? lasting is are gets')}`;

const AROUND_FIGURES: Rewrite[] = [
  [pattern`(?:^(?:it|this|they) )?${TAKES}(?: me| us)? (?=${LENGTH})`, ''],
  [pattern`(?<=${LENGTH}) (?:each(?! side| leg| arm| way)|long(?! \w)|apiece|apart)\b`, ''],
  [pattern`(?<=${LENGTH} )on(?! \w)`, 'work'],
  [pattern`(?<=${LENGTH} )off(?! \w)`, 'rest'],
  [pattern`(?<= )a (?=${LENGTH}$)`, ''],
  [pattern`${anyOf('starts? starting begins? beginning')} (?=${CLOCK})`, ''],
  [AT_ONCE, ''],
];

const OPENING =
  anyOf(`i'll i'd i'm i've we'll we're let's i we you please and also plus so first(?=-(?:i|we|do|a)\\b) now
  today tonight tomorrow am (?:cooking|making)(?=-an?\\b)
  just an the some my our of for with to it it's each will should must can gotta
  (?:need|needs|have|has|want|like|going|got)-to needs? wants? do does doing gets has is are
  (?:start|starting|begin|finish|finishing|end|ending)(?:-off)?-(?:with|by) there's there-is
  alternate(?:-between)? alternating(?:-between)? repeat`);

const CLOSING =
  anyOf(`for of and at with (?<!after-)each after is are (?:with|for|and)-a an the to first too as-well total please
  thanks in-total which that afterwards at-the-(?:very-)?end to-finish to-start (?<!get-|gets-|getting-)ready`);

const ENDS: Rewrite[] = [
  [/^(break|gap|rest)s$/i, '$1'],
  [pattern`^first (?=${VERB})(?!coat|rise|proof|wash$)`, ''],
  [pattern`^(?:(?:${OPENING}|a(?= )|[-/=])(?: |$))+`, ''],
  [pattern`(?:(?:^| )(?:${CLOSING}|[-/=]))+$`, ''],
];

/** A clause without its figures and the words around them: "I need to mop for 15 min" is "Mop". */
export function stepName(text: string): string {
  return capitalised(rewrite(withoutMarks(rewrite(text, AROUND_FIGURES)), ENDS));
}

/** A step's name for the middle of a sentence. "Sam" keeps the capital that "Mop" loses. */
export function asQuoted(name: string, { lead, text, owner }: Clause): string {
  const [word = ''] = name.split(' ');
  const opensSentence = text.startsWith(word) && !/[a-z,]$/i.test(lead);
  return text.includes(word) && (word === owner || !opensSentence) ? name : inSentence(name);
}
