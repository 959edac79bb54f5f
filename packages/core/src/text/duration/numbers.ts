import { NUMBER_WORDS } from '../number-words';
import { placeOf, type Read, skipWords, textAt, type Token, tokenize } from './tokens';

export type FoundNumber = { value: number; start: number; end: number };

const FRACTIONS = new Map(
  Object.entries({ '½': 1 / 2, '¼': 1 / 4, '¾': 3 / 4, '⅓': 1 / 3, '⅔': 2 / 3 })
);
const PARTS = new Map(Object.entries({ half: 1 / 2, quarter: 1 / 4, quarters: 1 / 4 }));

/** Every number in a text, in digits or words: "3", "1½", "twenty-five". */
export function findNumbers(text: string): FoundNumber[] {
  const tokens = tokenize(text);
  const found: FoundNumber[] = [];
  let index = 0;
  while (index < tokens.length) {
    const number = numberAt(tokens, index);
    if (number) found.push({ value: number.value, ...placeOf(tokens, index, number.next) });
    index = number?.next ?? index + 1;
  }
  return found;
}

export function numberAt(tokens: Token[], index: number): Read<number> | undefined {
  const fraction = fractionAt(tokens, index);
  if (fraction) return fraction;
  const whole = digitsAt(tokens, index) ?? numberWordAt(tokens, index);
  if (!whole) return undefined;
  const isJoined = ['and', '&', '-'].includes(textAt(tokens, whole.next));
  const part = fractionAt(tokens, isJoined ? whole.next + 1 : whole.next);
  return part ? { value: whole.value + part.value, next: part.next } : whole;
}

/** "½", "1/2", "half", "a quarter", "three-quarters". */
export function fractionAt(tokens: Token[], index: number): Read<number> | undefined {
  const first = textAt(tokens, index);
  const alone = FRACTIONS.get(first) ?? PARTS.get(first);
  if (alone) return { value: alone, next: index + 1 };

  const second = textAt(tokens, index + 1);
  if (second === '/') {
    const [above, below] = [Number(first), Number(textAt(tokens, index + 2))];
    // "10/15 minutes" and "2/3 minutes" are ranges.
    const isRange = below > 4 || (above > 1 && textAt(tokens, index + 3).startsWith('min'));
    return above < below && !isRange ? { value: above / below, next: index + 3 } : undefined;
  }

  const partIndex = second === '-' ? index + 2 : index + 1;
  const part = PARTS.get(textAt(tokens, partIndex));
  const count = first === 'a' ? 1 : NUMBER_WORDS.get(first);
  return part && count ? { value: count * part, next: partIndex + 1 } : undefined;
}

function digitsAt(tokens: Token[], index: number): Read<number> | undefined {
  const text = textAt(tokens, index);
  if (Number.isNaN(Number.parseFloat(text))) return undefined;
  const commaMarksThousands = /,\d{3}$/.test(text);
  return { value: Number(text.replace(',', commaMarksThousands ? '' : '.')), next: index + 1 };
}

function numberWordAt(tokens: Token[], index: number): Read<number> | undefined {
  const value = NUMBER_WORDS.get(textAt(tokens, index));
  if (!value) return undefined;
  const onesIndex = skipWords(tokens, index + 1, ['-']) ?? index + 1;
  const ones = NUMBER_WORDS.get(textAt(tokens, onesIndex));
  if (value >= 20 && ones && ones < 10) return { value: value + ones, next: onesIndex + 1 };
  return { value, next: index + 1 };
}
