import type { Run, StepStatus } from '@meanwhile/core';
import type { RunControls } from '../use-run-controls';

export type StepProps = { run: Run; stepStatus: StepStatus };

export type CardProps = StepProps & { controls: RunControls; onOpen: () => void };
