import { buildSchedule } from '@meanwhile/core/test';
import type { Page } from '@playwright/test';
import { answerDialog, openAsGuest, openScheduleFile, tap } from './support/app';
import { expect, test } from './support/test';

const dinner = buildSchedule({
  Chop: { minutes: 10, variable: true },
  Fry: { minutes: 5, after: ['Chop'] },
  Potatoes: { minutes: 40, variable: true, track: 'Oven' },
});

const mic = (page: Page) => page.getByRole('switch', { name: 'Voice control' });
const say = (page: Page, words: string) =>
  page.evaluate((said) => globalThis.standIns.speech.hear(said), words);
const alertTitles = (page: Page) =>
  page.evaluate(() => globalThis.standIns.notifier.alerts().map(({ title }) => title));

test.beforeEach(async ({ page }) => {
  await page.clock.setFixedTime('2027-03-01T17:00:00Z');
  await openAsGuest(page);
  await openScheduleFile(page, dinner);
  await tap(page, 'Run');
  await tap(page, 'Start now');
});

test('check 7: with permission denied, the mic turns off and explains', async ({ page }) => {
  await page.evaluate(() => (globalThis.standIns.speech.readiness = 'denied'));

  await mic(page).click();

  await expect(page.getByRole('alertdialog')).toContainText('Allow the microphone');
  await answerDialog(page, 'Cancel');
  await expect(mic(page)).not.toBeChecked();
});

test('a whole run is finished by voice', async ({ page }) => {
  await mic(page).click();

  await say(page, 'potatoes are done');
  await expect(page.getByText('Done: Potatoes')).toBeVisible();
  await say(page, 'next');
  await say(page, 'okay, done');

  await expect(mic(page)).toBeHidden();
  await expect.poll(() => alertTitles(page)).toEqual([]);
});

test("a reload schedules the run's alerts again", async ({ page }) => {
  await page.reload();
  await expect(mic(page)).toBeVisible();
  await expect.poll(() => alertTitles(page)).toEqual(['Check Chop', 'Check Potatoes']);
});

test('an alert shows as a banner while the app is open', async ({ page }) => {
  await expect.poll(() => alertTitles(page)).toContain('Check Chop');
  await page.clock.setFixedTime('2027-03-01T17:10:00Z');
  await expect(page.getByRole('link', { name: /Check Chop/ })).toBeVisible();
});
