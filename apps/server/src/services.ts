import type { Pool } from 'pg';
import type { Logger } from 'pino';
import { appleProvider } from './auth/identity/apple';
import { googleProvider } from './auth/identity/google';
import type { IdentityProviders } from './auth/identity/provider';
import { type SendMail, smtpMailer } from './auth/mailer';
import type { Entry } from './catalog/entry';
import { loadEntries } from './catalog/load-entries';
import { createPool } from './database/pool';
import { createGenerator } from './generation/create-generator';
import type { ScheduleGenerator } from './generation/generator';
import type { Settings } from './settings';

/** All that the routes need from outside. */
export type Services = {
  settings: Settings;
  log: Logger;
  database: Pool;
  sendMail: SendMail;
  identityProviders: IdentityProviders;
  catalog: Entry[];
  generator: ScheduleGenerator;
};

export function createServices(settings: Settings, log: Logger): Services {
  const catalog = loadEntries();
  return {
    settings,
    log,
    database: createPool(settings.DATABASE_URL, log),
    sendMail: smtpMailer(settings),
    identityProviders: { google: googleProvider(settings), apple: appleProvider(settings) },
    catalog,
    generator: createGenerator(settings, catalog, log),
  };
}
