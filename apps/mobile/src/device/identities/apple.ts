import { AppleAuthenticationScope, formatFullName, signInAsync } from 'expo-apple-authentication';
import { z } from 'zod';
import type { IdentityProof, IdentityProvider } from '../../services/identities';
import { AppleButton } from './AppleButton';

const cancellation = z.object({ code: z.literal('ERR_REQUEST_CANCELED') });

async function askApple(hashedNonce: string): Promise<IdentityProof> {
  const { identityToken, authorizationCode, fullName } = await signInAsync({
    requestedScopes: [AppleAuthenticationScope.FULL_NAME, AppleAuthenticationScope.EMAIL],
    nonce: hashedNonce,
  });
  if (!identityToken || !authorizationCode) throw new Error('Apple sent no token');
  // After the first sign-in, Apple sends a name with every part empty.
  const displayName = (fullName && formatFullName(fullName)) || undefined;
  return { idToken: identityToken, authorizationCode, displayName };
}

export const appleProvider: IdentityProvider = {
  Button: AppleButton,
  identify: (hashedNonce) =>
    askApple(hashedNonce).catch((error: unknown) => {
      if (cancellation.safeParse(error).success) return undefined;
      throw error;
    }),
};
