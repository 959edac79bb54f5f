import type { TokenStore } from '../services/token-store';

/** A token filed under its user's id, so that it is never taken for another's. */
export type StoredToken = {
  read: (userId: string) => Promise<string | undefined>;
  write: (userId: string, token: string) => Promise<void>;
  clear: () => Promise<void>;
};

// The keychain can refuse. That costs the user a new sign-in at the next start, and nothing else.
const carryOn = (): undefined => undefined;

export function createStoredToken(store: TokenStore): StoredToken {
  return {
    async read(userId) {
      const secret = await store.read().catch(carryOn);
      const [ownerId, token] = secret?.split(' ') ?? [];
      return ownerId === userId ? token : undefined;
    },
    write: (userId, token) => store.write(`${userId} ${token}`).catch(carryOn),
    clear: () => store.clear().catch(carryOn),
  };
}
