import type { Schedule } from '@meanwhile/core';
import type { Section } from './entry';

type SectionTraits = Pick<Schedule, 'category' | 'timing'> & {
  /** Each step follows on by itself, with no Start to tap between rounds or speeches. */
  runsByTheClock: boolean;
};

const KITCHEN: SectionTraits = { category: 'cooking', timing: 'together', runsByTheClock: false };

export const SECTION_TRAITS: Record<Section, SectionTraits> = {
  meals: KITCHEN,
  drinks: KITCHEN,
  recipes: KITCHEN,
  protocols: { category: 'lab', timing: 'asap', runsByTheClock: false },
  workouts: { category: 'workout', timing: 'asap', runsByTheClock: true },
  events: { category: 'event', timing: 'asap', runsByTheClock: true },
  chores: { category: 'other', timing: 'asap', runsByTheClock: false },
};
