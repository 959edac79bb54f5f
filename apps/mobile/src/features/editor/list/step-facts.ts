import type { Schedule } from '@meanwhile/core';
import { t } from '../../../i18n';
import { nameById, quoted } from '../../../i18n/names';
import { describeUse, joinFacts } from '../../../i18n/wording';
import type { StepRow } from './rows';

/** The line under a step's name. It leaves out the link to the step above, which the rail shows. */
export function stepFacts(
  { step, chainedTo }: StepRow,
  schedule: Schedule,
  start?: string
): string {
  const links = step.dependencies.filter((link) => link.fromStepId !== chainedTo?.id);
  const awaited =
    links.length > 1
      ? t('common.steps', { count: step.dependencies.length })
      : links[0] && quoted(nameById(schedule.steps, links[0].fromStepId));

  return joinFacts([
    start,
    step.manualStart && t('editor.step.manual'),
    ...step.resources.map((use) => describeUse(use, schedule.resources)),
    awaited && t('editor.step.after', { names: awaited }),
  ]);
}
