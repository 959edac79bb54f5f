import { wordList } from '../word-list';

const VERBS = wordList(`
  add adjust aliquot allow analyse analyze apply arrange aspirate assemble attach autoclave bake
  baste beat begin blanch blend blitz block blot boil braise break brew bring broil brown brush
  build butter carve centrifuge change check chill chop clean close coat collect combine complete
  connect continue cook cool core count cover crack cream crumble crush culture cut decant decorate
  deglaze dice digest dilute dip discard dispense dissolve distribute divide drain dress drizzle
  drop dry dust eat elute empty enjoy equilibrate ferment fill filter finish fix flatten flip fluff
  fold form freeze fry garnish gather get give glaze grab grate grease grill grind grow halve hang
  harvest heat hold homogenise homogenize image immerse incubate inject inoculate insert invert jog
  keep knead label ladle lay layer leave let lift line load lower lyse make marinate mash measure
  melt microwave mince mix mount move muddle open pack paint parboil pass pat peel pellet perform
  pick pipet pipette place plate poach pop pour preheat prep prepare press prick proceed process
  prove pull pulse punch puree push put read reduce refrigerate reheat remove repeat replace reserve
  rest resuspend return rinse roast rock roll rotate rub run salt sand saute sauté scatter scoop
  scrape seal sear season separate serve set shake shape shred sieve sift simmer skim slice soak
  sonicate spin split spoon spray spread sprinkle sprint squeeze stain stand start steam steep
  sterilise sterilize stir stop store strain streak stretch stuff submerge swim swirl take taste
  tear thaw throw tip toast top toss transfer trim turn uncover use vortex wait walk warm wash weigh
  whip whisk wipe withdraw wrap
`);

/** Words that, with a capital, can only be the start of a sentence. */
const OPENERS = wordList(`
  after as at before do don't during finally first for if in it meanwhile next note now once the
  then these they this to using when while with you
`);

/** A text's words in lower case. */
export function wordsOf(text: string): string[] {
  return text.toLowerCase().match(/[a-zà-öø-ÿ]+(?:'[a-z]+)?/g) ?? [];
}

export function isVerb(word: string): boolean {
  return VERBS.has(word);
}

/** "Stir…", "Gently stir…", "Then stir…". */
export function startsWithAction(text: string): boolean {
  const [first = '', second = ''] = openingWords(text);
  const isAdverb = first.endsWith('ly') || ['then', 'now', 'pre'].includes(first);
  return isVerb(first) || (isAdverb && isVerb(second));
}

/** Whether a capital here starts a sentence rather than a name, such as "Dijon" or "PBS". */
export function startsSentence(text: string): boolean {
  if (!/^[A-Z][a-z]/.test(text)) return false;
  return startsWithAction(text) || OPENERS.has(openingWords(text)[0] ?? '');
}

function openingWords(text: string): string[] {
  return /^[a-z]/i.test(text) ? wordsOf(text.slice(0, 40)) : [];
}
