import type { Page } from '@playwright/test';
import { openAsGuest, tap } from './support/app';
import { expect, test } from './support/test';

test.beforeEach(async ({ page }) => {
  await openAsGuest(page);
  await tap(page, 'Import');
});

async function convertLasagne(page: Page) {
  await page.getByRole('searchbox', { name: 'Search meals' }).fill('pasta');
  await expect(page.getByText('Baked salmon')).toBeHidden();
  await tap(page, /^Lasagne/);
  await tap(page, 'Convert');
}

test('check 8: converting a result for "pasta" gives a draft with its steps', async ({ page }) => {
  await convertLasagne(page);

  await expect(page.getByRole('textbox', { name: 'Title' })).toHaveValue('Lasagne');
  await expect(page.getByRole('button', { name: /^Simmer the meat sauce/ })).toBeVisible();
});

test("a row's picture loads from the server", async ({ page }) => {
  const picture = page.getByRole('button', { name: /^Baked salmon/ }).locator('img');

  await expect(picture).toHaveJSProperty('naturalWidth', 256);
});

test('a converted meal splits into parallel tracks', async ({ page }) => {
  await convertLasagne(page);

  await tap(page, 'Split into parallel tracks');

  await expect(page.getByText(/^Split into \d tracks/)).toBeVisible();
});

test("a converted meal's ingredients are within reach during its run", async ({ page }) => {
  await convertLasagne(page);
  await tap(page, 'Run');
  await tap(page, 'Start now');
  await page.waitForURL(/\/run\//);

  await tap(page, 'Notes');

  await expect(page.getByRole('dialog').getByText(/minced beef/)).toBeVisible();
});

test('a recipe that is pasted offline reaches the Library', async ({ page, context }) => {
  await context.setOffline(true);
  await tap(page, 'Paste your own');
  await page
    .getByRole('textbox', { name: /^Recipe, protocol/ })
    .fill('Soft eggs\n1. Boil the eggs for 6 minutes.\n2. Cool them for 2 min.');

  await tap(page, 'Preview steps');
  await tap(page, 'Convert');
  await tap(page, 'Save');
  await tap(page, 'Back');

  await expect(page.getByRole('button', { name: /^Soft eggs/ })).toContainText('Cooking · 8 min');
});
