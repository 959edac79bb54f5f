import { signInReplySchema } from '@meanwhile/contracts';
import { mailedCode, statusesOf } from '../../test/scenarios';
import { serverForTests } from '../../test/server-for-tests';
import { newEmail } from '../../test/test-server';

const server = serverForTests();

const askForCode = (email: string) => server.guest.post('/auth/email/code').send({ email });
const verify = (email: string, code: string) =>
  server.guest.post('/auth/email/verify').send({ email, code });
const otherThan = (code: string) => (code === '000000' ? '111111' : '000000');

test('a mailed code signs in', async () => {
  const email = newEmail();

  const { body } = await verify(email, await mailedCode(server, email));

  const { token, user } = signInReplySchema.parse(body);
  await server.withToken(token).get('/account').expect(200, { user });
});

test("letter case and stray spaces don't matter", async () => {
  const { id, email } = await server.signIn();
  const code = await mailedCode(server, email);

  const { body } = await verify(` ${email.toUpperCase()}\n`, code.replace(/.../, '$& '));

  expect(body.user.id).toBe(id);
});

test('known and unknown addresses get the same answer', async () => {
  const { email } = await server.signIn();

  await askForCode(email).expect(204, '');
  await askForCode(newEmail()).expect(204, '');
});

test('a code is stored unreadably', async () => {
  const email = newEmail();
  await mailedCode(server, email);

  const { rows } = await server.database.query('select * from email_codes where email = $1', [
    email,
  ]);

  expect(rows).toMatchObject([{ code_hmac: expect.stringMatching(/^[0-9a-f]{64}$/) }]);
});

test('a code works once, even when sent several times at once', async () => {
  const email = newEmail();
  const code = await mailedCode(server, email);

  expect(await statusesOf(4, () => verify(email, code))).toEqual({ 200: 1, 400: 3 });
});

test('a code works only for its own address', async () => {
  await verify(newEmail(), await mailedCode(server, newEmail())).expect(400);
});

test.each([
  [9, 200],
  [10, 400],
])('after %d minutes a code gets %d', async (minutes, status) => {
  const email = newEmail();
  const code = await mailedCode(server, email);

  await server.database.query(
    'update email_codes set expires_at = expires_at - make_interval(mins => $1)',
    [minutes]
  );

  await verify(email, code).expect(status);
});

test.each([
  [4, 200],
  [5, 400],
])('after %d wrong tries at once the right code gets %d', async (tries, status) => {
  const email = newEmail();
  const code = await mailedCode(server, email);

  await statusesOf(tries, () => verify(email, otherThan(code)));

  await verify(email, code).expect(status);
});

test('an address is sent five codes an hour', async () => {
  const email = newEmail();

  expect(await statusesOf(8, () => askForCode(email))).toEqual({ 204: 5, 429: 3 });
});

test('after twenty failures in a day even the right code waits', async () => {
  const email = newEmail();
  await statusesOf(20, () => verify(email, '000000'));

  const { body } = await verify(email, await mailedCode(server, email));

  expect(body).toMatchObject({ code: 'tooManyTries', retryAt: expect.any(Number) });
});

test.each(['r&d@example.com', "o'neil+lab@example.co.uk", 'cook@example.xn--p1ai'])(
  '%s can be sent a code',
  async (email) => {
    await askForCode(email).expect(204);
  }
);

test.each(['cook@example', 'cook@example,com', 'cook.@example.com'])(
  'the mistyped address %s is refused',
  async (email) => {
    await askForCode(email).expect(400);
  }
);

test('an address with a second recipient in it is refused', async () => {
  await askForCode('cook@example.com\r\nBcc: other@example.com').expect(400);
});

describe("a code that can't be mailed", () => {
  test("doesn't use up the hour's five", async () => {
    const email = newEmail();
    server.mailbox.refuse(email);

    await statusesOf(5, () => askForCode(email));

    await askForCode(email).expect(503);
  });

  test('leaves the one before it working', async () => {
    const email = newEmail();
    const code = await mailedCode(server, email);
    server.mailbox.refuse(email);

    await askForCode(email).expect(503);

    await verify(email, code).expect(200);
  });

  test("is logged with the mail server's reason, less the address", async () => {
    const email = newEmail();
    server.mailbox.refuse(email);

    await askForCode(email);

    expect(server.logLines.join()).toContain('Recipient address rejected');
    expect(server.logLines.join()).not.toContain(email);
  });
});
