import { isStorageAdvice } from '../duration/asides';
import { findLengths } from '../duration/mentions';
import { wordList } from '../word-list';
import { isVerb, startsWithAction, wordsOf } from './actions';

const LABELLED =
  /^\W*(?:\w+'s |pro |side |top )?(?:notes?|tips?|hint|n\.?b|p\.?s|warning|caution|important)\b ?(?:[:.!-]|that)/i;
const SUMMARY =
  /^(?:(?:serves|servings?|makes|yields?)\b:? (?:about )?\d|(?:(?:prep|preparation|active|total)(?: time)?|cook(?:ing)? time) ?:? ?\d)/i;
const CAUTION =
  /^(?:do not|don't|never|avoid|be careful|take care|remember,|alternatively|otherwise|for example)\b(?! forget)/i;
const ASIDE = /^\([^()]*\)\W*$/;
const WEB_ADDRESS = /^<?(?:https?:\/\/|www\.)\S+$/i;

const OPENS_WITH_SUBJECT = /^(?:this(?! time)|these|it|they|there|not|you don't)\b/i;
const STATING_VERBS = wordList(`is are was will won't should might may can can't could would has
  it's it'll that's they're i i've tastes works depends makes helps goes`);
/** "The cells are then washed", "you can add the cheese". */
const TELLS_WHAT_TO_DO =
  /\b(?:is|are|was|were|(?:should|must) be) (?:then |now |\w+ly )?\w+ed\b|\byou (?:can|should|must|need to|will) (?!also|already|see|notice|feel|have|get|end up|be )/i;
const CONDITION = /^(?:once|when|while|after|before|as soon as|meanwhile|now|then|next)\b/i;
const GIVES_LENGTH =
  /^(?:\(|(?:this|it|that)\b.{0,30}\btakes?\b|(?:about|around|approximately|roughly) \d.{0,20}$)/i;

/** A sentence that is a remark whatever length it mentions: "Note: …", "Total time: 1 hour". */
export function isLabelledRemark(sentence: string): boolean {
  return (
    [LABELLED, SUMMARY, WEB_ADDRESS].some((pattern) => pattern.test(sentence)) ||
    isCaution(sentence)
  );
}

/** "Do not overmix", but not "Do not move them until firm (30 min)", which is a wait. */
function isCaution(sentence: string): boolean {
  return (
    CAUTION.test(sentence) && !findLengths(sentence).some(({ before }) => /\buntil\b/.test(before))
  );
}

/** A sentence that tells the reader something but gives them nothing to do. */
export function isStatement(sentence: string): boolean {
  if (ASIDE.test(sentence) || isOnlyStorageAdvice(sentence)) return true;
  if (startsWithAction(sentence) || CONDITION.test(sentence)) return false;
  const hasAction = sentence.split(/[,:;] ?| then /).some(startsWithAction);
  if (hasAction || TELLS_WHAT_TO_DO.test(sentence)) return false;
  const words = wordsOf(sentence);
  if (words[0] === 'if' && words.some(isVerb) && !words.includes('will')) return false;
  return OPENS_WITH_SUBJECT.test(sentence) || words.some((word) => STATING_VERBS.has(word));
}

/** "This takes about 10 minutes", which times the step before it. */
export function onlyGivesLength(sentence: string): boolean {
  return GIVES_LENGTH.test(sentence) && (!sentence.startsWith('(') || ASIDE.test(sentence));
}

function isOnlyStorageAdvice(sentence: string): boolean {
  const doesMore =
    startsWithAction(sentence) && !/^(?:store|keep|refrigerate|freeze)\b/i.test(sentence);
  return !doesMore && findLengths(sentence).some(isStorageAdvice);
}
