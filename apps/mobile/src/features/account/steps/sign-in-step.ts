import type { IdentitySignInRequest } from '@meanwhile/contracts';
import type { ProviderName } from '../../../services/identities';

/** A Google or Apple sign-in that the server takes only with a code mailed to its address. */
export type PendingIdentity = { provider: ProviderName; request: IdentitySignInRequest };

export type SignInStep =
  | { kind: 'choose' }
  | { kind: 'password' }
  | { kind: 'code'; email: string; identity?: PendingIdentity }
  | { kind: 'newPassword'; email: string };

export type OnStep = (step: SignInStep) => void;
