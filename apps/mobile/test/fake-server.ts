import {
  ERROR_STATUS,
  type ErrorCode,
  type ErrorReply,
  type Role,
  type StoredSchedule,
  type User,
} from '@meanwhile/contracts';
import type { Schedule } from '@meanwhile/core';
import type { InternalAxiosRequestConfig } from 'axios';

export const USER: User = {
  id: '7d0c1f0e-5a55-4c52-9a43-0b6f3c1d2e01',
  email: 'cook@example.com',
  displayName: 'cook',
  provider: 'email',
  createdAt: Date.parse('2027-01-01T00:00Z'),
  voiceEnabled: true,
  notifyEnabled: true,
};

export const SIGN_IN_REPLY = { token: 'token', user: USER };

class Refusal {
  constructor(readonly body: ErrorReply) {}
}

export const refusal = (code: ErrorCode, details: Partial<ErrorReply> = {}) =>
  new Refusal({ code, message: code, ...details });

export type FakeServer = ReturnType<typeof createFakeServer>;

/**
 * Answers axios in screen tests, whose fake clock would stall a real server.
 * It stores schedules and settings by itself; a test gives the other replies.
 */
export function createFakeServer() {
  const schedules = new Map<string, StoredSchedule>();
  const requests: { route: string; input: unknown }[] = [];
  const user = { ...USER };

  /** Stores the next version, as a save on another device would. */
  function store(schedule: Schedule, role: Role = schedules.get(schedule.id)?.role ?? 'owner') {
    const version = (schedules.get(schedule.id)?.version ?? 0) + 1;
    schedules.set(schedule.id, { schedule, version, role, updatedAt: Date.now() });
    replies[`DELETE /schedules/${schedule.id}`] = () => void schedules.delete(schedule.id);
    replies[`DELETE /schedules/${schedule.id}/collaborators/${user.id}`] = () => {
      schedules.delete(schedule.id);
      return { revokedLinkIds: [] };
    };
    return { version };
  }

  const replies: Record<string, unknown> = {
    'GET /auth/providers': { google: true, apple: true },
    'POST /auth/sign-out': undefined,
    'GET /account': { user },
    'PATCH /account': (change) => ({ user: Object.assign(user, change) }),
    'DELETE /account': () => schedules.clear(),
    'GET /runs': { runs: [], cursor: 0, hasMore: false },
    'PUT /runs': undefined,
    'GET /schedules': () => ({
      schedules: [...schedules].map(([id, { schedule, version, role, updatedAt }]) => {
        return { id, title: schedule.title, version, role, updatedAt };
      }),
    }),
    'POST /schedules/batch': ({ ids }) => ({
      schedules: ids.flatMap((id) => schedules.get(id) ?? []),
      remainingIds: [],
    }),
    'PUT /schedules': ({ schedule, baseVersion }) => {
      const current = schedules.get(schedule.id);
      if (baseVersion === (current?.version ?? 0)) return store(schedule);
      return current ? refusal('staleVersion', { current }) : refusal('notFound');
    },
  };

  const server = {
    reachable: true,
    schedules,
    store,

    /** `reply` is a body, a `refusal()`, nothing for 204, or a function of the body or query. */
    on(route: string, reply?: unknown) {
      replies[route] = reply;
    },

    /** The body or query of each request to a route. */
    received: (route: string) =>
      requests.filter((request) => request.route === route).map(({ input }) => input),

    async adapter(config: InternalAxiosRequestConfig) {
      if (!server.reachable) throw new Error('Network Error');
      const route = `${config.method?.toUpperCase()} ${config.url?.split('?')[0]}`;
      const input = config.data ? JSON.parse(config.data) : config.params;
      requests.push({ route, input });

      const reply = route in replies ? replies[route] : refusal('notFound');
      const data = await (typeof reply === 'function' ? reply(input) : reply);
      const response = { config, headers: {}, statusText: '' };
      if (data instanceof Refusal) {
        return { ...response, status: ERROR_STATUS[data.body.code], data: data.body };
      }
      return { ...response, status: data === undefined ? 204 : 200, data };
    },
  };
  return server;
}
