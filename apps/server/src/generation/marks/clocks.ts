import { anyOf, everywhere, pattern, type Rewrite, rewrite } from '../words/pattern';
import { CLAUSE_END, markAll, unmark, WORD_START } from './marks';

export type Clock = {
  /** Since midnight. Where `sure` is false it may mean twelve hours later. */
  minutes: number;
  sure: boolean;
};

export type ClockSpan = { from?: Clock; to?: Clock };

const UNIT =
  anyOf(`c f deg degrees? g xg rpm v x k km kg lbs? mph kph ml percent incline metres miles?
  s secs? seconds? m mins? minutes? h hrs? hours? days? times reps rounds sets pace people`);

const NO_UNIT = pattern`(?![\w°%/]|[.,:]\d| ?[°%]|[ -]${UNIT})`;
const HOUR = /1[0-2]|0?[1-9]/;
const WITH_HALF = pattern`${HOUR}(?:[:.]?[0-5]\d)? ?(?:[ap]m|o'?clock)\b`;
const WITH_MINUTES = pattern`(?:2[0-3]|[01]?\d):[0-5]\d(?:${NO_UNIT}|(?= second ))`;
const PLAIN = pattern`${WITH_HALF}|${WITH_MINUTES}`;
const LOOSE = pattern`${PLAIN}|${HOUR}(?:\.[0-5]\d)?${NO_UNIT}`;
const UNTIL = anyOf('until till til');
const TO = pattern` ?- ?| (?:to|${UNTIL}) `;

/** "Overnight at 4" is a temperature, and "treadmill at 6" a speed. */
const NO_SETTING = pattern`(?<!${anyOf(
  'incubate spin centrifuge overnight store hold treadmill'
)}(?:(?!start)[^,.\n]){0,30})`;

const AMONG_TIMES = /(?<=>[^]*)|(?=[^]*<)/;

const FORMS = [
  pattern`${WORD_START}(?:from ${LOOSE}${TO}${LOOSE}|(?:at )?(?:${LOOSE}${TO}${PLAIN}|${PLAIN}${TO}${LOOSE}))`,
  pattern`${WORD_START}(?:(?:at|by|for|from|before|${UNTIL}) )?(?:about |around )?${PLAIN}`,
  pattern`${WORD_START}(?:${NO_SETTING}at|by|before|around|${UNTIL}|(?<=ready )for) (?:about |around )?${LOOSE}`,
  pattern`(?<=\b(?:starts?|starting) )${LOOSE}${CLAUSE_END}`,
  // Once one time has been given, an agenda's others need less to go on.
  pattern`(?<=${anyOf('arrives? doors curfew ends? finish close')} )${LOOSE}${AMONG_TIMES}`,
  pattern`(?<=>[^]*[,\n] ?)${LOOSE}${TO}${LOOSE}`,
  pattern`${WORD_START}${HOUR}-${HOUR}${CLAUSE_END}${AMONG_TIMES}`,
  pattern`${HOUR}${NO_UNIT}(?<=>[^,\n]+[,\n] ?\d+)(?= [^,\n\d]+[,\n] ?<)`,
  // A heading's hours: "picnic 1-3: games, lunch".
  pattern`(?<=^[^\d:,]* )(?<!${anyOf('days? weeks? steps? sets? for serves')} )${HOUR}${TO}${HOUR}(?=: |\. before)`,
];

const SPOKEN: Rewrite[] = [
  [pattern`\bhalf past (${HOUR})\b`, '$1:30'],
  [pattern`\b(at|by) half (${HOUR})\b`, '$1 $2:30'],
  [pattern`\b(?:a )?quarter past (${HOUR})\b`, '$1:15'],
  [pattern`\bbetween (${LOOSE}) and (?=${LOOSE})`, 'from $1 to '],
  [pattern`(?<=\w{3}day |tomorrow )(?=${HOUR}${TO}${HOUR}(?:${CLAUSE_END}| with))`, 'from '],
  // "Set up 8-9, sale 9-1": ranges that join up are times of day.
  [pattern`(?<=[a-z] )(?<!from )(?=${HOUR}-(${HOUR})[,\n][a-z ]+\1-${HOUR}${CLAUSE_END})`, 'from '],
  [/(?<=\d|[ap]m)[- ]?ish\b/i, ''],
  [/(?<=\d) in the morning\b/i, 'am'],
  [/(?<=\d) in the (?:afternoon|evening)\b/i, 'pm'],
  [
    /(?<=^|\n|\b(?:at|by|for|arrive|starts?|ready) )([01]?\d|2[0-3])\.([0-5][05])\b(?! ?(?:h|min|%))/i,
    '$1:$2',
  ],
];

/** Marks times of day, each with the word that leads into it: "<by_6:30pm>", "<from_2_to_4>". */
export function markClocks(text: string): string {
  return markAll(rewrite(text, SPOKEN), 'clock', FORMS);
}

export function readClockMark(clockMark: string): ClockSpan {
  const words = unmark(clockMark);
  const figures = words.matchAll(everywhere(/(\d{1,2}?)(?:[:.]?(\d\d))?(?!\d) ?([ap]m)?/i));
  const [first, second] = [...figures].map(readClock);
  return !second && UNTIL.test(words) ? { to: first } : { from: first, to: second };
}

function readClock([, hours = '', minutes = '0', half]: RegExpExecArray): Clock {
  const afternoonHours = half?.toLowerCase() === 'pm' ? 12 : 0;
  const isOf24 = !half && (Number(hours) > 12 || hours.startsWith('0'));
  const hour = isOf24 ? Number(hours) : (Number(hours) % 12) + afternoonHours;
  return { minutes: hour * 60 + Number(minutes), sure: isOf24 || half !== undefined };
}
