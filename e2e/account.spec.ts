import type { Page } from '@playwright/test';
import { dinner, saved } from '../apps/server/test/scenarios';
import { answerDialog, openAsGuest, tap } from './support/app';
import { enterMailedCode, signIn } from './support/sign-in';
import { expect, test } from './support/test';

const heading = (page: Page, name: string) => page.getByRole('heading', { name, exact: true });

test('check 11: deleting the account signs out, and signing in again shows an empty Library', async ({
  page,
  server,
}) => {
  const user = await server.signIn();
  for (const title of ['Roast', 'Bread', 'Soup']) await saved(user, dinner({ title }));
  await signIn(page, server, user.email);
  await expect(page.getByText('3 schedules')).toBeVisible();

  await tap(page, 'Settings');
  await tap(page, 'Delete account');
  await page.getByLabel('Type DELETE to confirm').fill('DELETE');
  await tap(page, 'Delete my account');
  await expect(heading(page, 'Sign in')).toBeVisible();
  await enterMailedCode(page, server, user.email);

  await expect(page.getByText('No schedules yet')).toBeVisible();
  const { api } = await server.signIn(user.email);
  await api.get('/schedules').expect({ schedules: [] });
});

test('a guest meets Sign-in only once', async ({ page }) => {
  await openAsGuest(page);

  await page.reload();

  await expect(heading(page, 'Library')).toBeVisible();
});

test('a password that is set in Settings signs in', async ({ page, server }) => {
  const email = await signIn(page, server);
  await tap(page, 'Settings');
  await tap(page, 'Set a password');
  await tap(page, 'Email me a code');
  await page.getByLabel('New password').fill('salt and pepper');
  await page.getByLabel('Code').fill(server.mailbox.lastCodeFor(email));
  await tap(page, 'Save password');
  await expect(page.getByText('Password saved')).toBeVisible();
  await tap(page, 'Sign out');
  await answerDialog(page, 'Sign out');

  await tap(page, 'Use a password');
  await page.getByLabel('Email').fill(email);
  await page.getByLabel('Password', { exact: true }).fill('salt and pepper');
  await page.keyboard.press('Enter');

  await tap(page, 'Settings');
  await expect(page.getByText(email)).toBeVisible();
});

for (const provider of ['Google', 'Apple']) {
  test(`the app's stand-in for ${provider} signs in to the server's`, async ({ page }) => {
    await page.goto('/');

    await tap(page, `Continue with ${provider}`);

    await tap(page, 'Settings');
    await expect(page.getByText(`dev-${provider.toLowerCase()}@example.com`)).toBeVisible();
  });
}
