import { type Category, HANDS } from '@meanwhile/core';
import { CLAUSE_END } from '../marks/marks';
import type { Equipment, Task } from '../request';
import { anyOf, pattern } from '../words/pattern';
import { COMPANION, EXACTLY } from '../words/vocabulary';
import { HAVE } from './equipment';

const WORKERS = anyOf(`cooks? chefs? bakers? techs? technicians? cleaners? pairs?-of-hands
  (?:people|person|of-us|adults)(?:-are)?-(?:cooking|working|cleaning|helping|in-the-kitchen)`);

const TEAM = pattern`${HAVE}{0,6}(?:for )?(?:the )?(?<team>\d+) ${WORKERS}`;
const PEOPLE = pattern`${HAVE}{0,6}(?:for )?(?:the )?(?<team>\d+) ${anyOf('people person of-us adults')}
  (?! at a time|[^]*[,.:] each\b)`;
const PAIR = pattern`${HAVE}{0,6}(?<help>me and my ${COMPANION}|my ${COMPANION} and (?:i|me)\b)`;
const HELPED = pattern`${HAVE}{0,6}
  (?<help>(?<helpers>\d+) helpers?|a helper|my \w+ (?:is |can |will )?help(?:s|ing)?\b)`;
const ALONE = pattern`(?:${anyOf("it'?s i'?m i am cooking working")} )*
  ${anyOf('just-me only-me by-myself on-my-own alone solo single-handed')}
  (?: ${anyOf('cooking working here today (?:at|in|on)-the-\\w+')})*(?:${CLAUSE_END}|(?= so ))`;
/** Samples can only be staggered, or timed exactly, around whoever handles them. */
const IN_TURN = pattern`(?:\bso )?\bstagger\w*(?: them| the \w+)?${CLAUSE_END}`;

/** Takes "two cooks", "my wife is helping" or "just me" out of a tidied prompt. */
export function takeWorkers(
  prompt: string,
  category: Category
): { hands: Equipment[]; rest: string } {
  // At a meal or an event, people are guests; at a workout they all join in.
  const peopleWork = category === 'lab' || category === 'other';
  const forms = [TEAM, HELPED, ALONE, ...(peopleWork ? [PEOPLE, PAIR] : [])];
  const found = forms.map((form) => form.exec(prompt)).find(Boolean);
  const rest = prompt.replace(IN_TURN, '');
  if (!found) {
    const takesTurns = category === 'lab' && (IN_TURN.test(prompt) || EXACTLY.test(prompt));
    return { hands: takesTurns ? [{ name: HANDS, units: 1 }] : [], rest };
  }

  const { team = 1, help, helpers = 1 } = found.groups ?? {};
  const units = Math.max(help ? Number(helpers) + 1 : Number(team), 1);
  return {
    hands: [{ name: HANDS, units }],
    rest: rest.replace(found[0], PAIR.test(found[0]) ? 'we' : ''),
  };
}

/** The catalogue's chores take a pair of hands, and so the user's own must share them. */
export function handsForChores(tasks: Task[]): Equipment[] {
  if (!tasks.some(({ entry }) => entry?.section === 'chores')) return [];
  const doers = new Set(tasks.flatMap(({ clause }) => clause.owner ?? []));
  return [{ name: HANDS, units: Math.max(doers.size, 1) }];
}
