import { type SignInReply, type User, userSchema } from '@meanwhile/contracts';
import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Api } from '../api/api';
import type { Connection } from '../api/connection';
import type { TokenStore } from '../services/token-store';
import type { Disk } from '../storage/disk';
import type { LocalData } from '../storage/local-data';
import { GUEST_SETTINGS, type Preferences } from '../storage/preferences';
import { createSingleRecord, type SingleRecord } from '../storage/single-record';
import { takeTurns } from '../storage/take-turns';
import type { Sync } from '../sync/sync';
import { createStoredToken } from './stored-token';

const shape = z.object({
  /** None for a guest. */
  user: userSchema.optional(),
  /** Whose sign-in ended without their word. Their data waits on the device, hidden. */
  expired: userSchema.optional(),
  /** Whose data is being wiped, so that a wipe that was cut short is finished at the next start. */
  wipingId: z.string().optional(),
});

type AccountState = Pick<z.infer<typeof shape>, 'user' | 'expired'>;

/** Who is signed in. A change resolves once that person's data is what the screens see. */
export type Account = StoreApi<AccountState> & {
  load: () => Promise<void>;
  /** Takes the reply to any way of signing in. What the guest made moves to the account. */
  signIn: (reply: SignInReply) => Promise<void>;
  /** Wipes the account's data from the device, unasked. It works offline. */
  signOut: () => Promise<void>;
  /** Fails with an `ApiError`, and then changes nothing. */
  deleteAccount: () => Promise<void>;
  /** Resolves once no change of account is under way. */
  settled: () => Promise<void>;
  /** Stops asking `expired` to sign in again. Their data goes on waiting. */
  dismissExpiry: () => void;
};

type Parts = {
  api: Api;
  connection: Connection;
  disk: Disk;
  local: LocalData;
  preferences: SingleRecord<Preferences>;
  sync: Sync;
  tokenStore: TokenStore;
};

type Session = SignInReply & { requests: AbortController };

export function createAccount(parts: Parts): Account {
  const { api, connection, disk, local, preferences, sync, tokenStore } = parts;
  const store = createStore<AccountState>(() => ({}));
  const record = createSingleRecord(disk, { name: 'account', format: 1, shape }, {});
  const storedToken = createStoredToken(tokenStore);
  const inTurn = takeTurns();
  let current: Session | undefined;

  async function enter({ token, user }: SignInReply): Promise<void> {
    // After a change of password only the token is new, and the user's folder is open already.
    if (current) current.requests.abort();
    else await Promise.all([local.openAccount(user.id), claimSettings(user.id)]);
    const session = { token, user, requests: new AbortController() };
    const onExpired = (): void => void inTurn(() => expire(session));
    current = session;
    connection.authorize({ token, signal: session.requests.signal, onExpired });
    sync.start(user.id);
    store.setState({ user, expired: undefined });
  }

  async function leave({ requests }: Session, expired?: User): Promise<void> {
    requests.abort();
    await sync.stop();
    await local.openGuest();
    current = undefined;
    connection.authorize(undefined);
    store.setState({ user: undefined, expired });
    await storedToken.clear();
  }

  async function expire(session: Session): Promise<void> {
    if (session !== current) return;
    await record.change({ user: undefined, expired: session.user });
    await leave(session, session.user);
  }

  async function finishWiping(): Promise<void> {
    const { wipingId } = record.getState();
    if (!wipingId) return;
    if (preferences.getState().userId === wipingId) await preferences.change(GUEST_SETTINGS);
    if (await local.wipeAccount(wipingId)) await record.change({ wipingId: undefined });
  }

  /** A guest's settings go to the account, and another account's don't. */
  async function claimSettings(userId: string): Promise<void> {
    const { userId: ownerId = userId } = preferences.getState();
    await preferences.change(ownerId === userId ? { userId } : { ...GUEST_SETTINGS, userId });
  }

  async function load(): Promise<void> {
    await Promise.all([record.load(), local.openGuest()]);
    await finishWiping();
    const { user, expired } = record.getState();
    // The keychain can outlive a reinstall, so a token alone signs nobody in.
    if (!user) await storedToken.clear();
    const token = user && (await storedToken.read(user.id));
    if (user && token) await enter({ token, user });
    else store.setState({ expired: user ?? expired });
  }

  async function signIn({ token, user }: SignInReply): Promise<void> {
    if (current && current.user.id !== user.id) await leave(current);
    const { expired } = store.getState();
    // An address has a new id only if its earlier account was deleted.
    const wasDeleted = expired?.email === user.email && expired.id !== user.id;
    await storedToken.write(user.id, token);
    // Or the next start would finish a wipe that failed, and take the user's new edits with it.
    if (record.getState().wipingId === user.id) await record.change({ wipingId: undefined });
    await record.change({ user, expired: undefined });
    if (wasDeleted) await local.wipeAccount(expired.id);
    await enter({ token, user });
  }

  async function signOut(): Promise<void> {
    if (!current) return;
    const { token, user } = current;
    await record.change({ user: undefined, wipingId: user.id });
    await leave(current);
    await finishWiping();
    // Offline, the token is forgotten here and lapses on the server.
    api.endToken(token).catch(() => {});
  }

  async function deleteAccount(): Promise<void> {
    await api.deleteAccount();
    await signOut();
  }

  return {
    ...store,
    load: () => inTurn(load),
    signIn: (reply) => inTurn(() => signIn(reply)),
    signOut: () => inTurn(signOut),
    deleteAccount: () => inTurn(deleteAccount),
    settled: () => inTurn(async () => {}),
    dismissExpiry() {
      store.setState({ expired: undefined });
      void record.change({ user: current?.user, expired: undefined });
    },
  };
}
