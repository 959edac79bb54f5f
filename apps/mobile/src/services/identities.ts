import type { IdentitySignInRequest, ProvidersReply } from '@meanwhile/contracts';
import type { ComponentType } from 'react';

export type ProviderName = keyof ProvidersReply;

export type IdentityProof = Omit<IdentitySignInRequest, 'nonce' | 'code'>;

export type ProviderButtonProps = { onPress: () => void };

export type IdentityProvider = {
  /** Each provider has rules for how its button looks. */
  Button: ComponentType<ProviderButtonProps>;
  /** Shows the provider's own sheet. Resolves to nothing if the user cancels. */
  identify: (hashedNonce: string) => Promise<IdentityProof | undefined>;
};

/** The providers that this build can use on this device. */
export type Identities = Partial<Record<ProviderName, IdentityProvider>>;
