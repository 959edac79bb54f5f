import type { AlertAccess, AlertDetails, Notifier } from '../src/services/notifier';
import type { TapListener } from '../src/services/step-tap';

export type RecordedAlert = AlertDetails & { at: number; title: string; body: string };

export type RecordingNotifier = Notifier & {
  /** Every call to `schedule` and `cancel`, in order. */
  calls: ({ schedule: RecordedAlert } | { cancel: string })[];
  /** What `access` answers. */
  allowed: AlertAccess;
  /** The alerts that weren't cancelled, delivered or not, soonest first. */
  alerts: () => RecordedAlert[];
  tapAlert: (alert: RecordedAlert) => void;
  tapButton: (alert: RecordedAlert) => Promise<void>;
};

/** A Notifier that rings nothing and remembers everything. */
export function createRecordingNotifier(): RecordingNotifier {
  const alerts = new Map<string, RecordedAlert>();
  let onAction: TapListener | undefined;
  let onOpen: ((runId: string) => void) | undefined;

  const notifier: RecordingNotifier = {
    calls: [],
    allowed: 'granted',
    alerts: () => [...alerts.values()].sort((a, b) => a.at - b.at),
    tapAlert: ({ runId }) => onOpen?.(runId),
    async tapButton({ button }) {
      if (button) await onAction?.({ ...button, at: Date.now() });
    },

    async schedule(at, title, body, details) {
      const alert = { ...details, at, title, body };
      notifier.calls.push({ schedule: alert });
      alerts.set(alert.id, alert);
    },
    async cancel(id) {
      notifier.calls.push({ cancel: id });
      alerts.delete(id);
    },
    // A phone delivers a moment late, so an alert that is just due can still be cancelled.
    pending: async () => notifier.alerts().filter(({ at }) => at >= Date.now()),
    dismissOld: async () => {},
    access: async () => notifier.allowed,
    async requestAccess() {
      notifier.allowed = 'granted';
    },
    onAction: (listener) => (onAction = listener),
    onOpen: (listener) => (onOpen = listener),
  };
  return notifier;
}
