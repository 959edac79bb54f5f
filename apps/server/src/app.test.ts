import { serverForTests } from '../test/server-for-tests';

const server = serverForTests();

test('the server is healthy once the database answers', async () => {
  await server.guest.get('/health').expect(200);
});

test('an unknown route is refused in the usual shape', async () => {
  const { body } = await server.guest.get('/nowhere').expect(404);

  expect(body).toEqual({ code: 'notFound', message: expect.any(String) });
});

test('broken JSON is a bad request', async () => {
  const { body } = await server.guest.post('/auth/email/code').type('json').send('{"email":');

  expect(body.code).toBe('badRequest');
});

test('an oversized body is refused with the limit', async () => {
  const { body } = await server.guest.put('/schedules').send({ notes: 'x'.repeat(2_000_000) });

  expect(body).toEqual({ code: 'tooLarge', message: expect.stringContaining('2000000') });
});
