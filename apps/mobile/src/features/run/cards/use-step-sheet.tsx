import type { Run } from '@meanwhile/core';
import { type ReactNode, useState } from 'react';
import { statusOf } from '../../../runtime/runs';
import type { RunControls } from '../use-run-controls';
import { StepSheet } from './StepSheet';

type OpenableSheet = { stepSheet: ReactNode; openStep: (stepId: string) => void };

/** The sheet of whichever step is open, which follows the run as it goes on. */
export function useStepSheet(run: Run, controls: RunControls): OpenableSheet {
  const [openStepId, setOpenStepId] = useState<string>();
  const stepStatus = statusOf(run).steps.find(({ stepId }) => stepId === openStepId);
  const stepSheet = stepStatus && (
    <StepSheet
      run={run}
      stepStatus={stepStatus}
      controls={controls}
      onClose={() => setOpenStepId(undefined)}
    />
  );
  return { stepSheet, openStep: setOpenStepId };
}
