/** Holds one secret, apart from the app's other storage. */
export type TokenStore = {
  read: () => Promise<string | null>;
  write: (secret: string) => Promise<void>;
  clear: () => Promise<void>;
};
