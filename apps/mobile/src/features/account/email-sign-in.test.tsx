import { screen } from '@testing-library/react-native';
import { createFakeServer, refusal, SIGN_IN_REPLY, USER } from '../../../test/fake-server';
import { LAUNCH_AT, launchApp, passMinutes, press, typeInto } from '../../../test/launch-app';

const { email } = USER;

async function enterEmail(typed = email) {
  const app = await launchApp({ url: '/sign-in' });
  app.server.on('POST /auth/email/code');
  app.server.on('POST /auth/email/verify', SIGN_IN_REPLY);
  await typeInto('Email', typed);
  return app;
}

async function askForCode() {
  const app = await enterEmail();
  await press('Email me a code');
  return app;
}

test('the sixth digit signs in, and the Library opens', async () => {
  const { runtime, pathname } = await askForCode();

  await typeInto('Code', '123456');

  expect(runtime.account.getState().user).toEqual(USER);
  expect(pathname()).toBe('/');
});

test("an address's capitals and stray spaces don't matter", async () => {
  const { server } = await enterEmail(' Cook@Example.com ');

  await press('Email me a code');

  expect(server.received('POST /auth/email/code')).toEqual([{ email }]);
});

test("what isn't an address is refused beside its field", async () => {
  await enterEmail('cook@');

  await press('Email me a code');

  expect(screen.getByRole('alert')).toHaveTextContent(/Enter an email address/);
});

test.each(['123 456', ' 123-456\n', '１２３４５６', 'Your code is 123456.'])(
  'a code pasted as %j is read',
  async (pasted) => {
    const { server } = await askForCode();

    await typeInto('Code', pasted);

    expect(server.received('POST /auth/email/verify')).toEqual([{ email, code: '123456' }]);
  }
);

test('a short code uses up no try', async () => {
  const { server } = await askForCode();

  await typeInto('Code', '12345');
  await press('Sign in');

  expect(screen.getByRole('alert')).toHaveTextContent('Enter all 6 digits');
  expect(server.received('POST /auth/email/verify')).toEqual([]);
});

test('a wrong code is explained, and makes way for the next', async () => {
  const { server } = await askForCode();
  server.on('POST /auth/email/verify', refusal('wrongCode'));

  await typeInto('Code', '000000');

  expect(screen.getByText(/^That code is wrong or has expired/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Code')).toHaveDisplayValue('');
});

test('a code typed offline is kept for another try', async () => {
  const { pathname, setOnline } = await askForCode();
  await setOnline(false);
  await typeInto('Code', '123456');
  expect(screen.getByText('Needs a connection')).toBeOnTheScreen();

  await setOnline(true);
  await press('Sign in');

  expect(pathname()).toBe('/');
});

test('a new code can be sent only after a pause', async () => {
  const { server } = await askForCode();
  expect(screen.queryByRole('button', { name: /Send a new code/ })).toBeNull();

  await passMinutes(0.5);
  await press('Send a new code');

  expect(server.received('POST /auth/email/code')).toHaveLength(2);
});

test('a limit says from which minute it is over', async () => {
  const { server } = await enterEmail();
  server.on('POST /auth/email/code', refusal('tooManyTries', { retryAt: LAUNCH_AT + 610_000 }));

  await press('Email me a code');

  expect(screen.getByText('Too many tries. You can try again from 17:11.')).toBeOnTheScreen();
});

test('going back from the code keeps the address, so that a slip can be mended', async () => {
  await askForCode();

  await press('Back');

  expect(screen.getByLabelText('Email')).toHaveDisplayValue(email);
});

test('someone whose sign-in has ended finds their address filled in', async () => {
  const server = createFakeServer();
  server.on('GET /schedules', refusal('signInNeeded'));
  await launchApp({ signedIn: true, server });

  await press('Sign in');

  expect(screen.getByLabelText('Email')).toHaveDisplayValue(email);
});

describe('a password', () => {
  async function choosePassword() {
    const app = await enterEmail();
    await press('Use a password');
    return app;
  }

  test('signs in exactly as it is typed', async () => {
    const { server, pathname } = await choosePassword();
    server.on('POST /auth/password', SIGN_IN_REPLY);

    await typeInto('Password', ' Salt & pepper ');
    await press('Sign in');

    expect(server.received('POST /auth/password')).toEqual([
      { email, password: ' Salt & pepper ' },
    ]);
    expect(pathname()).toBe('/');
  });

  test('that is wrong is explained', async () => {
    const { server } = await choosePassword();
    server.on('POST /auth/password', refusal('wrongPassword'));

    await typeInto('Password', 'sugar');
    await press('Sign in');

    expect(screen.getByText(/^That email and password don't match/)).toBeOnTheScreen();
  });

  test('is hidden until the user asks to see it', async () => {
    await choosePassword();
    expect(screen.getByLabelText('Password')).toHaveProp('secureTextEntry', true);

    await press('Show password');

    expect(screen.getByLabelText('Password')).toHaveProp('secureTextEntry', false);
  });

  test('is reset with a mailed code, which signs in', async () => {
    const { server, pathname } = await choosePassword();
    server.on('POST /auth/password/set', SIGN_IN_REPLY);

    await press('Set or reset password');
    await typeInto('Code', '123456');
    await typeInto('New password', 'salt and pepper');
    await press('Save password');

    expect(server.received('POST /auth/password/set')).toEqual([
      { email, code: '123456', password: 'salt and pepper' },
    ]);
    expect(pathname()).toBe('/');
  });

  test('that is too short is refused before the code is spent', async () => {
    const { server } = await choosePassword();

    await press('Set or reset password');
    await typeInto('Code', '123456');
    await typeInto('New password', 'salt');
    await press('Save password');

    expect(screen.getByRole('alert')).toHaveTextContent('Use 8 to 200 characters');
    expect(server.received('POST /auth/password/set')).toEqual([]);
  });
});
