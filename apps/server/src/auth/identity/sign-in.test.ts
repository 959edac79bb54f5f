import { newSigningKeys, NONCE, startIdentityServer } from '../../../test/identity-server';
import { mailedCode } from '../../../test/scenarios';
import { newEmail, startTestServer, type TestServer } from '../../../test/test-server';
import { PROVIDER_NAMES, type ProviderName } from './provider';

let providers: Awaited<ReturnType<typeof startIdentityServer>>;
let server: TestServer;

beforeAll(async () => {
  providers = await startIdentityServer();
  server = await startTestServer(providers.serverOptions);
});
afterEach(() => {
  providers.state.down = false;
});
afterAll(() => Promise.all([server.stop(), providers.stop()]));

async function signIn(provider: ProviderName, claims = {}, fields = {}) {
  const request = { idToken: await providers.signToken(provider, claims), nonce: NONCE, ...fields };
  return (await server.guest.post(`/auth/${provider}`).send(request)).body;
}

test('configured providers are offered', async () => {
  await server.guest.get('/auth/providers').expect({ google: true, apple: true });
});

describe.each(PROVIDER_NAMES)('with %s', (provider) => {
  test('a sound token makes an account and signs in', async () => {
    const { token } = await signIn(provider);

    const { body } = await server.withToken(token).get('/account');
    expect(body.user.provider).toBe(provider);
  });

  test.each([
    ['another issuer', { iss: 'https://example.com' }],
    ['another audience', { aud: 'another-app' }],
    ['a past expiry', { exp: 1 }],
    ['no expiry', { exp: undefined }],
    ['another nonce', { nonce: 'another' }],
    ['no nonce', { nonce: undefined }],
    ['no email address', { email: undefined }],
  ])('a token with %s is refused', async (_fault, claims) => {
    expect(await signIn(provider, claims)).toMatchObject({ code: 'badIdentityToken' });
  });

  test('a token signed with another key is refused', async () => {
    const idToken = await providers.signToken(provider, {}, newSigningKeys());

    expect(await signIn(provider, {}, { idToken })).toMatchObject({ code: 'badIdentityToken' });
  });

  test('an address that the provider vouches for joins its account', async () => {
    const { id, email } = await server.signIn(`${provider}.cook@gmail.com`);

    const { user } = await signIn(provider, { email, email_verified: 'true' });

    expect(user.id).toBe(id);
  });

  test('the text "false" is not verified', async () => {
    const reply = await signIn(provider, { email_verified: 'false' });

    expect(reply.code).toBe('emailCodeNeeded');
  });

  test('an identity keeps its account when its address changes', async () => {
    const first = await signIn(provider, { sub: 'mover' });
    const second = await signIn(provider, { sub: 'mover', email: newEmail() });

    expect(second.user).toEqual(first.user);
  });
});

test('one subject at two providers is two people', async () => {
  const google = await signIn('google', { sub: 'twin' });
  const apple = await signIn('apple', { sub: 'twin' });

  expect(apple.user.id).not.toBe(google.user.id);
});

test('Google vouches for a verified Workspace address', async () => {
  expect(await signIn('google', { email: newEmail(), hd: 'example.com' })).toHaveProperty('token');
});

test("an address that Google doesn't host needs a code first", async () => {
  const { email } = await server.signIn();

  expect(await signIn('google', { email })).toMatchObject({ code: 'emailCodeNeeded', email });
});

test('with the mailed code, that address joins its account', async () => {
  const { id, email } = await server.signIn();

  const { user } = await signIn('google', { email }, { code: await mailedCode(server, email) });

  expect(user.id).toBe(id);
});

test('a guessed code joins no account', async () => {
  const { email } = await server.signIn();

  const reply = await signIn('google', { email }, { code: '123456' });

  expect(reply.code).toBe('wrongCode');
});

test('the name that Apple tells the phone becomes the display name', async () => {
  const { user } = await signIn('apple', {}, { displayName: ' Head Cook ' });

  expect(user.displayName).toBe('Head Cook');
});

test("deleting an Apple account revokes Apple's token", async () => {
  const { token } = await signIn('apple', {}, { authorizationCode: 'abc' });

  await server.withToken(token).delete('/account');

  expect(providers.state.revokedTokens).toEqual(['refresh token for abc']);
});

test('an account is deleted even while Apple is down', async () => {
  const { token } = await signIn('apple', {}, { authorizationCode: 'def' });
  providers.state.down = true;

  await server.withToken(token).delete('/account').expect(204);

  await server.withToken(token).get('/account').expect(401);
});

test("keys that can't be fetched are not blamed on the token", async () => {
  const withoutCachedKeys = await startTestServer(providers.serverOptions);
  const request = { idToken: await providers.signToken('google', {}), nonce: NONCE };
  providers.state.down = true;

  const { body } = await withoutCachedKeys.guest.post('/auth/google').send(request);
  await withoutCachedKeys.stop();

  expect(body.code).toBe('unavailable');
});
