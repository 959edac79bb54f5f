import type { SendMail } from '../src/auth/mailer';
import { migrate } from '../src/database/migrate';
import { createLog } from '../src/log';
import { serve } from '../src/serve';
import { createServices } from '../src/services';
import { DEFAULT_PORT, readSettings } from '../src/settings';
import { databaseAdvice } from './database-advice';
import { createDevApp } from './dev-app';
import { ensureDatabase } from './ensure-database';
import { localEnvironment } from './local-environment';

const showMail: SendMail = async ({ to, subject }) => console.log(`Mail to ${to}: ${subject}`);

const environment = localEnvironment();
const settings = readSettings({
  SMTP_URL: 'smtp://localhost',
  MAIL_FROM: 'Meanwhile <hello@example.com>',
  PUBLIC_URL: `http://localhost:${environment.PORT ?? DEFAULT_PORT}`,
  APP_SECRET: 'a secret that is for development only',
  ...environment,
});

await ensureDatabase(settings.DATABASE_URL).catch((error: unknown) => {
  console.error(databaseAdvice(settings.DATABASE_URL, error));
  process.exit(1);
});
const log = createLog('warn');
await migrate(settings.DATABASE_URL, log);

const services = createServices(settings, log);
if (!environment.SMTP_URL) services.sendMail = showMail;

await serve(createDevApp(services), services);
console.log(`The API is at ${settings.PUBLIC_URL}`);
