import { startsSentence, startsWithAction } from './actions';
import { endsInAbbreviation } from './sentences';

const ENDS_SENTENCE = /[.!?:]["']?$|[.!?]\)$/;
const DANGLES =
  /(?:[,(&/]|\b(?:a|about|an|and|at|for|from|into|of|or|the|then|to|until|with)|\d-)$/;
const CARRIES_ON = /^(?:(?:and|or|but|until|with|at|to|of)\b|[,)])/;
const STARTS_WITH_AMOUNT = /^[\d½¼¾]/;

/** Editors and mail programs wrap between these widths. */
const NARROWEST = 30;
const WIDEST = 120;
/** Indents and proportional type leave wrapped rows short of the longest by about this share. */
const RAGGED_EDGE = 0.15;

/** The width at which these rows were wrapped, or Infinity if they can't have been. */
export function wrapWidth(rows: string[]): number {
  const longest = rows.reduce((most, row) => Math.max(most, row.length), 0);
  const isProse = rows.some((row) => row.endsWith('.'));
  return isProse && longest >= NARROWEST && longest <= WIDEST ? longest : Infinity;
}

/** Whether a row carries on the sentence of the row above it. */
export function continuesLine(above: string, row: string, width: number): boolean {
  if (!/\w/.test(row)) return false;
  const ending = above.slice(-20);
  if (endsInAbbreviation(above)) return !startsSentence(row);
  if (CARRIES_ON.test(row) && !ending.endsWith('.')) return true;
  if (ENDS_SENTENCE.test(ending) || /^\d+$/.test(row)) return false;
  if (DANGLES.test(ending)) return true;
  if (startsSentence(row)) return false;
  if (STARTS_WITH_AMOUNT.test(row) && isAmountRow(above)) return false;

  const [firstWord = ''] = row.split(' ', 1);
  const ranOutOfRoom = above.length + 1 + firstWord.length > width * (1 - RAGGED_EDGE);
  return (
    ranOutOfRoom || (startsLikeSentence(above) && /^[a-z]/.test(row) && !startsWithAction(row))
  );
}

/** "200 g flour", as opposed to "2. Add the flour" or "20 minutes. Add the flour". */
function isAmountRow(row: string): boolean {
  return STARTS_WITH_AMOUNT.test(row) && !/[.)] [A-Z]/.test(row);
}

/** Someone who starts no row with a capital says nothing by starting this one without. */
function startsLikeSentence(row: string): boolean {
  return /^(?:[A-Z]|\d+[.)] |[-*•] )/.test(row);
}
