import type { NewId } from '@meanwhile/core';
import { type Account, createAccount } from '../account/account';
import { type Api, createApi } from '../api/api';
import { createConnection } from '../api/connection';
import type { Services } from '../services';
import { createDisk, type Disk } from '../storage/disk';
import { createLibrary, type Library } from '../storage/library';
import { createLocalData, type LocalData } from '../storage/local-data';
import { createPreferences, type Preferences } from '../storage/preferences';
import type { SingleRecord } from '../storage/single-record';
import { createSync, type Sync } from '../sync/sync';

/** The user's data, from the device's storage to the server. It needs nothing of React Native. */
export type DataLayer = {
  disk: Disk;
  preferences: SingleRecord<Preferences>;
  local: LocalData;
  library: Library;
  api: Api;
  sync: Sync;
  account: Account;
};

type Needs = Pick<Services, 'apiUrl' | 'storage' | 'tokenStore'>;

export function createDataLayer({ apiUrl, storage, tokenStore }: Needs, newId: NewId): DataLayer {
  const disk = createDisk(storage);
  const preferences = createPreferences(disk);
  const local = createLocalData(disk);
  const library = createLibrary(local);
  const connection = createConnection(apiUrl);
  const api = createApi(connection);
  const sync = createSync({ api, local, preferences, newId });
  const account = createAccount({ api, connection, disk, local, preferences, sync, tokenStore });
  return { disk, preferences, local, library, api, sync, account };
}
