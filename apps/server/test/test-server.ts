import { randomBytes, randomUUID } from 'node:crypto';
import { createServer, type RequestListener } from 'node:http';
import supertest from 'supertest';
import { findOrCreateUser } from '../src/account/users';
import { createApp } from '../src/app';
import { startSession } from '../src/auth/sessions';
import { migrate } from '../src/database/migrate';
import { createLog } from '../src/log';
import { closeServer } from '../src/serve';
import { createServices, type Services } from '../src/services';
import { type Environment, readSettings } from '../src/settings';
import { listen } from './listen';
import { startMailbox } from './mailbox';
import { createScratchDatabase } from './scratch-database';

type Options = {
  port?: number;
  environment?: Environment;
  /** For handing in other services: `(services) => createApp({ ...services, sendMail })`. */
  app?: (services: Services) => RequestListener;
};

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;
export type TestUser = Awaited<ReturnType<TestServer['signIn']>>;

export const newEmail = () => `${randomUUID()}@example.com`;

/** The real app on a loopback port, with a database and an SMTP server of its own. */
export async function startTestServer({ port, environment, app = createApp }: Options = {}) {
  const scratch = await createScratchDatabase();
  const mailbox = await startMailbox();
  const server = createServer();
  const url = `http://${await listen(server, port)}`;

  const settings = readSettings({
    DATABASE_URL: scratch.url,
    SMTP_URL: mailbox.url,
    MAIL_FROM: 'Meanwhile <hello@example.com>',
    PUBLIC_URL: url,
    APP_SECRET: randomBytes(32).toString('hex'),
    ...environment,
  });
  const logLines: string[] = [];
  const log = createLog('info', { write: (line) => logLines.push(line) });
  await migrate(scratch.url, log);
  const services = createServices(settings, log);
  const { database } = services;
  server.on('request', app(services));

  /** A signed-in user, new unless the address is known. `api` sends their token. */
  async function signIn(email = newEmail()) {
    const user = await findOrCreateUser(database, { email, provider: 'email' });
    const { token } = await startSession(database, user);
    return { ...user, token, api: withToken(token) };
  }

  function withToken(token: string) {
    return supertest.agent(url).auth(token, { type: 'bearer' });
  }

  async function stop() {
    await Promise.all([closeServer(server), mailbox.stop()]);
    await database.end();
    await scratch.drop();
  }

  const guest = supertest.agent(url);
  return { url, settings, database, mailbox, logLines, guest, signIn, withToken, stop };
}
