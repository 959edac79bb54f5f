import { buildSchedule } from '@meanwhile/core/test';
import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { USER } from '../../../test/fake-server';
import { answerDialog, launchApp, press, typeInto } from '../../../test/launch-app';

const schedules = ['Roast', 'Bread', 'Soup'].map((title) =>
  buildSchedule({ Cook: { minutes: 30 } }, { title })
);

const openSettings = () => launchApp({ url: '/settings', signedIn: true, schedules });

async function deleteAccount(typed) {
  await press('Delete account');
  await typeInto('Type DELETE to confirm', typed);
  await press('Delete my account');
}

test("Settings shows the account's address", async () => {
  await openSettings();

  expect(screen.getByText(USER.email)).toBeOnTheScreen();
});

test("a guest sees none of an account's rows", async () => {
  await launchApp({ url: '/settings' });

  expect(screen.queryByText(/Sign out|Delete account|Set a password/)).toBeNull();
});

test('a guest is offered Sign in', async () => {
  const { pathname } = await launchApp({ url: '/settings' });

  await press('Sign in');

  expect(pathname()).toBe('/sign-in');
});

test("with no browser to open, Privacy tells the page's address", async () => {
  jest.spyOn(Linking, 'openURL').mockRejectedValue(new Error('No browser'));
  await openSettings();

  await press(/^Privacy/);

  expect(screen.getByText(/http:\/\/api\.invalid\/privacy$/)).toBeOnTheScreen();
});

test('setting a password keeps this device signed in, with its schedules', async () => {
  const { runtime, server, services } = await openSettings();
  server.on('POST /auth/email/code');
  server.on('POST /auth/password/set', { user: USER, token: 'fresh' });

  await press('Set a password');
  await press('Email me a code');
  await typeInto('Code', '123456');
  await typeInto('New password', 'salt and pepper');
  await press('Save password');

  expect(screen.getByText('Password saved')).toBeOnTheScreen();
  expect(await services.tokenStore.read()).toContain('fresh');
  expect(runtime.local.schedules.all()).toHaveLength(3);
});

test('signing out asks, then shows Sign-in', async () => {
  const { runtime, pathname } = await openSettings();

  await press('Sign out');
  await answerDialog('Sign out');

  expect(runtime.account.getState().user).toBeUndefined();
  expect(pathname()).toBe('/sign-in');
});

test('a sign-out that is called off stays in Settings', async () => {
  await openSettings();

  await press('Sign out');
  await answerDialog('Cancel');

  expect(screen.getByText(USER.email)).toBeOnTheScreen();
});

test('check 11: the typed word DELETE deletes the account and signs out', async () => {
  const { runtime, server, pathname } = await openSettings();

  await deleteAccount('DELETE ');

  expect(server.received('DELETE /account')).toHaveLength(1);
  expect(runtime.local.schedules.all()).toEqual([]);
  expect(pathname()).toBe('/sign-in');
});

test.each(['', 'DELET', 'delete', 'DELETE it'])('typing %j deletes nothing', async (typed) => {
  const { server } = await openSettings();

  await deleteAccount(typed);

  expect(server.received('DELETE /account')).toEqual([]);
});

test('deleting offline says so, and changes nothing', async () => {
  const { runtime, setOnline } = await openSettings();
  await setOnline(false);

  await deleteAccount('DELETE');

  expect(screen.getByText('Needs a connection')).toBeOnTheScreen();
  expect(runtime.local.schedules.all()).toHaveLength(3);
});
