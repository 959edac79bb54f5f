import type { QueryClient } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { followDevice } from '../api/online';
import { createQueryClient } from '../api/query-client';
import { createOverlays, type Overlays } from '../components/overlays/overlay-store';
import type { Services } from '../services';
import { createWelcome, type Welcome } from '../storage/welcome';
import { createDataLayer, type DataLayer } from './data-layer';
import { createHandsFree, type HandsFree } from './hands-free';
import { createRuns, type Runs } from './runs';

/** The app's state and background work. It lives outside React, so it works with no screen up. */
export type Runtime = DataLayer & {
  services: Services;
  overlays: Overlays;
  queries: QueryClient;
  runs: Runs;
  handsFree: HandsFree;
  welcome: Welcome;
  /** Resolves once what the device has stored is in memory. */
  loaded: Promise<void>;
};

export function createRuntime(services: Services): Runtime {
  const overlays = createOverlays();
  const data = createDataLayer(services, randomUUID);
  const { preferences, local, sync, account } = data;
  const queries = createQueryClient();
  const runs = createRuns(local.runs);
  const welcome = createWelcome(data.disk);

  followDevice(sync.setAwake);
  account.subscribe(() => void queries.resetQueries());
  // A toast's Undo must not act on another account's data.
  account.subscribe(overlays.hideToast);

  async function load(): Promise<void> {
    await welcome.load();
    await preferences.load();
    await account.load();
    runs.catchUp();
  }

  const loaded = load();
  return {
    ...data,
    services,
    overlays,
    queries,
    runs,
    welcome,
    handsFree: createHandsFree({ ...data, services, overlays, runs, loaded }),
    loaded,
  };
}
