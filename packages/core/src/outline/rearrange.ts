import { nameKey } from '../compose/names';
import { lookUp, type NewId, type Schedule } from '../schedule';
import { outlineOf } from './from-schedule';
import type { Outline, OutlineLink, OutlineStep } from './schema';
import { contentOf } from './to-schedule';

/** Where a step goes and what it needs. `key` and the keys in `after` are the draft's step ids. */
export type Placing = Pick<OutlineStep, 'key' | 'track' | 'after' | 'uses'> & Partial<OutlineStep>;

export type Arrangement = Pick<Outline, 'capacities'> & { placings: Placing[] };

/** Moves a draft's steps to new tracks and links. The user's own waits and resources stay. */
export function rearrange(draft: Schedule, arrangement: Arrangement, newId: NewId): Schedule {
  const before = outlineOf(draft);
  const stepsById = new Map(before.steps.map((step) => [step.key, step]));
  const ownNames = new Map(draft.resources.map(({ name }) => [nameKey(name), name]));

  const steps = arrangement.placings.map((placing) => {
    const step = lookUp(stepsById, placing.key);
    const uses = [...placing.uses, ...step.uses].map((use) => ({
      ...use,
      resource: ownNames.get(nameKey(use.resource)) ?? use.resource,
    }));
    return {
      ...step,
      ...placing,
      after: lastOfEach([...placing.after, ...step.after.filter(setsWait)], (link) => link.key),
      uses: lastOfEach(uses, (use) => use.resource),
    };
  });

  const capacities = { ...arrangement.capacities, ...before.capacities };
  const sameIds = new Map(steps.map(({ key }) => [key, key]));
  const content = contentOf({ steps, capacities }, sameIds, newId);
  const used = new Set(content.resources.map(({ name }) => name));
  const unused = draft.resources.filter(({ name }) => !used.has(name));
  return { ...draft, ...content, resources: [...content.resources, ...unused] };
}

function setsWait({ lagSec = 0, maxWaitSec }: OutlineLink): boolean {
  return lagSec > 0 || maxWaitSec !== undefined;
}

function lastOfEach<Item>(items: Item[], keyOf: (item: Item) => string): Item[] {
  return [...new Map(items.map((item) => [keyOf(item), item])).values()];
}
