import { mailedCode, shared } from '../test/scenarios';
import { serverForTests } from '../test/server-for-tests';

const server = serverForTests();

test('the server is healthy once the database answers', async () => {
  await server.guest.get('/health').expect(200);
});

test('an unknown route is refused in the usual shape', async () => {
  const { body } = await server.guest.get('/nowhere').expect(404);

  expect(body).toEqual({ code: 'notFound', message: expect.any(String) });
});

test("providers that aren't configured are not offered", async () => {
  await server.guest.get('/auth/providers').expect({ google: false, apple: false });
});

test('the log names routes, but holds no token, code, address or link id', async () => {
  const { owner, link } = await shared(server, 'view');
  const code = await mailedCode(server, owner.email);
  await server.guest.post('/auth/email/verify').send({ email: owner.email, code });
  await server.guest.get(`/s/${link.id}`);
  await server.guest.get(`/mistyped/${link.id}`);

  const log = server.logLines.join('');

  expect(log).toContain('/s/:linkId');
  expect(log).not.toMatch(new RegExp(`${owner.token}|${owner.email}|${link.id}|\\b${code}\\b`));
});
