import { hash } from 'node:crypto';
import { serverForTests } from '../../test/server-for-tests';

const server = serverForTests();

const letDaysPass = (days: number) =>
  server.database.query('update sessions set expires_at = expires_at - $1::interval', [
    `${days} days`,
  ]);

test('only the hash of a token is stored', async () => {
  const { id, token } = await server.signIn();

  const { rows } = await server.database.query('select * from sessions where user_id = $1', [id]);

  expect(rows).toMatchObject([{ token_hash: hash('sha256', token, 'buffer') }]);
});

test('an unknown token is refused', async () => {
  await server.withToken('unknown').get('/account').expect(401);
});

test('a token that is unused for 90 days expires', async () => {
  const { api } = await server.signIn();

  await letDaysPass(90);

  await api.get('/account').expect(401);
});

test('using a token gives it another 90 days', async () => {
  const { api } = await server.signIn();
  await letDaysPass(89);
  await api.get('/account');

  await letDaysPass(89);

  await api.get('/account').expect(200);
});

test('signing out ends the sign-in on that device only', async () => {
  const phone = await server.signIn();
  const tablet = await server.signIn(phone.email);

  await phone.api.post('/auth/sign-out').expect(204);

  await phone.api.get('/account').expect(401);
  await tablet.api.get('/account').expect(200);
});
