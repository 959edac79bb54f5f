import type { Page } from '@playwright/test';
import { saved, shared } from '../apps/server/test/scenarios';
import type { TestServer } from '../apps/server/test/test-server';
import { tap } from './support/app';
import { signIn } from './support/sign-in';
import { expect, test } from './support/test';

const step = (page: Page, name: string) =>
  page.getByRole('button', { name: new RegExp(`^${name}`) });

async function openDinner(page: Page, server: TestServer, email: string) {
  await signIn(page, server, email);
  await tap(page, /^Sunday dinner/);
}

async function renameStep(page: Page, from: string, to: string) {
  await step(page, from).click();
  await page.getByLabel('Name', { exact: true }).fill(to);
  await tap(page, 'Done');
}

test('check 9: an offline edit appears on a second device after reconnecting', async ({
  page: phone,
  newDevice,
  server,
}) => {
  const tablet = await newDevice();
  const user = await server.signIn();
  await saved(user);
  await openDinner(phone, server, user.email);
  await openDinner(tablet, server, user.email);

  await phone.context().setOffline(true);
  await renameStep(phone, 'Prep', 'Chop');
  await tap(phone, 'Save');
  await tap(phone, 'Back');
  await expect(phone.getByText('Not synced yet')).toBeVisible();
  await phone.context().setOffline(false);

  await expect(step(tablet, 'Chop')).toBeVisible();
  await expect(phone.getByText('Not synced yet')).toBeHidden();
});

test.describe('two people at once', () => {
  let first: Page;
  let second: Page;

  test.beforeEach(async ({ page, newDevice, server }) => {
    [first, second] = [page, await newDevice()];
    const { owner, collaborator } = await shared(server, 'edit');
    await openDinner(first, server, owner.email);
    await openDinner(second, server, collaborator.email);
  });

  test('edit different steps, and both changes stand', async () => {
    await renameStep(first, 'Prep', 'Chop');
    await renameStep(second, 'Roast', 'Bake');

    await Promise.all([tap(first, 'Save'), tap(second, 'Save')]);

    for (const page of [first, second]) {
      await expect(step(page, 'Chop')).toBeVisible();
      await expect(step(page, 'Bake')).toBeVisible();
    }
  });

  test('edit one step, and the second sees "Changed elsewhere" and chooses', async () => {
    await renameStep(first, 'Prep', 'Chop');
    await renameStep(second, 'Prep', 'Peel');
    await tap(first, 'Save');
    await expect(second.getByText('Your unsaved changes are safe')).toBeVisible();

    await tap(second, 'Save');
    await expect(second.getByText('Changed elsewhere').filter({ visible: true })).toBeVisible();
    await tap(second, 'Keep mine');

    await expect(step(first, 'Peel')).toBeVisible();
  });
});
