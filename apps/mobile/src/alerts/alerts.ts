import type { RunAlert } from '@meanwhile/core';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { AlertAccess, Notifier } from '../services/notifier';
import { describeAlert } from './wording';

type Reach = {
  access: AlertAccess;
  failed: boolean;
  /** The user has been told, in this launch, why the app asks for permission. */
  explained?: boolean;
};

/** Keeps the system's pending alerts equal to those wanted. Nothing here ever fails a run. */
export type Alerts = StoreApi<Reach> & {
  /** Calls the system only if the alerts differ from last time. */
  keepPending: (wanted: RunAlert[], now: number) => Promise<void>;
  /** Reads the system's settings again, which the user may have changed while away. */
  recheck: () => Promise<void>;
};

/** The pending alerts of a spared run are left as they are. */
export function createAlerts(notifier: Notifier, isSpared: (runId: string) => boolean): Alerts {
  const store = createStore<Reach>(() => ({ access: 'granted', failed: false }));
  // A force-stopped Android app loses its alarms but still lists them, so only this launch's count.
  const scheduledIds = new Set<string>();
  let matchesSystem = false;

  async function schedule(alert: RunAlert): Promise<void> {
    const { key: id, at, runId, button } = alert;
    const { title, body } = describeAlert(alert);
    await notifier.schedule(at, title, body, { id, runId, button });
    scheduledIds.add(id);
  }

  async function cancelOthers(wanted: RunAlert[], now: number): Promise<void> {
    const wantedIds = new Set(wanted.map(({ key }) => key));
    for (const id of scheduledIds) if (!wantedIds.has(id)) scheduledIds.delete(id);
    // One whose time has come is about to ring, and cancelling it would silence it.
    const unwanted = (await notifier.pending()).filter(
      ({ id, at, runId }) => !wantedIds.has(id) && at > now && !isSpared(runId)
    );
    await Promise.all(unwanted.map(({ id }) => notifier.cancel(id)));
  }

  async function keepPending(alerts: RunAlert[], now: number): Promise<void> {
    const { access } = store.getState();
    const wanted = access === 'unasked' || access === 'denied' ? [] : alerts;
    const missing = wanted.filter(({ key }) => !scheduledIds.has(key));
    if (matchesSystem && missing.length === 0 && wanted.length === scheduledIds.size) return;
    try {
      await cancelOthers(wanted, now);
      // One by one, so that wording sixty alerts never holds up a frame.
      for (const alert of missing) await schedule(alert);
      await notifier.dismissOld();
      matchesSystem = true;
    } catch {
      matchesSystem = false;
    }
    store.setState({ failed: !matchesSystem });
  }

  async function recheck(): Promise<void> {
    const known = store.getState().access;
    const access = await notifier.access().catch(() => known);
    // An alarm stays as inexact as it was when it was set.
    if (access !== known) scheduledIds.clear();
    matchesSystem = false;
    store.setState({ access });
  }

  return { ...store, keepPending, recheck };
}
