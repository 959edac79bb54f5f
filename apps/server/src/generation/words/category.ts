import type { Category } from '@meanwhile/core';
import { FOOD } from './food';
import { anyOf, countMatches, pattern } from './pattern';
import { CUISINE, EVENT_SLOT, EXERCISE, HOUSE_VERBS, KITCHEN_VERBS, LAB_VERBS } from './vocabulary';

const HOUSE = anyOf(
  HOUSE_VERBS,
  `clean cleaning chores laundry washer dryer dishes dishwasher bathroom bedroom homework teeth school
  bedtime bath dressed pomodoros? focus emails? lawn (?<!hot-)dog bins trash groceries garage
  wipe deck fence car closet fridge`
);

const LAB = anyOf(
  LAB_VERBS,
  `samples? drug mice inject cells? antibody primary secondary pbs tbst q?pcr dna rna gels? buffer enzyme pellet tubes?
  supernatant ethanol incubation denaturation annealing extension thermocycler rpm slides? stain
  substrate assay elisa culture reagents? membrane protocol microscope lab tlc xylene staining od\\d* plate-reader wells?`
);

const WORKOUT =
  anyOf(`workout warm-up cool-down rounds? sets(?!-up) fartlek laps x-\\d+00-m rower shoulders biceps stations pilates drills reps intervals? circuit tabata hiit emom
  amrap jog run running swim freestyle bike rowing treadmill yoga stretch(?:es|ing)? cardio gym tempo
  exercises? training boxing sparring climbing hangboard soccer (?:foot|basket|volley|net)ball pace pose bench hard`);

const EVENT =
  anyOf(`meetup meeting conference wedding party birthday gig concert show agenda webinar
  housewarming anniversary bride groom fair open-house interviews? sleepover lesson lecture shoot tournament festival sale offsite caterers? movie
  guests speakers? stand-up retro band dj florist gala rehears(?:al|es?) church hackathon quiz set-up teardown drinks venue act-\\d curtain baby-shower gifts arrivals decorat(?:e|ions)`);

/** On a tie, the earlier wins. */
const SIGNS: [Category, RegExp][] = [
  ['other', HOUSE],
  ['lab', LAB],
  [
    'cooking',
    pattern`${FOOD}|${CUISINE}|${anyOf(KITCHEN_VERBS, 'ovens? dinner(?!-\\d+-[hm]) brunch supper meal recipe vegan vegetarian dessert thanksgiving \\d-courses?')}`,
  ],
  ['event', pattern`${EVENT}|${EVENT_SLOT}`],
  ['workout', pattern`${WORKOUT}|${EXERCISE}`],
];

/** The field that most of the prompt's words belong to. `named` has one for each entry named. */
export function categoryOfPrompt(text: string, named: Category[]): Category {
  // An event is made of other fields' things, such as pizza, so its name in a title counts twice.
  const [title = ''] = /^[^,.:]*(?=[.:] )/.exec(text) ?? [];
  const fields = EVENT.test(title) ? [...named, 'event'] : named;
  const votes = SIGNS.map(([category, signs]) => ({
    category,
    count: countMatches(text, signs) + fields.filter((other) => other === category).length,
  }));
  return votes.reduce((best, vote) => (vote.count > best.count ? vote : best)).category;
}
