import { palettes } from '@meanwhile/design-tokens';
import { createURL } from 'expo-linking';
import { createLiveActivity, type LiveActivity } from 'expo-widgets';
import type { LockScreen, LockScreenFace, LockScreenView } from '../../services/lock-screen';
import { followKeptTaps } from '../kept-taps';
import { targetOf } from '../tap-target';
import { type ActivityFace, RunActivity, type RunActivityProps } from './RunActivity';

/** iOS: a Live Activity, on the lock screen and in the Dynamic Island. */
export function createLiveActivities(): LockScreen {
  const factory = createLiveActivity('RunActivity', RunActivity);
  const find = (id: string): LiveActivity<RunActivityProps> | undefined =>
    factory.getInstances().find((activity) => activity.getId() === id);

  return {
    async start(view) {
      const url = createURL(`run/${view.runId}`);
      return factory.start(activityProps(view), url, staleDate(view)).getId();
    },
    update: async (id, view) => find(id)?.update(activityProps(view), staleDate(view)),
    end: async (id) => find(id)?.end('immediate'),
    activeIds: async () => factory.getInstances().map((activity) => activity.getId()),
    onAction: (listener) => followKeptTaps('activity', listener),
  };
}

function activityProps({ current, stale }: LockScreenView): RunActivityProps {
  // The Dynamic Island is always black, so the activity is dark in either theme.
  const { panel, ink, muted, primary, attention, onAccent } = palettes.dark;
  return {
    current: activityFace(current),
    stale: stale && activityFace(stale.face),
    colors: { panel, ink, muted, primary, attention, onAccent },
  };
}

function activityFace({ button, ...face }: LockScreenFace): ActivityFace {
  if (!button) return face;
  const { label, stepName } = button;
  return { ...face, button: { label, stepName, target: targetOf(button) } };
}

function staleDate({ stale }: LockScreenView): Date | undefined {
  return stale && new Date(stale.at);
}
