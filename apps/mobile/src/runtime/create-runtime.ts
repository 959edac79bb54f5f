import { createOverlays, type Overlays } from '../components/overlays/overlay-store';
import type { Services } from '../services';
import { createDisk, type Disk } from '../storage/disk';
import { createLibrary, type Library } from '../storage/library';
import { createLocalData, GUEST_FOLDER, type LocalData } from '../storage/local-data';
import { createPreferences, type Preferences } from '../storage/preferences';
import type { SingleRecord } from '../storage/single-record';
import { createRuns, type Runs } from './runs';

/** The app's state and background work. It lives outside React, so it works with no screen up. */
export type Runtime = {
  services: Services;
  overlays: Overlays;
  disk: Disk;
  preferences: SingleRecord<Preferences>;
  local: LocalData;
  library: Library;
  runs: Runs;
  /** Resolves once what the device has stored is in memory. */
  loaded: Promise<void>;
};

export function createRuntime(services: Services): Runtime {
  const overlays = createOverlays();
  const disk = createDisk(services.storage);
  const preferences = createPreferences(disk);
  const local = createLocalData(disk);
  const library = createLibrary(local);
  const runs = createRuns(local.runs);

  async function load(): Promise<void> {
    await Promise.all([preferences.load(), local.open(GUEST_FOLDER)]);
    runs.catchUp();
  }

  return {
    services,
    overlays,
    disk,
    preferences,
    local,
    library,
    runs,
    loaded: load(),
  };
}
