import { generateKeyPairSync, hash, type KeyObject, randomUUID } from 'node:crypto';
import { createServer } from 'node:http';
import express from 'express';
import { type JWTPayload, jwtVerify, SignJWT } from 'jose';
import { createApp } from '../src/app';
import { appleProvider } from '../src/auth/identity/apple';
import { googleProvider } from '../src/auth/identity/google';
import type { ProviderName } from '../src/auth/identity/provider';
import { closeServer } from '../src/serve';
import type { Services } from '../src/services';
import { listen } from './listen';

export const NONCE = 'a nonce';

const USUAL_CLAIMS = {
  google: { iss: 'https://accounts.google.com', aud: 'our-client' },
  apple: { iss: 'https://appleid.apple.com', aud: 'app.meanwhile.mobile' },
};

export const newSigningKeys = () => generateKeyPairSync('rsa', { modulusLength: 2048 });

/** Stands in, on loopback, for both providers' key sets and for Apple's token endpoints. */
export async function startIdentityServer() {
  const signingKeys = newSigningKeys();
  const clientKeys = generateKeyPairSync('ec', { namedCurve: 'P-256' });
  const state = { down: false, revokedTokens: [] as string[] };

  const server = createServer(
    express()
      .use(express.urlencoded())
      .use((_request, response, next) => (state.down ? response.sendStatus(503) : next()))
      .get('/auth/keys', (_request, response) => {
        response.json({ keys: [{ ...signingKeys.publicKey.export({ format: 'jwk' }), kid: '1' }] });
      })
      .post('/auth/token', async ({ body }, response) => {
        await checkClient(body, clientKeys.publicKey);
        response.json({ refresh_token: `refresh token for ${body.code}` });
      })
      .post('/auth/revoke', async ({ body }, response) => {
        await checkClient(body, clientKeys.publicKey);
        state.revokedTokens.push(body.token);
        response.end();
      })
  );
  const origin = `http://${await listen(server)}`;

  function signToken(provider: ProviderName, claims: JWTPayload, { privateKey } = signingKeys) {
    return new SignJWT({
      ...USUAL_CLAIMS[provider],
      sub: randomUUID(),
      email: `${randomUUID()}@gmail.com`,
      email_verified: true,
      nonce: hash('sha256', NONCE),
      exp: Date.now() / 1000 + 600,
      ...claims,
    })
      .setProtectedHeader({ alg: 'RS256', kid: '1' })
      .sign(privateKey);
  }

  const serverOptions = {
    environment: {
      GOOGLE_CLIENT_IDS: 'our-other-client, our-client',
      APPLE_TEAM_ID: 'TEAM',
      APPLE_KEY_ID: 'KEY',
      APPLE_PRIVATE_KEY: String(clientKeys.privateKey.export({ type: 'pkcs8', format: 'pem' })),
    },
    app(services: Services) {
      const google = googleProvider(services.settings, `${origin}/auth/keys`);
      const apple = appleProvider(services.settings, origin);
      return createApp({ ...services, identityProviders: { google, apple } });
    },
  };

  return { state, signToken, serverOptions, stop: () => closeServer(server) };
}

function checkClient(body: { client_id: string; client_secret: string }, publicKey: KeyObject) {
  return jwtVerify(body.client_secret, publicKey, {
    issuer: 'TEAM',
    audience: USUAL_CLAIMS.apple.iss,
    subject: body.client_id,
    requiredClaims: ['iat', 'exp'],
  });
}
