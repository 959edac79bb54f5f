import { withoutNumber } from '../compose/names';
import type { StepStatus } from '../run';
import { lookUp, type Track } from '../schedule';
import { stem } from '../text/word-forms';
import { wordList } from '../text/word-list';
import { spokenWords } from './spoken-words';

/** Words that deny, ask or put off. Step names hold them too: "Mix well until smooth". */
const DOUBTING =
  wordList(`no not never nothing dont doesnt didnt isnt arent wasnt werent hasnt havent aint cant cannot wont
  is are was were am has have do does did what whats when which who why how if whether
  will would should shall can could may might must be get gets getting need needs look looks
  almost nearly about half halfway partly mostly barely hardly well nicely over under
  maybe probably yet soon later tomorrow until till once before after
  second seconds minute minutes hour hours`);

const NAMELESS = wordList(
  'the a an my our your you i we they it its them this that all of in on at to for with and or up'
);

/**
 * The one step that the words name: by its whole name, or else by words that all come from its
 * name and its track's. If several fit equally, none is meant, unless they are rounds of one step.
 */
export function namedStep(
  spokenName: string,
  candidates: readonly StepStatus[],
  tracks: readonly Track[]
): StepStatus | undefined {
  const said = keywords(spokenName);
  if (said.length === 0) return undefined;

  const named = candidates.map((status) => ({ status, words: keywords(status.step.name) }));
  const wholly = named.filter(({ words }) => words.join(' ') === said.join(' '));
  if (wholly.length > 0) return only(wholly)?.status;
  if (spokenWords(spokenName).some((word) => DOUBTING.has(word))) return undefined;

  const trackWords = new Map(tracks.map(({ id, name }) => [id, keywords(name)]));
  const partly = named.filter(({ status, words }) => {
    const { name, trackId } = status.step;
    const known = [...words, ...compounds(name), ...lookUp(trackWords, trackId)];
    return said.every((word) => known.includes(word)) || known.includes(stem(said.join('')));
  });
  return soonestRound(partly.map(({ status }) => status));
}

/** "Rest (2)" out of "Rest (2)" and "Rest (3)" on one track. Different steps give none. */
function soonestRound(steps: StepStatus[]): StepStatus | undefined {
  const kinds = steps.map(({ step }) => `${step.trackId} ${withoutNumber(step.name)}`);
  if (new Set(kinds).size !== 1) return undefined;
  const soonestAt = Math.min(...steps.map(({ startAt }) => startAt));
  return only(steps.filter(({ state, startAt }) => state === 'running' || startAt === soonestAt));
}

/** A recognizer may write "push-ups" as "pushups". */
function compounds(text: string): string[] {
  const words = spokenWords(text);
  return words.slice(1).map((word, place) => stem(`${words[place]}${word}`));
}

function keywords(text: string): string[] {
  const words = spokenWords(text);
  // A closing "A" is a label, as in "Plate A", and not an article.
  const isLabel = (word: string, place: number): boolean =>
    word === 'a' && place === words.length - 1;
  return words.filter((word, place) => !NAMELESS.has(word) || isLabel(word, place)).map(stem);
}

function only<Item>(items: Item[]): Item | undefined {
  return items.length === 1 ? items[0] : undefined;
}
