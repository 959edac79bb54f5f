import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import ClockAlert from 'lucide-react-native/icons/clock-alert';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import Pointer from 'lucide-react-native/icons/pointer';
import SkipForward from 'lucide-react-native/icons/skip-forward';
import X from 'lucide-react-native/icons/x';
import type { Tone } from '../../theme/use-theme';
import type { Phase } from './phase';
import type { Slot } from './timetable';

export type Mark = { icon: LucideIcon; tone: Tone };

export const MANUAL_MARK: Mark = { icon: Pointer, tone: 'muted' };

export const PHASE_MARKS: Record<Phase, Mark> = {
  waiting: { icon: Hourglass, tone: 'muted' },
  ready: { icon: Pointer, tone: 'attention' },
  running: { icon: Play, tone: 'primary' },
  paused: { icon: Pause, tone: 'muted' },
  overdue: { icon: ClockAlert, tone: 'attention' },
  done: { icon: Check, tone: 'done' },
  skipped: { icon: SkipForward, tone: 'muted' },
  unfinished: { icon: X, tone: 'muted' },
  notStarted: { icon: X, tone: 'muted' },
};

/** The icon for where a step stands or, until its turn comes, for its manual start. */
export function markOf({ phase, step }: Slot): Mark | undefined {
  if (phase && phase !== 'waiting') return PHASE_MARKS[phase];
  return step.manualStart ? MANUAL_MARK : undefined;
}
