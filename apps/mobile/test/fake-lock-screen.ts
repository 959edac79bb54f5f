import type { LockScreenView } from '../src/services/lock-screen';
import type { StepTap, TapListener } from '../src/services/step-tap';

/** Like the real one, it outlives the app, goes stale by itself and keeps a killed app's taps. */
export function createFakeLockScreen() {
  const activities = new Map<string, LockScreenView>();
  const keptTaps = new Set<StepTap>();
  let listener: TapListener | undefined;
  let started = 0;

  const deliverTaps = () =>
    Promise.all([...keptTaps].map(async (tap) => (await listener?.(tap)) && keptTaps.delete(tap)));

  const lockScreen = {
    disabled: false,
    /** What each activity shows at this moment. */
    faces: () =>
      [...activities.values()].map(({ current, stale }) =>
        stale && stale.at <= Date.now() ? stale.face : current
      ),
    async tapButton() {
      const { kind, runId, stepId } = lockScreen.faces()[0].button;
      keptTaps.add({ kind, runId, stepId, at: Date.now() });
      await deliverTaps();
    },
    endBySystem: () => activities.clear(),
    loseApp: () => (listener = undefined),

    async start(view: LockScreenView) {
      if (lockScreen.disabled) throw new Error('Live Activities are turned off');
      const id = `activity-${(started += 1)}`;
      activities.set(id, view);
      return id;
    },
    update: jest.fn(async (id: string, view: LockScreenView) => void activities.set(id, view)),
    end: async (id: string) => void activities.delete(id),
    activeIds: async () => [...activities.keys()],
    onAction(next: TapListener) {
      listener = next;
      void deliverTaps();
    },
  };
  return lockScreen;
}
