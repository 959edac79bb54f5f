import { readFile } from 'node:fs/promises';
import { buildSchedule } from '@meanwhile/core/test';
import { answerDialog, openAsGuest, openScheduleFile, tap } from './support/app';
import { expect, test } from './support/test';

const roast = buildSchedule({ Roast: { minutes: 75 } }, { title: 'Roast chicken' });

test.beforeEach(async ({ page }) => {
  await openAsGuest(page);
  await openScheduleFile(page, roast);
  await page.goto('/');
});

test('swiping a row deletes it after a confirmation', async ({ page }) => {
  const row = page.getByRole('button', { name: /^Roast chicken/ });
  await row.hover({ position: { x: 280, y: 30 } });
  const { y } = (await row.boundingBox())!;

  await page.mouse.down();
  await page.mouse.move(60, y + 30, { steps: 12 });
  await page.mouse.up();
  await answerDialog(page, 'Delete');

  await expect(page.getByText('No schedules yet')).toBeVisible();
});

test('an exported file holds the schedule', async ({ page }) => {
  const download = page.waitForEvent('download');

  await tap(page, 'More for Roast chicken');
  await tap(page, 'Export as a file');

  const exported = JSON.parse(await readFile(await (await download).path(), 'utf8'));
  expect(exported).toMatchObject({ title: 'Roast chicken', steps: [{ durationSec: 4500 }] });
});
