import {
  byId,
  formatLength,
  lastAction,
  lookUp,
  type Run,
  type RunAction,
  type Schedule,
  type StartConflict,
  type Step,
  type WaitReason,
} from '@meanwhile/core';
import { t } from '../../i18n';
import { formatList } from '../../i18n/list';
import { formatMoment } from '../../i18n/time';

/** "Pause all", or "Done: Roast". */
export function describeAction(kind: RunAction['kind'], step?: Step): string {
  const action = t(`run.action.${kind}`);
  return step ? t('run.actionOn', { action, step: step.name }) : action;
}

export function describeLastAction(run: Run): string | undefined {
  const last = lastAction(run);
  return last && describeAction(last.action.kind, last.step);
}

/** "20 min", or "About 10 min, at most 12 min". */
export function describeLength({ durationSec, variable, minSec, maxSec }: Step): string {
  if (!variable) return durationSec === 0 ? t('run.step.milestone') : formatLength(durationSec);
  const parts: string[] = [t('run.step.about', { length: formatLength(durationSec) })];
  if (minSec) parts.push(t('run.step.atLeast', { length: formatLength(minSec) }));
  if (maxSec) parts.push(t('run.step.atMost', { length: formatLength(maxSec) }));
  return parts.join(', ');
}

/** "Oven at 180 °C" and "Burner × 2". */
export function describeResources(step: Step, schedule: Schedule): string[] {
  const resources = byId(schedule.resources);
  return step.resources.map(({ resourceId, amount, setting }) => {
    const { name } = lookUp(resources, resourceId);
    const resource = amount > 1 ? t('run.step.amount', { resource: name, amount }) : name;
    return setting === undefined ? resource : t('run.step.setting', { resource, setting });
  });
}

export function describeWait(reason: WaitReason, now: number): string {
  const time = formatMoment(reason.untilAt, now);
  if (reason.kind === 'dependency') return t('run.wait.dependency', { step: reason.step.name });
  if (reason.kind !== 'resource') return t(`run.wait.${reason.kind}`, { time });
  const resources = formatList(reason.resources.map(({ name }) => name));
  return t('run.wait.resource', { resources, time });
}

export function describeConflict(conflict: StartConflict, now: number): string {
  if (conflict.kind === 'lag') {
    return t('run.force.lag', { time: formatMoment(conflict.untilAt, now) });
  }
  return t(conflict.overbooks ? 'run.force.overbooks' : 'run.force.outOfTurn', {
    resource: conflict.resource.name,
    rival: conflict.rival.name,
  });
}
