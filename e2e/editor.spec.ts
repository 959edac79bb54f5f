import { buildSchedule } from '@meanwhile/core/test';
import type { Page } from '@playwright/test';
import { answerDialog, openAsGuest, openScheduleFile, tap } from './support/app';
import { expect, test } from './support/test';

test.beforeEach(({ page }) => openAsGuest(page));

async function createSchedule(page: Page, title: string, lines: string[]) {
  await tap(page, 'Create');
  await tap(page, /^Blank schedule/);
  await page.getByLabel('Title').fill(title);
  await page.getByLabel('Add a step to Main').click();
  for (const line of lines) await page.keyboard.type(`${line}\n`);
}

test('check 2: a cycle blocks Save, and both its steps are named', async ({ page }) => {
  await openScheduleFile(
    page,
    buildSchedule({ Boil: { minutes: 8 }, Drain: { minutes: 2, after: ['Boil'] } })
  );

  await tap(page, /^Boil/);
  await tap(page, 'Choose steps');
  await page.getByRole('checkbox', { name: 'Drain' }).click();
  await tap(page.getByRole('dialog', { name: 'Depends on' }), 'Done');
  await tap(page, 'Done');
  await tap(page, 'Save');

  await expect(page.getByRole('alertdialog')).toContainText(
    '“Boil” and “Drain” wait for each other'
  );
  await answerDialog(page, 'OK');
  await expect(page.getByRole('button', { name: 'Save' })).toBeVisible();
});

test('check 5: two steps on one oven follow each other in the Timeline', async ({ page }) => {
  await createSchedule(page, 'Baking', ['Pie 20 min']);
  await tap(page, 'Add track');
  await tap(page, 'Done');
  await page.getByLabel('Add a step to Track 2').pressSequentially('Bread 20 min\n');
  for (const step of [/^Pie/, /^Bread/]) {
    await tap(page, step);
    await page.getByLabel('Add a resource').pressSequentially('Oven\n');
    await tap(page, 'Done');
  }

  await page.getByRole('tab', { name: 'Timeline' }).click();

  const pie = await page.getByRole('button', { name: /^Pie, 0 min to 20 min/ }).boundingBox();
  const bread = await page.getByRole('button', { name: /^Bread, 20 min to 40 min/ }).boundingBox();
  expect(bread!.x).toBeGreaterThanOrEqual(Math.floor(pie!.x + pie!.width));
});

test('fifteen steps are typed in a row, and the field stays in view', async ({ page }) => {
  await createSchedule(
    page,
    'Circuit',
    Array.from({ length: 15 }, () => 'Lap 2 min')
  );

  await expect(page.getByText('30 min · 15 steps')).toBeVisible();
  await expect(page.getByLabel('Add a step to Main')).toBeInViewport({ ratio: 1 });
});

test('naming a new track moves the keyboard on to its first step', async ({ page }) => {
  await createSchedule(page, 'Gala', ['Doors open 30 min']);
  await tap(page, 'Add track');

  await page.getByLabel('Track name').fill('Lights');
  await page.keyboard.press('Enter');

  await expect(page.getByLabel('Add a step to Lights')).toBeFocused();
});

test('a draft survives a reload', async ({ page }) => {
  await createSchedule(page, 'Baking', ['Pie 20 min']);

  await page.reload();

  await expect(page.getByRole('button', { name: /^Pie/ })).toBeVisible();
});
