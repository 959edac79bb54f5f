import { hash } from 'node:crypto';
import { emailSchema } from '@meanwhile/contracts';
import { createRemoteJWKSet, errors, jwtVerify, type JWTVerifyGetKey } from 'jose';
import { z } from 'zod';
import { Refusal } from '../../http/refusal';

const CLOCK_TOLERANCE_SEC = 30;

const claimsSchema = z.object({
  sub: z.string().min(1),
  nonce: z.string(),
  email: emailSchema.optional(),
  // Apple sends it as a boolean or as text, and the text "false" is truthy.
  email_verified: z
    .unknown()
    .optional()
    .transform((value) => value === true || value === 'true'),
  name: z.string().optional(),
  /** The domain of a Google Workspace account. */
  hd: z.string().optional(),
});

type Claims = z.infer<typeof claimsSchema>;
type Expected = { keysUrl: string; issuer: string[]; audience: string[] };

export function createIdTokenReader({
  keysUrl,
  issuer,
  audience,
}: Expected): (idToken: string, nonce: string) => Promise<Claims> {
  const keys = remoteKeys(keysUrl);
  return async (idToken, nonce) => {
    const { payload } = await jwtVerify(idToken, keys, {
      issuer,
      audience,
      algorithms: ['RS256'],
      requiredClaims: ['exp'],
      clockTolerance: CLOCK_TOLERANCE_SEC,
    }).catch((error: unknown) => {
      if (error instanceof errors.JOSEError) throw new Refusal('badIdentityToken', error.message);
      throw error;
    });

    const { data: claims } = claimsSchema.safeParse(payload);
    if (claims?.nonce !== hash('sha256', nonce)) {
      throw new Refusal('badIdentityToken', 'The token lacks a claim, or has another nonce.');
    }
    return claims;
  };
}

/** Tells a provider that is down from a token that is bad. */
function remoteKeys(keysUrl: string): JWTVerifyGetKey {
  const findKey = createRemoteJWKSet(new URL(keysUrl));
  return (header, token) =>
    findKey(header, token).catch((error: unknown) => {
      const namesNoKey =
        error instanceof errors.JWKSNoMatchingKey ||
        error instanceof errors.JWKSMultipleMatchingKeys;
      if (namesNoKey) throw error;
      throw new Refusal('unavailable', "The provider's keys couldn't be fetched.");
    });
}
