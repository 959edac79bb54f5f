import supertest from 'supertest';
import { serverForTests } from '../test/server-for-tests';
import { startServerProcess } from '../test/server-process';

const first = serverForTests();

test('a sign-in on one server holds on another', async () => {
  const { token } = await first.signIn();
  const { url, terminate, exited } = await startServerProcess(first);

  const { status } = await supertest(url).get('/account').auth(token, { type: 'bearer' });
  terminate();
  await exited;

  expect(status).toBe(200);
});

test('a server that starts deletes the prompts that are over two days old', async () => {
  const { api } = await first.signIn();
  await api.post('/ai/generate').send({ prompt: 'Run for 20 minutes' });
  await first.database.query(`update ai_requests set created_at = now() - interval '2 days'`);
  await api.post('/ai/generate').send({ prompt: 'Walk for 20 minutes' });

  const { terminate, exited } = await startServerProcess(first);
  terminate();
  await exited;

  const { rows } = await first.database.query('select prompt from ai_requests');
  expect(rows).toEqual([{ prompt: 'Walk for 20 minutes' }]);
});

test('on SIGTERM the server finishes the request in hand and exits cleanly', async () => {
  const { url, terminate, exited } = await startServerProcess(first);
  first.mailbox.onNextConnection(terminate);

  await supertest(url).post('/auth/email/code').send({ email: 'cook@example.com' }).expect(204);

  expect(await exited).toEqual([0, null]);
});
