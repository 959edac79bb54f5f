import type { Category, Length } from '@meanwhile/core';
import type { Entry } from '../catalog/entry';
import { type Clause, ENDS_WITH } from './clauses/clause';
import { SETTING_UP } from './words/vocabulary';

export type StepLength = Omit<Length, 'guessed'>;

/** One thing to do: a step in the user's own words, or a whole entry of the catalogue. */
export type Task = {
  name: string;
  /** Where the prompt asks for it. */
  clause: Clause;
  track: string;
  after: Task[];
} & ({ length: StepLength; entry?: undefined } | { entry: Entry; length?: undefined });

/** Tasks that are done more than once. */
export type Repeat = {
  tasks: Task[];
  times: number;
  /** What is counted, in the singular: "round", "sample", or "x" for plain times. */
  unit: string;
  /** Copies each have a track of their own; rounds follow one another. */
  copies: boolean;
  dropLastRest: boolean;
  /** One of the tasks that only one round has. */
  interval?: { task: Task; afterRound: number };
};

export type Equipment = {
  name: string;
  units: number;
  /** How many things each unit takes at once, if the prompt says. */
  holds?: number;
};

/** A time of day, in minutes since midnight: the start or finish of `task`, or else of the whole. */
export type StatedTime = { kind: 'start' | 'finish'; minutes: number; task?: Task; words: string };

/** What the draft owns up to. Each stage of the generator adds its own. */
export type Remarks = { assumptions: string[]; unrecognised: string[] };

/** All that a prompt asks for. */
export type Request = {
  title: string;
  /** The name of the track that has no dish, person or machine to be named after. */
  mainTrack: string;
  category: Category;
  together: boolean;
  tasks: Task[];
  /** Inner ones first. */
  repeats: Repeat[];
  /** How far apart copies start. */
  staggerSec?: number;
  equipment: Equipment[];
  times: StatedTime[];
  /** How long the whole should take. */
  wantedSec?: number;
};

export function ownStep(name: string, length: StepLength, clause: Clause): Task {
  return { name, length, clause, track: '', after: [] };
}

export function entryTask(entry: Entry, clause: Clause): Task {
  return { name: entry.title, entry, clause, track: '', after: [] };
}

/** How long the user's own steps among these take, end to end. */
export function totalSec(tasks: Task[]): number {
  return tasks.reduce((sum, { length }) => sum + (length?.durationSec ?? 0), 0);
}

/** Whether a task is done before an event opens. */
export function setsUp({ name, clause }: Task): boolean {
  return clause.isBeforehand === true || SETTING_UP.test(name);
}

/** Whether a task is to be "ready when" another is. */
export function endsWithAnother({ clause }: Task): boolean {
  return ENDS_WITH.test(clause.relation?.keyword ?? '');
}
