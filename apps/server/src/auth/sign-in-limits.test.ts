import { statusesOf } from '../../test/scenarios';
import { serverForTests } from '../../test/server-for-tests';
import { newEmail, type TestServer } from '../../test/test-server';

const direct = serverForTests();
const proxied = serverForTests({ environment: { TRUSTED_PROXIES: '1' } });

const askFrom = ({ guest }: TestServer, ip: string) =>
  guest.post('/auth/email/code').set('X-Forwarded-For', ip).send({ email: newEmail() });

test('a caller gets 100 codes an hour, whatever address it claims to have', async () => {
  await statusesOf(100, () => askFrom(direct, '203.0.113.1'));

  await askFrom(direct, '203.0.113.2').expect(429);
});

test('callers behind a trusted proxy are counted apart', async () => {
  await statusesOf(100, () => askFrom(proxied, '203.0.113.1'));

  await askFrom(proxied, '203.0.113.2').expect(204);
});
