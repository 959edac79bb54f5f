import { byId, formatLength, lookUp, type Resource, type ResourceUse } from '@meanwhile/core';
import { t } from '../../../i18n';
import { formatClock, formatDate } from '../../../i18n/time';
import { formatSlotLength, nameOf } from '../slot-words';
import { isOver, type Slot, type Timetable } from '../timetable';
import { itineraryRows } from './itinerary-rows';

/** "20 min · Turkey · Oven at 180 °C, Hands × 2" */
export function formatParticulars(slot: Slot, resources: Resource[]): string {
  const resourcesById = byId(resources);
  const uses = slot.step.resources.map((use) =>
    formatUse(use, lookUp(resourcesById, use.resourceId))
  );
  return [formatSlotLength(slot), nameOf(slot.track), uses.join(', ')].filter(Boolean).join(' · ');
}

function formatUse({ amount, setting }: ResourceUse, resource: Resource): string {
  const name = nameOf(resource);
  const use = amount > 1 ? t('views.itinerary.use', { resource: name, amount }) : name;
  return setting ? t('views.itinerary.setting', { use, setting }) : use;
}

/** The itinerary for a message. It may be read on another day, so it says no "Today" or "Now". */
export function itineraryText(timetable: Timetable, now: number): string {
  const { schedule, totalSec } = timetable;
  const lines = itineraryRows({ ...timetable, live: undefined }, now).flatMap((row) => {
    if (row.kind !== 'step') return ['', formatDate(row.at)];
    const { slot } = row;
    const outcome = slot.phase && isOver(slot) ? ` – ${t(`views.phase.${slot.phase}`)}` : '';
    const particulars = formatParticulars(slot, schedule.resources);
    const notes = slot.step.notes?.split('\n').filter(Boolean) ?? [];
    return [
      `${formatClock(row.at)}  ${nameOf(slot.step)} (${particulars})${outcome}`,
      ...notes.map((line) => `    ${line}`),
    ];
  });
  const title = schedule.title.trim() || t('common.untitled');
  return [`${title} (${formatLength(totalSec)})`, ...lines].join('\n');
}
