import {
  type Run,
  startEarly,
  type StartConflict,
  type Step,
  type StepAction,
  undoLastAction,
} from '@meanwhile/core';
import { impactAsync } from 'expo-haptics';
import { useMemo } from 'react';
import { goBack } from '../../components/go-back';
import { t } from '../../i18n';
import type { Runtime } from '../../runtime/create-runtime';
import { statusOf } from '../../runtime/runs';
import { useRuntime } from '../../runtime/use-runtime';
import { createTapGuard } from './tap-guard';
import { describeConflict, describeLastAction } from './wording';

/** What the buttons of a run do. They share one guard against double taps. */
export type RunControls = {
  tapStep: (kind: StepAction['kind'], step: Step) => void;
  pause: () => void;
  resume: () => void;
  startNow: () => void;
  undo: (run: Run) => void;
  end: () => void;
  callOff: () => void;
  /** Guards any other button that a tap may bring under the finger. */
  guarded: (onPress: () => unknown) => () => void;
};

export function useRunControls(runId: string): RunControls {
  const runtime = useRuntime();
  return useMemo(() => createRunControls(runtime, runId), [runtime, runId]);
}

function createRunControls({ runs, local, overlays }: Runtime, runId: string): RunControls {
  const admitTap = createTapGuard();
  const guarded: RunControls['guarded'] = (onPress) => () => {
    if (admitTap()) onPress();
  };

  const confirm: typeof overlays.confirm = async (question) => {
    const answer = await overlays.confirm(question);
    // The answer is a tap too, and it uncovers the cards.
    admitTap();
    return answer;
  };

  function conflictsOf(step: Step): StartConflict[] {
    const saved = local.runs.get(runId);
    const stepStatus = saved && statusOf(saved.run).steps.find(({ stepId }) => stepId === step.id);
    return stepStatus?.conflicts ?? [];
  }

  async function tapStep(kind: StepAction['kind'], step: Step): Promise<void> {
    if (!admitTap(kind === 'extend' ? step.id : undefined)) return;
    void impactAsync();
    const conflicts = kind === 'start' ? conflictsOf(step) : [];
    if (conflicts.length === 0) {
      runs.act(runId, { kind, stepId: step.id, at: Date.now() });
      return;
    }
    const force = await confirm({
      title: t('run.force.title', { step: step.name }),
      message: conflicts.map((conflict) => describeConflict(conflict, Date.now())).join('\n'),
      confirmLabel: t('run.force.confirm'),
    });
    if (force) runs.act(runId, { kind, stepId: step.id, at: Date.now(), force });
  }

  function undo(run: Run): void {
    if (!admitTap() || !runs.change(runId, undoLastAction)) return;
    overlays.showToast({ message: t('run.undone', { action: describeLastAction(run) }) });
  }

  async function end(): Promise<void> {
    const confirmed = await confirm({
      title: t('run.end.title'),
      message: t('run.end.message'),
      confirmLabel: t('run.action.end'),
      destructive: true,
    });
    if (confirmed) runs.act(runId, { kind: 'end', at: Date.now() });
  }

  async function callOff(): Promise<void> {
    const confirmed = await confirm({
      title: t('run.callOff.title'),
      message: t('run.callOff.message'),
      confirmLabel: t('run.callOff.label'),
      destructive: true,
    });
    if (!confirmed) return;
    goBack();
    runs.discard(runId);
  }

  return {
    tapStep: (kind, step) => void tapStep(kind, step),
    pause: guarded(() => runs.act(runId, { kind: 'pause', at: Date.now() })),
    resume: guarded(() => runs.act(runId, { kind: 'resume', at: Date.now() })),
    startNow: guarded(() => runs.change(runId, startEarly)),
    undo,
    end: () => void end(),
    callOff: () => void callOff(),
    guarded,
  };
}
