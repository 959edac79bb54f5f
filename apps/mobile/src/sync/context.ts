import type { NewId } from '@meanwhile/core';
import type { Api } from '../api/api';
import type { LocalData } from '../storage/local-data';
import type { Preferences } from '../storage/preferences';
import type { SingleRecord } from '../storage/single-record';

/** What sync works with. */
export type SyncContext = {
  api: Api;
  local: LocalData;
  preferences: SingleRecord<Preferences>;
  newId: NewId;
};
