import { type Conflict, formatLength, type Schedule, type Step } from '@meanwhile/core';
import { t } from '../../i18n';
import { nameById, quoted } from '../../i18n/names';
import { describeLength, describeUse, describeWaits, joinFacts } from '../../i18n/wording';
import { describeTiming } from '../editor/timing/wording';

/** What sets the two sides of a conflict apart, a line for each fact. */
export function compareVersions(
  conflict: Conflict,
  mine: Schedule,
  theirs: Schedule
): { mine: string; theirs: string } {
  const [myFacts, theirFacts] = [factsOf(conflict, mine), factsOf(conflict, theirs)];
  return {
    mine: describeAgainst(theirFacts, myFacts),
    theirs: describeAgainst(myFacts, theirFacts),
  };
}

function describeAgainst(otherFacts: string[], facts: string[]): string {
  if (facts.length === 0) return t('sync.conflict.deleted');
  const own = facts.filter((fact) => !otherFacts.includes(fact));
  const lacking = otherFacts.filter((fact) => !facts.includes(fact));
  if (own.length > 0) return own.join('\n');
  if (lacking.length > 0) return t('sync.conflict.without', { facts: joinFacts(lacking) });
  return t('sync.conflict.changed');
}

/** None if it has been deleted. */
function factsOf({ part, id }: Conflict, schedule: Schedule): string[] {
  const isIt = (item: { id: string }): boolean => item.id === id;
  switch (part) {
    case 'steps':
      return schedule.steps.filter(isIt).flatMap((step) => factsOfStep(step, schedule));
    case 'tracks':
      return schedule.tracks.filter(isIt).map(({ name }) => name);
    case 'resources':
      return schedule.resources
        .filter(isIt)
        .flatMap(({ name, capacity }) => [name, t('editor.resources.withCapacity', { capacity })]);
    case 'header':
      if (id === 'anchor' || id === 'timing') return describeTiming(schedule).split('\n');
      if (id === 'category') return [t(`common.category.${schedule.category}`)];
      return schedule[id]?.split('\n') ?? [];
  }
}

function factsOfStep(step: Step, { steps, tracks, resources }: Schedule): string[] {
  const { minSec, maxSec } = step;
  const facts = [
    step.name,
    describeLength(step),
    minSec && t('run.step.atLeast', { length: formatLength(minSec) }),
    maxSec && t('run.step.atMost', { length: formatLength(maxSec) }),
    step.manualStart && t('editor.step.manual'),
    nameById(tracks, step.trackId),
    ...step.resources.map((use) => describeUse(use, resources)),
    ...step.dependencies.flatMap((link) => [
      t('editor.step.after', { names: quoted(nameById(steps, link.fromStepId)) }),
      describeWaits(link),
    ]),
    step.notes,
  ];
  return facts.flatMap((fact) => fact || []);
}
