import { mailedCode, statusesOf } from '../../test/scenarios';
import { serverForTests } from '../../test/server-for-tests';
import { newEmail } from '../../test/test-server';

const server = serverForTests();

const PASSWORD = 'crème brûlée';

const signIn = (email: string, password: string) =>
  server.guest.post('/auth/password').send({ email, password });

async function setPassword(password: string, email = newEmail()) {
  const code = await mailedCode(server, email);
  await server.guest.post('/auth/password/set').send({ email, code, password }).expect(200);
  return email;
}

test('a password that was set with a code signs in', async () => {
  await signIn(await setPassword(PASSWORD), PASSWORD).expect(200);
});

test('a password is not set without a valid code', async () => {
  const { email } = await server.signIn();

  await server.guest.post('/auth/password/set').send({ email, code: '123456', password: PASSWORD });

  await signIn(email, PASSWORD).expect(400);
});

test('accents match however the keyboard composes them', async () => {
  await signIn(await setPassword(PASSWORD), PASSWORD.normalize('NFD')).expect(200);
});

test('a wrong password and an unknown address get the same answer', async () => {
  const { body } = await signIn(await setPassword(PASSWORD), 'something else').expect(400);

  await signIn(newEmail(), PASSWORD).expect(400, body);
});

test('a reset retires the old password', async () => {
  const email = await setPassword(PASSWORD);

  await setPassword('a new password', email);

  await signIn(email, PASSWORD).expect(400);
});

test('setting a password ends other sign-ins', async () => {
  const otherDevice = await server.signIn();

  await setPassword(PASSWORD, otherDevice.email);

  await otherDevice.api.get('/account').expect(401);
});

test('equal passwords are stored as different scrypt hashes', async () => {
  const emails = [await setPassword(PASSWORD), await setPassword(PASSWORD)];

  const { rowCount } = await server.database.query(
    `select distinct password_hash from users where email = any($1) and password_hash ^@ 'scrypt'`,
    [emails]
  );

  expect(rowCount).toBe(2);
});

test('an address allows twenty wrong passwords a day', async () => {
  const email = await setPassword(PASSWORD);

  expect(await statusesOf(22, () => signIn(email, 'a guess'))).toEqual({ 400: 20, 429: 2 });
});
