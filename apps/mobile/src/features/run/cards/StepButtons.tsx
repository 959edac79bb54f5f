import { stepButtons, type StepStatus } from '@meanwhile/core';
import Check from 'lucide-react-native/icons/check';
import Play from 'lucide-react-native/icons/play';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { ButtonVariant } from '../../../components/Button';
import type { RunControls } from '../use-run-controls';
import { StepButton } from './StepButton';

const MAIN_ICONS = { start: Play, done: Check, extend: undefined, skip: undefined };

type Props = {
  stepStatus: StepStatus;
  /** How Start or Done looks while nothing waits for it. */
  calmVariant: ButtonVariant;
  onTap: RunControls['tapStep'];
};

export function StepButtons({ stepStatus, calmVariant, onTap }: Props): ReactNode {
  const { step, overdue, mayStart } = stepStatus;
  const mainVariant = overdue || mayStart ? 'attention' : calmVariant;
  return (
    <View className="w-full flex-row flex-wrap gap-sm">
      {stepButtons(stepStatus).map((kind) => (
        <StepButton
          key={kind}
          kind={kind}
          step={step}
          variant={MAIN_ICONS[kind] ? mainVariant : 'secondary'}
          icon={MAIN_ICONS[kind]}
          onTap={onTap}
          className={MAIN_ICONS[kind] ? 'grow-[12]' : 'grow'}
        />
      ))}
    </View>
  );
}
