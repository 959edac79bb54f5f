import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { fileURLToPath } from 'node:url';
import supertest from 'supertest';
import { serverForTests } from '../test/server-for-tests';

const first = serverForTests();

/** The production entry, as a second server on the first one's database. */
async function startSecond() {
  const { DATABASE_URL, SMTP_URL, MAIL_FROM, PUBLIC_URL, APP_SECRET } = first.settings;
  const entry = fileURLToPath(new URL('main.ts', import.meta.url));
  const child = spawn(process.execPath, ['--import', 'tsx', entry], {
    env: { DATABASE_URL, SMTP_URL, MAIL_FROM, PUBLIC_URL, APP_SECRET, PORT: '0' },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exited = once(child, 'exit');
  for await (const line of createInterface(child.stdout)) {
    const { address } = JSON.parse(line);
    if (address) return { child, exited, api: supertest(`http://127.0.0.1:${address.port}`) };
  }
  throw new Error('The server never listened');
}

test('a sign-in on one server holds on another', async () => {
  const { token } = await first.signIn();
  const { child, exited, api } = await startSecond();

  const { status } = await api.get('/account').auth(token, { type: 'bearer' });
  child.kill();
  await exited;

  expect(status).toBe(200);
});

test('on SIGTERM the server finishes the request in hand and exits cleanly', async () => {
  const { child, exited, api } = await startSecond();
  first.mailbox.onNextConnection(() => child.kill('SIGTERM'));

  await api.post('/auth/email/code').send({ email: 'cook@example.com' }).expect(204);

  expect(await exited).toEqual([0, null]);
});
