import { createHash } from 'node:crypto';
import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { createFakeServer, refusal, SIGN_IN_REPLY, USER } from '../../../test/fake-server';
import { createFakeServices } from '../../../test/fake-services';
import { launchApp, press, typeInto } from '../../../test/launch-app';

const heading = (name) => screen.queryByRole('heading', { name });
const button = (name) => screen.queryByRole('button', { name });

describe('a fresh install', () => {
  test('starts at Sign-in', async () => {
    await launchApp({ freshInstall: true });

    expect(heading('Sign in')).toBeOnTheScreen();
  });

  test.each(['Continue without account', 'Continue with Google'])(
    'starts at the Library ever after "%s"',
    async (choice) => {
      const { services, server, kill } = await launchApp({ freshInstall: true });
      server.on('POST /auth/google', SIGN_IN_REPLY);
      await press(choice);
      kill();

      await launchApp({ freshInstall: true, services });

      expect(heading('Library')).toBeOnTheScreen();
    }
  );

  test('that a link opens is not interrupted', async () => {
    await launchApp({ freshInstall: true, url: '/s/link' });
    expect(heading('Shared schedule')).toBeOnTheScreen();

    await press('Back');

    expect(heading('Library')).toBeOnTheScreen();
  });
});

test('signing in goes on to the screen that asked for it', async () => {
  const { server, pathname } = await launchApp({ url: '/sign-in?next=/settings' });
  server.on('POST /auth/apple', SIGN_IN_REPLY);

  await press('Continue with Apple');

  expect(pathname()).toBe('/settings');
});

test("the privacy link opens the server's page", async () => {
  const openURL = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  await launchApp({ url: '/sign-in' });

  await press('Privacy', 'link');

  expect(openURL).toHaveBeenCalledWith('http://api.invalid/privacy');
});

test("a provider that the server isn't set up for has no button", async () => {
  const server = createFakeServer();
  server.on('GET /auth/providers', { google: false, apple: true });

  await launchApp({ url: '/sign-in', server });

  expect(button(/Google/)).toBeNull();
  expect(button(/Apple/)).toBeOnTheScreen();
});

test('a provider that the device lacks has no button', async () => {
  const services = createFakeServices();
  delete services.identities.apple;

  await launchApp({ url: '/sign-in', services });

  expect(button(/Apple/)).toBeNull();
  expect(button(/Google/)).toBeOnTheScreen();
});

test("the providers' buttons appear once there is a connection", async () => {
  const { setOnline } = await launchApp({ url: '/sign-in', online: false });
  expect(button(/Google/)).toBeNull();

  await setOnline(true);

  expect(button(/Google/)).toBeOnTheScreen();
});

describe.each([
  ['Google', 'google'],
  ['Apple', 'apple'],
])('with %s', (brand, name) => {
  const route = `POST /auth/${name}`;

  async function openSignIn() {
    const app = await launchApp({ url: '/sign-in' });
    return { ...app, identify: app.services.identities[name].identify };
  }

  test("the provider gets the nonce's hash, and the server the nonce", async () => {
    const { server, identify } = await openSignIn();

    await press(`Continue with ${brand}`);

    const [{ nonce }] = server.received(route);
    expect(identify).toHaveBeenCalledWith(createHash('sha256').update(nonce).digest('hex'));
  });

  test('each try has a nonce of its own', async () => {
    const { server } = await openSignIn();

    await press(`Continue with ${brand}`);
    await press(`Continue with ${brand}`);

    const [first, second] = server.received(route);
    expect(first.nonce).not.toBe(second.nonce);
  });

  test('cancelling sends nothing and is no error', async () => {
    const { server, identify } = await openSignIn();
    identify.mockResolvedValue(undefined);

    await press(`Continue with ${brand}`);

    expect(server.received(route)).toEqual([]);
    expect(screen.queryByText(/couldn't/)).toBeNull();
  });

  test('a failure on the device names the provider', async () => {
    const { identify } = await openSignIn();
    identify.mockRejectedValue(new Error('No account'));

    await press(`Continue with ${brand}`);

    expect(screen.getByText(new RegExp(`^${brand} couldn't sign you in`))).toBeOnTheScreen();
  });

  test("an address that the provider doesn't vouch for is confirmed by a code", async () => {
    const { runtime, server } = await openSignIn();
    const { email } = USER;
    server.on('POST /auth/email/code');
    server.on(route, ({ code }) => (code ? SIGN_IN_REPLY : refusal('emailCodeNeeded', { email })));

    await press(`Continue with ${brand}`);
    await typeInto('Code', '123456');

    const [first, second] = server.received(route);
    expect(server.received('POST /auth/email/code')).toEqual([{ email }]);
    expect(second).toEqual({ ...first, code: '123456' });
    expect(runtime.account.getState().user).toEqual(USER);
  });
});
