import { formatLength, lookUp, type Step } from '@meanwhile/core';
import { t } from '../../../i18n';
import { formatList } from '../../../i18n/list';
import { nameOf } from '../../../i18n/names';
import type { Slot } from '../timetable';

/** A step may wait for hundreds of others, and opening it lists them all. */
const MOST_NAMED = 12;

export type Awaited = { key: string; label: string; color?: string };

/** What a step waits for, in words: "Roast + 10 min". */
export function awaitedBy(step: Step, slots: Map<string, Slot>): Awaited[] {
  const named = step.dependencies.slice(0, MOST_NAMED).map(({ fromStepId, lagSec }) => {
    const from = lookUp(slots, fromStepId);
    const name = nameOf(from.step);
    const label =
      lagSec > 0 ? t('views.graph.lag', { step: name, length: formatLength(lagSec) }) : name;
    return { key: fromStepId, label, color: from.track.color };
  });
  const count = step.dependencies.length - named.length;
  return count > 0 ? [...named, { key: 'more', label: t('common.others', { count }) }] : named;
}

/** A step's place in the graph, for screen readers. */
export function describeNode(slot: Slot, awaited: Awaited[], isOnChain: boolean): string {
  const steps = formatList(awaited.map(({ label }) => label));
  return [
    nameOf(slot.step),
    steps ? t('views.graph.waitsForSteps', { steps }) : t('views.graph.waitsForNothing'),
    isOnChain && t('views.graph.longestChain'),
    slot.phase && t(`views.phase.${slot.phase}`),
  ]
    .filter(Boolean)
    .join('. ');
}
