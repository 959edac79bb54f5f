import * as contracts from '@meanwhile/contracts';
import type { Run } from '@meanwhile/core';
import type { Method } from 'axios';
import { z } from 'zod';
import { type Connection, readReply } from './connection';

export type ScheduleList = contracts.ScheduleListReply & { etag?: string };

/** Every call to the server. Each checks its reply, and fails with an `ApiError`. */
export type Api = {
  readProviders: () => Promise<contracts.ProvidersReply>;
  sendCode: (request: contracts.SendCodeRequest) => Promise<void>;
  verifyCode: (request: contracts.VerifyCodeRequest) => Promise<contracts.SignInReply>;
  signInWithPassword: (request: contracts.PasswordSignInRequest) => Promise<contracts.SignInReply>;
  setPassword: (request: contracts.SetPasswordRequest) => Promise<contracts.SignInReply>;
  signInWithIdentity: (
    provider: keyof contracts.ProvidersReply,
    request: contracts.IdentitySignInRequest
  ) => Promise<contracts.SignInReply>;
  endToken: (token: string) => Promise<void>;

  readAccount: () => Promise<contracts.AccountReply>;
  changeAccount: (change: contracts.AccountChange) => Promise<contracts.AccountReply>;
  deleteAccount: () => Promise<void>;

  /** Resolves to `known` if nothing has changed since, which costs the server an empty reply. */
  listSchedules: (known?: ScheduleList) => Promise<ScheduleList>;
  readSchedules: (ids: string[]) => Promise<contracts.ScheduleBatchReply>;
  saveSchedule: (request: contracts.SaveScheduleRequest) => Promise<contracts.SaveScheduleReply>;
  deleteSchedule: (scheduleId: string) => Promise<void>;
  readRuns: (after: number) => Promise<contracts.RunFeedReply>;
  saveRun: (run: Run) => Promise<void>;

  readSharing: (scheduleId: string) => Promise<contracts.SharingReply>;
  createLink: (scheduleId: string, role: contracts.LinkRole) => Promise<contracts.ShareLink>;
  revokeLink: (linkId: string) => Promise<void>;
  previewLink: (linkId: string) => Promise<contracts.LinkPreviewReply>;
  joinByLink: (linkId: string) => Promise<contracts.StoredSchedule>;
  removeCollaborator: (
    scheduleId: string,
    userId: string
  ) => Promise<contracts.RemoveCollaboratorReply>;

  search: (tab: contracts.ImportTab, query: string) => Promise<contracts.ImportSearchReply>;
  generate: (request: contracts.GenerateRequest) => Promise<contracts.GenerateReply>;
};

const nothing = z.void();
const signIn = contracts.signInReplySchema;

// A link's id comes from outside the app.
const linkPath = (linkId: string): string => `/share/${encodeURIComponent(linkId)}`;

export function createApi({ send }: Connection): Api {
  async function call<Reply>(
    method: Method,
    url: string,
    shape: z.ZodType<Reply>,
    data?: object
  ): Promise<Reply> {
    return readReply(shape, await send({ method, url, data }));
  }

  return {
    readProviders: () => call('GET', '/auth/providers', contracts.providersReplySchema),
    sendCode: (request) => call('POST', '/auth/email/code', nothing, request),
    verifyCode: (request) => call('POST', '/auth/email/verify', signIn, request),
    signInWithPassword: (request) => call('POST', '/auth/password', signIn, request),
    setPassword: (request) => call('POST', '/auth/password/set', signIn, request),
    signInWithIdentity: (provider, request) => call('POST', `/auth/${provider}`, signIn, request),
    async endToken(token) {
      const headers = { Authorization: `Bearer ${token}` };
      await send({ method: 'POST', url: '/auth/sign-out', headers });
    },

    readAccount: () => call('GET', '/account', contracts.accountReplySchema),
    changeAccount: (change) => call('PATCH', '/account', contracts.accountReplySchema, change),
    deleteAccount: () => call('DELETE', '/account', nothing),

    async listSchedules(known) {
      const headers = { 'If-None-Match': known?.etag };
      const response = await send({ method: 'GET', url: '/schedules', headers });
      if (known && response.status === 304) return known;
      const { schedules } = readReply(contracts.scheduleListReplySchema, response);
      return { schedules, etag: z.string().safeParse(response.headers.etag).data };
    },
    readSchedules: (ids) =>
      call('POST', '/schedules/batch', contracts.scheduleBatchReplySchema, { ids }),
    saveSchedule: (save) => call('PUT', '/schedules', contracts.saveScheduleReplySchema, save),
    deleteSchedule: (id) => call('DELETE', `/schedules/${id}`, nothing),
    readRuns: (after) => call('GET', `/runs?after=${after}`, contracts.runFeedReplySchema),
    saveRun: (run) => call('PUT', '/runs', nothing, { run }),

    readSharing: (id) => call('GET', `/schedules/${id}/share`, contracts.sharingReplySchema),
    createLink: (id, role) =>
      call('POST', `/schedules/${id}/share`, contracts.shareLinkSchema, { role }),
    revokeLink: (linkId) => call('DELETE', linkPath(linkId), nothing),
    previewLink: (linkId) => call('GET', linkPath(linkId), contracts.linkPreviewReplySchema),
    joinByLink: (linkId) =>
      call('POST', `${linkPath(linkId)}/join`, contracts.storedScheduleSchema),
    removeCollaborator(id, userId) {
      const url = `/schedules/${id}/collaborators/${userId}`;
      return call('DELETE', url, contracts.removeCollaboratorReplySchema);
    },

    async search(tab, q) {
      const response = await send({ method: 'GET', url: '/import/search', params: { tab, q } });
      return readReply(contracts.importSearchReplySchema, response);
    },
    generate: (request) => call('POST', '/ai/generate', contracts.generateReplySchema, request),
  };
}
