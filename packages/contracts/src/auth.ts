import { z } from 'zod';
import { userSchema } from './account';

export const CODE_DIGITS = 6;
export const PASSWORD_CHARS = { min: 8, max: 200 } as const;

// Pasted text brings spaces and invisible marks, and some keyboards type full-width characters.
function plainCharacters(typed: string): string {
  return typed.normalize('NFKC').replace(/[\s\p{Cf}]/gu, '');
}

// zod's own pattern refuses real addresses, such as r&d@example.com.
const EMAIL = /^[\w&'+/=-]+(\.[\w&'+/=-]+)*@([a-z\d][a-z\d-]*\.)+[a-z][a-z\d-]+$/;

export const emailSchema = z
  .string()
  .overwrite(plainCharacters)
  .toLowerCase()
  .max(254)
  .pipe(z.email({ pattern: EMAIL }));

export const codeSchema = z
  .string()
  .overwrite((typed) => plainCharacters(typed).replaceAll('-', ''))
  .length(CODE_DIGITS)
  .regex(/^\d+$/);

export const passwordSchema = z.string().min(PASSWORD_CHARS.min).max(PASSWORD_CHARS.max);

/** `GET /auth/providers`: which sign-in buttons to show. */
export const providersReplySchema = z.object({ google: z.boolean(), apple: z.boolean() });

/** `POST /auth/email/code` mails a code and replies 204. */
export const sendCodeRequestSchema = z.object({ email: emailSchema });

/** `POST /auth/email/verify` */
export const verifyCodeRequestSchema = z.object({ email: emailSchema, code: codeSchema });

/** `POST /auth/password` */
export const passwordSignInRequestSchema = z.object({
  email: emailSchema,
  password: z.string().min(1).max(PASSWORD_CHARS.max),
});

/** `POST /auth/password/set` sets or resets a password, ends other sign-ins, and signs in. */
export const setPasswordRequestSchema = verifyCodeRequestSchema.extend({
  password: passwordSchema,
});

/** `POST /auth/google` and `POST /auth/apple` */
export const identitySignInRequestSchema = z.object({
  idToken: z.string().min(1).max(8192),
  /** Random, and new for each sign-in. The provider is given its SHA-256 in lower-case hex. */
  nonce: z.string().min(1).max(200),
  /** Apple tells the name to the phone only, and only once. */
  displayName: z
    .string()
    .overwrite((name) => name.replace(/\p{Cc}/gu, ''))
    .trim()
    .max(200)
    .optional(),
  /** Apple's, which lets the server revoke the sign-in when the account is deleted. */
  authorizationCode: z.string().max(2048).optional(),
  /** After `emailCodeNeeded`: have a code mailed, then repeat the request with it. */
  code: codeSchema.optional(),
});

/** The reply to every way of signing in. */
export const signInReplySchema = z.object({ token: z.string(), user: userSchema });

export type ProvidersReply = z.infer<typeof providersReplySchema>;
export type SendCodeRequest = z.infer<typeof sendCodeRequestSchema>;
export type VerifyCodeRequest = z.infer<typeof verifyCodeRequestSchema>;
export type PasswordSignInRequest = z.infer<typeof passwordSignInRequestSchema>;
export type SetPasswordRequest = z.infer<typeof setPasswordRequestSchema>;
export type IdentitySignInRequest = z.infer<typeof identitySignInRequestSchema>;
export type SignInReply = z.infer<typeof signInReplySchema>;
