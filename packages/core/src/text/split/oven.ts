import { type OutlineUse, OVEN } from '../../outline';
import { ovenTemperatureIn } from './temperature';

const OTHER_OVENS =
  /\b(?:dutch|microwave|toaster) oven|\boven[- ]?(?:proof|safe|dish|tray|tin|glove|mitt)/g;
const BAKES = /(?<!\b(?:the|a|your|dry|pan|no|ready to)[ -])\b(?:bake|roast)\b/;
const PUTS_IN = /\b(?:in|into|to|of) (?:(?!out\b)\S+ ){0,4}oven\b/;
const TAKES_OUT = /\b(?:from|out of) (?:the )?oven\b/g;
const ON_THE_HOB =
  /\b(?:frying pan|skillet|saucepan|wok|flame|stove|hob|(?:low|medium|high) heat)\b/;
const GOES_ON =
  /\b(?:cook|cooking|leave|wait|timer)(?: it| them)?,? (?:(?:un)?covered,? )?(?:for|until|about|another|\d)/;
const COMES_OUT = /\b(?:remove|take|transfer|cool|rest|meanwhile|while)\b/;

const PREHEATS =
  /\b(?:pre-? ?heat|heat|heat up|set|turn on|turn|warm) (?:the |your |an )?oven\b(?! (?:off|down|up)\b)/;
const ADJUSTS = /\b(?:reduce|lower|raise|increase|turn) (?:\w+ ){0,2}oven\b(?! off\b)/;
const DOES_MORE = /(?:[,;]|\b(?:and|then)\b) ?(?!(?:and|or|fan|gas|convection|with)\b)[a-z]{3}/;
const LEAD_IN = /^(?:meanwhile|in the meantime|first|next|now|then|while [^,]+),? /;

/** For each lower-case sentence that needs the oven, the oven at the temperature last stated. */
export function ovenUses(sentences: string[]): (OutlineUse | undefined)[] {
  let setting: string | undefined;
  let holdsDish = false;
  return sentences.map((sentence) => {
    const isNeeded = needsOven(sentence) || (holdsDish && staysInOven(sentence));
    holdsDish = isNeeded && !preheats(sentence);
    if (!isNeeded) return undefined;
    setting = ovenTemperatureIn(sentence) ?? setting;
    return { resource: OVEN, amount: 1, setting };
  });
}

function needsOven(sentence: string): boolean {
  const text = sentence.replace(OTHER_OVENS, '').replace(TAKES_OUT, '');
  if (!text.includes('oven')) return BAKES.test(text) && !ON_THE_HOB.test(text);
  return [BAKES, PUTS_IN, PREHEATS, ADJUSTS].some((pattern) => pattern.test(text));
}

/** "Cook for 30 minutes", said of a dish that has just gone into the oven. */
function staysInOven(sentence: string): boolean {
  return GOES_ON.test(sentence) && !COMES_OUT.test(sentence) && !ON_THE_HOB.test(sentence);
}

export function preheats(sentence: string): boolean {
  return PREHEATS.test(sentence) && !BAKES.test(sentence);
}

/** "Preheat the oven to 180 °C", but not "Preheat the oven and grease a tin". */
export function onlyPreheats(sentence: string): boolean {
  return preheats(sentence) && !DOES_MORE.test(sentence.replace(LEAD_IN, ''));
}
