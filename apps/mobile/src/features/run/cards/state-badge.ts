import type { RunStatus, StepStatus } from '@meanwhile/core';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { t } from '../../../i18n';
import { phaseOf } from '../../views/phase';
import { PHASE_MARKS } from '../../views/slot-mark';
import type { BadgeProps } from '../Badge';

export function stateBadge(status: RunStatus, stepStatus: StepStatus): BadgeProps {
  const phase = phaseOf(stepStatus, status);
  if (phase === 'overdue' && stepStatus.pastMaximum) {
    return { label: t('run.step.pastMaximum'), icon: TriangleAlert, tone: 'danger' };
  }
  return { label: t(`views.phase.${phase}`), ...PHASE_MARKS[phase] };
}
