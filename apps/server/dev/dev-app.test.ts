import { serverForTests } from '../test/server-for-tests';
import { createDevApp } from './dev-app';

const dev = serverForTests({ app: createDevApp });
const production = serverForTests();

test.each(['google', 'apple'])('the stand-in for %s works in development only', async (name) => {
  const request = { idToken: `dev-${name}`, nonce: 'any' };

  await dev.guest.post(`/auth/${name}`).send(request).expect(200);
  await production.guest.post(`/auth/${name}`).send(request).expect(404);
});

test('the browser preview may call the development server', async () => {
  await dev.guest.options('/schedules').expect('Access-Control-Allow-Origin', '*');
});
