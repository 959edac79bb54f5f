import { z } from 'zod';

/** The app's bundle id on iOS, and its package on Android. */
export const APP_ID = 'app.meanwhile.mobile';

export const DEFAULT_PORT = 4000;

const list = z
  .string()
  .transform((text) => text.split(/[\s,]+/).filter(Boolean))
  .default([]);

const settingsSchema = z
  .object({
    DATABASE_URL: z.url({ protocol: /^postgres(ql)?$/ }),
    SMTP_URL: z.url({ protocol: /^smtps?$/ }),
    MAIL_FROM: z.string().includes('@'),
    PUBLIC_URL: z.url({ protocol: /^https?$/ }).transform((url) => url.replace(/\/$/, '')),
    APP_SECRET: z.string().min(32),
    PORT: z.coerce.number().int().min(0).max(65_535).default(DEFAULT_PORT),
    // With none trusted, a caller can't dodge the limits per IP by sending X-Forwarded-For.
    TRUSTED_PROXIES: z.coerce.number().int().min(0).default(0),
    GOOGLE_CLIENT_IDS: list,
    APPLE_TEAM_ID: z.string().optional(),
    APPLE_KEY_ID: z.string().optional(),
    APPLE_PRIVATE_KEY: z
      .string()
      .startsWith('-----BEGIN PRIVATE KEY-----')
      .transform((pem) => pem.replaceAll(String.raw`\n`, '\n'))
      .optional(),
    ANDROID_CERT_FINGERPRINTS: list,
    MODEL_URL: z.url({ protocol: /^https?$/ }).optional(),
    MODEL_NAME: z.string().optional(),
  })
  .refine(
    ({ MODEL_URL, MODEL_NAME }) => !MODEL_URL === !MODEL_NAME,
    'A language model needs both MODEL_URL and MODEL_NAME'
  )
  .refine(
    ({ APPLE_TEAM_ID, APPLE_KEY_ID, APPLE_PRIVATE_KEY }) =>
      (!APPLE_KEY_ID && !APPLE_PRIVATE_KEY) || (APPLE_TEAM_ID && APPLE_KEY_ID && APPLE_PRIVATE_KEY),
    'Sign in with Apple needs all of APPLE_TEAM_ID, APPLE_KEY_ID and APPLE_PRIVATE_KEY'
  );

export type Settings = z.infer<typeof settingsSchema>;
export type Environment = Record<string, string | undefined>;

/** Throws one error that names every faulty setting. */
export function readSettings(environment: Environment): Settings {
  const parsed = settingsSchema.safeParse(withoutBlanks(environment));
  if (!parsed.success) throw new Error(`Check the settings.\n${z.prettifyError(parsed.error)}`);
  return parsed.data;
}

/** `NAME=` with no value counts as not set. */
export function withoutBlanks(environment: Environment): Environment {
  return Object.fromEntries(Object.entries(environment).filter(([, value]) => value));
}
