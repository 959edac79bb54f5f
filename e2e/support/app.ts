import type { Schedule } from '@meanwhile/core';
import type { Locator, Page } from '@playwright/test';

export const tap = (scope: Page | Locator, name: string | RegExp) =>
  scope.getByRole('button', { name, exact: true }).click();

export const answerDialog = (page: Page, name: string) => tap(page.getByRole('alertdialog'), name);

/** From a fresh install to the empty Library. */
export async function openAsGuest(page: Page) {
  await page.goto('/');
  await tap(page, 'Continue without account');
}

/** From the Library to this schedule's Editor, by way of a file. Its ids are new there. */
export async function openScheduleFile(page: Page, schedule: Schedule) {
  const chooser = page.waitForEvent('filechooser');
  await tap(page, 'Open a file');
  const buffer = Buffer.from(JSON.stringify(schedule));
  await (await chooser).setFiles({ name: 'schedule.json', mimeType: 'application/json', buffer });
  await page.waitForURL(/\/schedule\//);
}
