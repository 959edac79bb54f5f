import { hasRight } from '@meanwhile/contracts';
import {
  byId,
  lookUp,
  type Run,
  type Schedule,
  type Step,
  withActualLengths,
} from '@meanwhile/core';
import { useMemo } from 'react';
import { t } from '../../../i18n';
import { useRuntime } from '../../../runtime/use-runtime';
import { useItem } from '../../../storage/use-collection';

export type LengthChange = { step: Step; actualSec: number };

export type NewLengths = { changes: LengthChange[]; onApply: (stepIds: string[]) => void };

/** The lengths that a run could write back to its schedule, if there are any and the user may. */
export function useNewLengths(run: Run): NewLengths | undefined {
  const { local, library, overlays } = useRuntime();
  const saved = useItem(local.schedules, run.schedule.id);
  const isEditable = saved?.totalSec !== undefined && hasRight(saved.role, 'edit');
  const schedule = isEditable ? saved.schedule : undefined;
  const changes = useMemo(() => (schedule ? lengthChanges(schedule, run) : []), [schedule, run]);
  if (!schedule || changes.length === 0) return undefined;

  return {
    changes,
    onApply(stepIds) {
      const updated = withActualLengths(schedule, run, stepIds);
      void library.save(updated, schedule);
      overlays.showToast({
        message: t('run.useTimes.applied', { count: stepIds.length }),
        action: { label: t('common.undo'), onPress: () => void library.save(schedule, updated) },
      });
    },
  };
}

/** Against the schedule as it is now, which may have been edited since the run. */
function lengthChanges(schedule: Schedule, run: Run): LengthChange[] {
  const allIds = schedule.steps.map(({ id }) => id);
  const updated = byId(withActualLengths(schedule, run, allIds).steps);
  return schedule.steps
    .map((step) => ({ step, actualSec: lookUp(updated, step.id).durationSec }))
    .filter(({ step, actualSec }) => actualSec !== step.durationSec);
}
