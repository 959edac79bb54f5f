import {
  formatLength,
  lastAction,
  type Run,
  type RunAction,
  type StartConflict,
  type Step,
  type WaitReason,
} from '@meanwhile/core';
import { t } from '../../i18n';
import { formatList } from '../../i18n/list';
import { formatMoment } from '../../i18n/time';
import { describeLength, describeLengthOrRange, isRange } from '../../i18n/wording';

/** "Pause all", or "Done: Roast". */
export function describeAction(kind: RunAction['kind'], step?: Step): string {
  const action = t(`run.action.${kind}`);
  return step ? t('run.actionOn', { action, step: step.name }) : action;
}

export function describeLastAction(run: Run): string | undefined {
  const last = lastAction(run);
  return last && describeAction(last.action.kind, last.step);
}

/** "20 min", "30–35 min" or "~10 min, at most 12 min". */
export function describeRange(step: Step): string {
  if (isRange(step)) return describeLengthOrRange(step);
  const { variable, minSec, maxSec } = step;
  const parts = [describeLength(step)];
  if (variable && minSec) parts.push(t('run.step.atLeast', { length: formatLength(minSec) }));
  if (variable && maxSec) parts.push(t('run.step.atMost', { length: formatLength(maxSec) }));
  return parts.join(', ');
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
