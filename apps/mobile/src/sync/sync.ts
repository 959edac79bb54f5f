import { createStore, type StoreApi } from 'zustand/vanilla';
import { takeTurns } from '../storage/take-turns';
import type { SyncContext } from './context';
import { receiveSchedule } from './pull-schedules';
import { hasWork, playRound, type Scope, type SyncSession } from './round';

const POLL_MS = { usual: 60_000, close: 5000 };
const RETRY_MS = { first: 2000, longest: 60_000 };

/** A save that meets a newer version goes again in a further round. */
const MOST_ROUNDS = 4;

type Progress = {
  /** The first sync since a sign-in or a launch is under way. */
  isStarting: boolean;
};

/** Keeps the device and the server in step. It does one thing at a time, for one user at a time. */
export type Sync = StoreApi<Progress> & {
  start: (userId: string) => void;
  /** Resolves once nothing more of that user's will be stored or sent. */
  stop: () => Promise<void>;
  /** Resolves to whether all that could sync has. Never for a guest. */
  now: (scope?: Scope) => Promise<boolean>;
  /** Joins a shared schedule and stores it. Resolves to its id, or fails with an `ApiError`. */
  join: (linkId: string) => Promise<string>;
  /** Polls for schedules every few seconds, until the function that it returns is called. */
  watchClosely: () => () => void;
  /** Polls and retries rest unless the app is online and in front. Waking syncs at once. */
  setAwake: (awake: boolean) => void;
};

export function createSync(context: SyncContext): Sync {
  const { api, local, preferences } = context;
  const progress = createStore<Progress>(() => ({ isStarting: false }));
  const inTurn = takeTurns();
  const waiting = new Map<Scope, Promise<boolean>>();
  let session: SyncSession | undefined;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let awake = true;
  let busy = false;
  let failures = 0;
  let watchers = 0;

  async function playRounds(scope: Scope): Promise<boolean> {
    for (let round = 0; round < MOST_ROUNDS; round += 1) {
      if (!session || !(await playRound(context, session, scope))) return false;
      if (!hasWork(context)) return true;
    }
    return false;
  }

  async function run(scope: Scope): Promise<boolean> {
    waiting.delete(scope);
    busy = true;
    const synced = await playRounds(scope);
    busy = false;
    failures = synced ? 0 : failures + 1;
    planNext();
    return synced;
  }

  function now(scope: Scope = 'everything'): Promise<boolean> {
    const result = waiting.get(scope) ?? inTurn(() => run(scope));
    waiting.set(scope, result);
    return result;
  }

  function planNext(): void {
    clearTimeout(timer);
    if (!session || !awake) return;
    if (failures > 0) timer = setTimeout(() => void now(), retryMs(failures));
    else if (watchers > 0) timer = setTimeout(() => void now('schedules'), POLL_MS.close);
    else timer = setTimeout(() => void now(), POLL_MS.usual);
  }

  // Sync's own writes start nothing, or a failing save would be tried again without a pause.
  for (const store of [local.schedules, local.removals, local.runs, preferences]) {
    store.subscribe(() => {
      if (session && !busy && hasWork(context)) void now('schedules');
    });
  }

  return {
    ...progress,
    start(userId) {
      session = { userId };
      failures = 0;
      progress.setState({ isStarting: true });
      void now().then(() => progress.setState({ isStarting: false }));
    },
    stop() {
      session = undefined;
      return inTurn(async () => clearTimeout(timer));
    },
    now,
    join: (linkId) =>
      inTurn(async () => {
        const stored = await api.joinByLink(linkId);
        await local.removals.remove(stored.schedule.id);
        await receiveSchedule(local, stored);
        return stored.schedule.id;
      }),
    watchClosely() {
      watchers += 1;
      void now('schedules');
      return () => {
        watchers -= 1;
      };
    },
    setAwake(value) {
      const woke = value && !awake;
      awake = value;
      if (woke) {
        failures = 0;
        void now();
      } else if (!awake) clearTimeout(timer);
    },
  };
}

/** Retries are spread at random, so that phones don't all return to a recovered server at once. */
function retryMs(failures: number): number {
  const ceiling = Math.min(RETRY_MS.first * 2 ** (failures - 1), RETRY_MS.longest);
  return (ceiling * (1 + Math.random())) / 2;
}
