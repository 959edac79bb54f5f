export const PROVIDER_NAMES = ['google', 'apple'] as const;

export type ProviderName = (typeof PROVIDER_NAMES)[number];

export type Identity = {
  subject: string;
  email?: string;
  /** The provider guarantees that the address is this person's today. */
  vouchesForEmail: boolean;
  name?: string;
};

export type IdentityProvider = {
  /** Throws a refusal unless the token is sound. */
  identify: (idToken: string, nonce: string) => Promise<Identity>;
  /** For a provider that must be told when an account is deleted. */
  refreshTokens?: {
    obtain: (authorizationCode: string) => Promise<string>;
    revoke: (refreshToken: string) => Promise<void>;
  };
};

/** Those that are configured. */
export type IdentityProviders = Partial<Record<ProviderName, IdentityProvider>>;
