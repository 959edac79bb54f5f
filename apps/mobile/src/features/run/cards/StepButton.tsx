import type { Step, StepAction } from '@meanwhile/core';
import { type ComponentProps, memo, type ReactNode } from 'react';
import { Button } from '../../../components/Button';
import { t } from '../../../i18n';
import type { RunControls } from '../use-run-controls';
import { describeAction } from '../wording';

type Props = Pick<ComponentProps<typeof Button>, 'variant' | 'icon' | 'className'> & {
  kind: StepAction['kind'];
  step: Step;
  onTap: RunControls['tapStep'];
};

/** Every tap gives every card a new status, but leaves most of their buttons as they were. */
export const StepButton = memo(function StepButton({
  kind,
  step,
  onTap,
  ...look
}: Props): ReactNode {
  return (
    <Button
      size="large"
      label={t(`run.action.${kind}`)}
      spokenLabel={describeAction(kind, step)}
      onPress={() => onTap(kind, step)}
      {...look}
    />
  );
});
