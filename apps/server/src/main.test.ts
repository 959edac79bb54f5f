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

test('on SIGTERM the server finishes the request in hand and exits cleanly', async () => {
  const { url, terminate, exited } = await startServerProcess(first);
  first.mailbox.onNextConnection(terminate);

  await supertest(url).post('/auth/email/code').send({ email: 'cook@example.com' }).expect(204);

  expect(await exited).toEqual([0, null]);
});
