import type { Settings } from '../../settings';
import { createIdTokenReader } from './id-token';
import type { IdentityProvider } from './provider';

export function googleProvider(
  { GOOGLE_CLIENT_IDS }: Settings,
  keysUrl = 'https://www.googleapis.com/oauth2/v3/certs'
): IdentityProvider | undefined {
  if (GOOGLE_CLIENT_IDS.length === 0) return undefined;
  const readIdToken = createIdTokenReader({
    keysUrl,
    issuer: ['https://accounts.google.com', 'accounts.google.com'],
    audience: GOOGLE_CLIENT_IDS,
  });

  return {
    async identify(idToken, nonce) {
      const { sub, email, email_verified, hd, name } = await readIdToken(idToken, nonce);
      // Any other address was verified once, and may have changed hands since.
      const hostedByGoogle = Boolean(hd || email?.endsWith('@gmail.com'));
      return { subject: sub, email, name, vouchesForEmail: email_verified && hostedByGoogle };
    },
  };
}
