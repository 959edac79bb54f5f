import { type RunAlert, STEP_EVENT_KINDS, type StepEvent } from '@meanwhile/core';
import { t } from '../i18n';
import { formatShortList } from '../i18n/list';

const MAX_NAMES = 3;

export type NamedEvent = Pick<StepEvent, 'kind' | 'stepName'>;

/** The most pressing event is the title. The others and the run's name make the body. */
export function describeAlert(alert: RunAlert): { title: string; body: string } {
  const [title = alert.title, ...lines] = describeEvents(alert.events, 'alert');
  lines.push(describeRun(alert));
  if (alert.moreFollow) lines.unshift(t('handsFree.alert.moreFollow'));
  return { title, body: lines.join('\n') };
}

/** One phrase for each kind of event, the most pressing first. */
export function describeEvents(events: NamedEvent[], medium: 'alert' | 'cue'): string[] {
  return STEP_EVENT_KINDS.flatMap((kind) => {
    const names = events.filter((event) => event.kind === kind).map((event) => event.stepName);
    if (names.length === 0) return [];
    return t(`handsFree.${medium}.${kind}`, { steps: formatShortList(names, MAX_NAMES) });
  });
}

function describeRun({ title, startsRun, finishesRun }: RunAlert): string {
  if (finishesRun) return t('handsFree.alert.finishesRun', { title });
  return startsRun ? t('handsFree.alert.startsRun', { title }) : title;
}
