import { createPrivateKey } from 'node:crypto';
import { SignJWT } from 'jose';
import { z } from 'zod';
import { APP_ID, type Settings } from '../../settings';
import { createIdTokenReader } from './id-token';
import type { IdentityProvider } from './provider';

const APPLE = 'https://appleid.apple.com';
const TIMEOUT_MS = 5000;

const tokenReplySchema = z.object({ refresh_token: z.string() });

export function appleProvider(settings: Settings, origin = APPLE): IdentityProvider | undefined {
  const { APPLE_TEAM_ID, APPLE_KEY_ID, APPLE_PRIVATE_KEY } = settings;
  if (!APPLE_PRIVATE_KEY) return undefined;
  const privateKey = createPrivateKey(APPLE_PRIVATE_KEY);
  const readIdToken = createIdTokenReader({
    keysUrl: `${origin}/auth/keys`,
    issuer: [APPLE],
    audience: [APP_ID],
  });

  async function post(path: string, fields: Record<string, string>): Promise<Response> {
    const clientSecret = await new SignJWT({ iss: APPLE_TEAM_ID, sub: APP_ID, aud: APPLE })
      .setProtectedHeader({ alg: 'ES256', kid: APPLE_KEY_ID })
      .setIssuedAt()
      .setExpirationTime('5 minutes')
      .sign(privateKey);
    const response = await fetch(origin + path, {
      method: 'POST',
      body: new URLSearchParams({ client_id: APP_ID, client_secret: clientSecret, ...fields }),
      signal: AbortSignal.timeout(TIMEOUT_MS),
    });
    if (!response.ok) throw new Error(`Apple answered ${path} with ${response.status}`);
    return response;
  }

  return {
    async identify(idToken, nonce) {
      const { sub, email, email_verified } = await readIdToken(idToken, nonce);
      return { subject: sub, email, vouchesForEmail: email_verified };
    },
    refreshTokens: {
      async obtain(code) {
        const response = await post('/auth/token', { code, grant_type: 'authorization_code' });
        return tokenReplySchema.parse(await response.json()).refresh_token;
      },
      async revoke(token) {
        await post('/auth/revoke', { token, token_type_hint: 'refresh_token' });
      },
    },
  };
}
