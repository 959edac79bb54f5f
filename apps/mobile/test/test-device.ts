import type { Schedule } from '@meanwhile/core';
import { newId } from '@meanwhile/core/test';
import axios, { type AxiosResponse, getAdapter } from 'axios';
import type { TestServer, TestUser } from '../../server/test/test-server';
import { createDataLayer, type DataLayer } from '../src/runtime/data-layer';
import { syncStateOf } from '../src/sync/sync-state';
import { createMemoryStorage, createMemoryTokenStore } from './memory-storage';

/** What the network does with a request, such as `PUT /schedules`. `send` delivers it. */
export type Network = (route: string, send: () => Promise<AxiosResponse>) => Promise<AxiosResponse>;

export const online: Network = (_route, send) => send();
export const offline: Network = () => Promise.reject(new Error('The request was dropped'));
export const losingReplies: Network = async (_route, send) => {
  await send();
  throw new Error('The reply was lost');
};

/** Online, but for one route. */
export function onlyFor(faultyRoute: string, fault: Network): Network {
  return (route, send) => (route === faultyRoute ? fault(route, send) : send());
}

export const signInReplyOf = ({ token, api: _api, ...user }: TestUser) => ({ token, user });

export type TestDevice = Awaited<ReturnType<typeof startDevice>>;

const overHttp = getAdapter('http');
const never = () => new Promise<never>(() => {});

/** A phone's real data layer, on the real server. It pushes after an edit, and never polls. */
export async function startDevice(server: Pick<TestServer, 'url' | 'signIn'>) {
  let launches = 0;

  const device = {
    ...({} as DataLayer),
    storage: createMemoryStorage(),
    tokenStore: createMemoryTokenStore(),
    network: online,
    /** The app hangs, as if killed, once it has made this many more writes. */
    writesLeft: Infinity,

    /** Kills the app wherever it is, and starts it again from what it had stored. */
    async restart() {
      const launch = (launches += 1);
      const ifAlive = <Result>(work: () => Promise<Result>) =>
        launch === launches && device.writesLeft >= 0 ? work() : never();
      const write = (work: () => Promise<void>) => {
        if (launch === launches) device.writesLeft -= 1;
        return ifAlive(work);
      };
      const storage = {
        ...device.storage,
        setItem: (key: string, value: string) => write(() => device.storage.setItem(key, value)),
        removeItem: (key: string) => write(() => device.storage.removeItem(key)),
      };
      axios.defaults.adapter = (request) => {
        const route = `${request.method?.toUpperCase()} ${request.url}`;
        return ifAlive(() => device.network(route, () => overHttp(request)));
      };

      device.writesLeft = Infinity;
      const needs = { apiUrl: server.url, storage, tokenStore: device.tokenStore };
      Object.assign(device, createDataLayer(needs, newId));
      device.sync.setAwake(false);
      await device.preferences.load();
      await device.account.load();
    },

    /** As a new user, unless the address is known. */
    async signIn(email?: string) {
      const user = await server.signIn(email);
      await device.account.signIn(signInReplyOf(user));
      await device.sync.now();
      return user;
    },

    /** Saves, and waits for the push to work or fail. */
    async save(schedule: Schedule, base?: Schedule) {
      await Promise.all([device.library.save(schedule, base), device.sync.now('schedules')]);
      return schedule;
    },

    copyOf: ({ id }: Schedule) => device.local.schedules.get(id)!.schedule,
    stateOf: ({ id }: Schedule) => syncStateOf(device.local.schedules.get(id)!),
    titles: () => device.local.schedules.all().map(({ schedule }) => schedule.title),
  };

  await device.restart();
  return device;
}

/** One user's phone and tablet, both with this schedule. */
export async function twoDevices(server: TestServer, schedule: Schedule) {
  const [phone, tablet] = [await startDevice(server), await startDevice(server)];
  const user = await phone.signIn();
  await phone.save(schedule);
  await tablet.signIn(user.email);
  return { phone, tablet, user, schedule };
}

export async function syncInTurn(...devices: TestDevice[]) {
  for (const device of devices) await device.sync.now();
}

export async function everythingStored({ storage }: TestDevice) {
  const keys = await storage.getAllKeys();
  return [...keys, ...(await Promise.all(keys.map(storage.getItem)))].join();
}
