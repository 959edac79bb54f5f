import { dinner, linkTo, saved, shared } from '../apps/server/test/scenarios';
import { newEmail } from '../apps/server/test/test-server';
import { answerDialog, tap } from './support/app';
import { enterMailedCode, signIn } from './support/sign-in';
import { expect, test } from './support/test';

test.use({ permissions: ['clipboard-read', 'clipboard-write'] });

test('check 10: a view link that is created and then revoked is no longer active', async ({
  page,
  server,
  newDevice,
}) => {
  const owner = await server.signIn();
  await saved(owner, dinner({ title: 'Sunday roast' }));
  await signIn(page, server, owner.email);
  await tap(page, /^Sunday roast/);
  await tap(page, 'More');
  await tap(page, 'Share');
  await tap(page, 'Create link');
  await expect(page.getByText('Link copied')).toBeVisible();
  const link = new URL(await page.evaluate(() => navigator.clipboard.readText()));
  const visitor = await newDevice();
  await visitor.goto(link.pathname);
  await expect(visitor.getByText('Sunday roast')).toBeVisible();

  await tap(page, 'Revoke: View link');
  await answerDialog(page, 'Revoke');
  await expect(page.getByText('No links yet')).toBeVisible();
  await visitor.reload();

  await expect(visitor.getByText('This link is no longer active')).toBeVisible();
});

test('a guest with an edit link signs in, returns to it, and joins only on Open', async ({
  page,
  server,
}) => {
  const owner = await server.signIn();
  const schedule = await saved(owner);
  const link = await linkTo(owner, schedule, 'edit');
  const collaborators = async () =>
    (await owner.api.get(`/schedules/${schedule.id}/share`)).body.collaborators;
  const email = newEmail();

  await page.goto(`/s/${link.id}`);
  await tap(page, 'Sign in to edit');
  await enterMailedCode(page, server, email);
  await expect(page.getByText(/^Opening adds it to your Library/)).toBeVisible();
  expect(await collaborators()).toEqual([]);
  await tap(page, 'Open');

  await expect(page.getByRole('textbox', { name: 'Title' })).toHaveValue(schedule.title);
  expect(await collaborators()).toMatchObject([{ email, role: 'edit' }]);
});

test('a collaborator who is removed loses the schedule and the link', async ({ page, server }) => {
  const { owner, collaborator, schedule, link } = await shared(server, 'edit');
  await signIn(page, server, owner.email);
  await expect(page.getByText('1 schedule')).toBeVisible();
  await page.goto(`/schedule/${schedule.id}/share`);

  await tap(page, `Remove ${collaborator.email}`);
  await answerDialog(page, 'Remove');

  await expect(page.getByText('Removed, and 1 link revoked')).toBeVisible();
  await collaborator.api.get(`/schedules/${schedule.id}`).expect(404);
  await collaborator.api.get(`/share/${link.id}`).expect(410);
});
