import type { Category } from '@meanwhile/core';
import type { Entry } from '../../catalog/entry';
import { SECTION_TRAITS } from '../../catalog/sections';
import type { Remarks } from '../request';
import { anyOf, everywhere, pattern } from '../words/pattern';
import { COMPANION, CUISINE, FEAST, LOOSE_VERB, MEAL } from '../words/vocabulary';
import { inSentence, inWords, stemsOf } from '../words/words';
import type { EntryFinder, Phrase } from './entry-finder';
import { suits } from './suits';
import type { Wishes } from './wishes';

export type Choosing = { finder: EntryFinder; wishes: Wishes; category: Category };

/** The entries that some words name, and what there is to say about the reading. */
export type Naming = Remarks & { entries: Entry[] };

const SEPARATOR = pattern`^${anyOf('and with plus on for of from to in or over using')}$`;

/** Beside a name, these say nothing more about what is wanted. */
const IDLE = everywhere(
  pattern`${LOOSE_VERB}|${MEAL}|${CUISINE}|${FEAST}|${COMPANION}|${anyOf(`bake baking hosting throwing running organi[sz]e set
  start starting sides? dessert starter mains? course batch loaf loaves dozen products? samples?
  agenda order eat eating arrives? arriving coming finish(?:ed|ing)? sit down healthy light cheap romantic food bowls? fillets? platter kick-off party
  warm-up cool-down prep years? olds? place backyard gym lab beginners?`)}`
);

/** Any pie will do for "a pie", but not for "key lime pie". */
const KIND_OF_DISH = anyOf('sauce soup pies? cakes? tart pudding sandwich(?:es)? casserole beans');
const PLAIN_BAKE = pattern`^${anyOf('rolls bread')}$`;

/** With another of these in its name, a dish is cooked in another way, and for another time. */
const PROTEIN = anyOf(`chicken turkey duck beef steak pork lamb sausage fish salmon cod tuna shrimp
  prawns? crab lobster scallops? tofu`);

/** Beside a dish that has one, these name a part of it. */
const PART = pattern`^${anyOf('dough sauce batter')}$`;

export function nameEntries(text: string, choosing: Choosing, earlier: Entry[]): Naming {
  const naming: Naming = { entries: [], assumptions: [], unrecognised: [] };
  for (const thing of listedThings(choosing.finder.phrasesIn(text))) {
    const known = [...earlier, ...naming.entries];
    const words = thing.map((phrase) => phrase.words).join(' ');
    const named = namingPhrases(thing, choosing.category);
    const entries = named
      .flatMap((phrase) => choose(phrase, choosing, known) ?? [])
      .filter((entry) => named.length > 1 || hasProteinOf(words, entry));
    const covering = [...new Set([...known, ...entries])];
    const saysMore =
      entries.length < named.length ||
      thing.some((phrase) => !named.includes(phrase) && addsTo(covering, phrase.words));
    const isLoose = named.some(
      (phrase, index) => phrase.choices ?? phrase.entry !== entries[index]
    );

    naming.entries.push(...new Set(entries.filter((entry) => !known.includes(entry))));
    if (entries.length === 0 && saysMore) naming.unrecognised.push(words);
    if (entries.length > 0 && (saysMore || isLoose)) {
      naming.assumptions.push(
        `Took "${words}" as ${inWords(entries.map(({ title }) => inSentence(title)))}.`
      );
    }
  }
  return naming;
}

function hasProteinOf(words: string, entry: Entry): boolean {
  const [protein] = PROTEIN.exec(words) ?? [];
  if (!protein || entry.role !== 'main') return true;
  return !addsTo([entry], protein) || entry.contains.includes(protein.toLowerCase());
}

function listedThings(phrases: Phrase[]): Phrase[][] {
  const things: Phrase[][] = [[]];
  for (const phrase of phrases) {
    if (SEPARATOR.test(phrase.words)) things.push([]);
    else things.at(-1)?.push(phrase);
  }
  return things;
}

/** A dish's last word says what it is: "lamb tagine" is no roast lamb, and "salmon pasta" is pasta. */
function namingPhrases(thing: Phrase[], category: Category): Phrase[] {
  const exact = thing.filter(({ entry, choices }) => entry && !choices);
  const isDescribed = thing.filter(({ words }) => addsTo([], words)).length > 1;
  const named = thing.filter(({ words, entry, choices }, index) => {
    // "Toast the nuts" asks for no toast, and "duck legs" for no workout.
    if (entry?.role === 'bread' && thing[index + 1]?.words === 'the') return false;
    if (entry?.section === 'workouts' && category === 'cooking') return false;
    if (isDescribed && exact.length === 1 && PLAIN_BAKE.test(words)) return false;
    if (!entry || !choices) return entry;
    if (isDescribed && KIND_OF_DISH.test(words)) return false;
    return (
      SECTION_TRAITS[entry.section].category === category && (entry.role ?? exact.length === 0)
    );
  });
  const last = named.at(-1);
  if (!last?.entry?.role) return named;
  const following = thing[thing.indexOf(last) + 1];
  if (following && !last.words.includes(' ') && addsTo([last.entry], following.words)) return [];
  const [first] = named;
  // A plural describes nothing: "burgers hot dogs" is a list that lacks its comma.
  const mayDescribe = named.length === 2 && !first?.words.endsWith('s');
  const isOneDish = mayDescribe && (first?.choices ?? last.entry.role === 'main');
  return isOneDish ? [last] : named;
}

/** A name that fits several dishes means one that suits the diet and goes with the rest. */
function choose(phrase: Phrase, choosing: Choosing, known: Entry[]): Entry | undefined {
  const { finder, wishes } = choosing;
  const { entry, words, choices } = phrase;
  const main = known.find(({ role }) => role === 'main');
  if (main && PART.test(words) && !addsTo([main], words)) return main;
  if (wishes.audience && entry?.kind === 'party') {
    return finder.findByName(`${wishes.audience} ${words}`) ?? entry;
  }
  if (main && entry?.role === 'main' && !words.includes(' ')) {
    // Beside another main, "spaghetti" is part of it or a plain side, and no bolognese.
    if (!addsTo([main], words)) return main;
    const plain = finder.findByName(`plain ${words}`);
    if (plain) return plain;
  }
  if (!entry || (!choices && (!entry.role || suits(entry, wishes)))) return entry;
  return bestNamesake(phrase, choosing, known) ?? entry;
}

function bestNamesake(
  { words, choices }: Phrase,
  { finder, wishes }: Choosing,
  known: Entry[]
): Entry | undefined {
  const isNamesake = ({ title }: Entry): boolean =>
    stemsOf(words).every((stem) => stemsOf(title).includes(stem));
  const suitable = (choices ?? finder.entries.filter(isNamesake)).filter((other) =>
    suits(other, wishes)
  );
  const partners = known
    .flatMap(({ goesWith }) => goesWith)
    .flatMap((id) => suitable.filter((other) => other.id === id));
  const quick = suitable.find(({ tags }) => wishes.isInAHurry && tags.includes('quick'));
  return partners[0] ?? quick ?? suitable[0];
}

/** Whether words ask for something that these entries don't already have. */
export function addsTo(entries: Entry[], words: string): boolean {
  const stems = stemsOf(words.replace(IDLE, ''));
  return stems.some((stem) => !entries.some((entry) => vocabularyOf(entry).has(stem)));
}

const vocabularies = new WeakMap<Entry, Set<string>>();

function vocabularyOf(entry: Entry): Set<string> {
  const { title, otherNames, tags, steps } = entry;
  const vocabulary =
    vocabularies.get(entry) ??
    new Set(stemsOf([title, ...otherNames, ...tags, ...steps.map(({ name }) => name)].join(' ')));
  vocabularies.set(entry, vocabulary);
  return vocabulary;
}
