import type { RunStatus, StepStatus } from '@meanwhile/core';
import Check from 'lucide-react-native/icons/check';
import ClockAlert from 'lucide-react-native/icons/clock-alert';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import Pointer from 'lucide-react-native/icons/pointer';
import SkipForward from 'lucide-react-native/icons/skip-forward';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { t } from '../../../i18n';
import type { BadgeProps } from '../Badge';

const MARKS = {
  waiting: { icon: Hourglass, tone: 'muted' },
  ready: { icon: Pointer, tone: 'attention' },
  running: { icon: Play, tone: 'primary' },
  paused: { icon: Pause, tone: 'muted' },
  overdue: { icon: ClockAlert, tone: 'attention' },
  pastMaximum: { icon: TriangleAlert, tone: 'danger' },
  done: { icon: Check, tone: 'done' },
  skipped: { icon: SkipForward, tone: 'muted' },
} satisfies Record<string, Omit<BadgeProps, 'label'>>;

export function stateBadge(status: RunStatus, stepStatus: StepStatus): BadgeProps {
  const standing = standingOf(status, stepStatus);
  return { label: t(`run.state.${standing}`), ...MARKS[standing] };
}

function standingOf(status: RunStatus, stepStatus: StepStatus): keyof typeof MARKS {
  const { state, mayStart, overdue, pastMaximum } = stepStatus;
  if (state === 'ready') return mayStart ? 'ready' : 'waiting';
  if (state !== 'running') return state;
  if (status.state === 'paused') return 'paused';
  if (pastMaximum) return 'pastMaximum';
  return overdue ? 'overdue' : 'running';
}
