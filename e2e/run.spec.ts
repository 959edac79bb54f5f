import type { Schedule } from '@meanwhile/core';
import { buildSchedule } from '@meanwhile/core/test';
import type { Page } from '@playwright/test';
import { openAsGuest, openScheduleFile, tap } from './support/app';
import { expect, test } from './support/test';

const dinner = buildSchedule({
  Prep: { minutes: 10, variable: true },
  Roast: { minutes: 20, after: ['Prep'] },
  Rest: { minutes: 5, after: ['Roast'] },
});

/** Holds the clock at this time of day. Timers still fire, so the app notices within a second. */
const setClock = (page: Page, time: string) => page.clock.setFixedTime(`2027-03-01T${time}:00Z`);

const topCard = (page: Page) => page.getByTestId('top-card');

async function startAtFive(page: Page, schedule: Schedule) {
  await setClock(page, '17:00');
  await openAsGuest(page);
  await openScheduleFile(page, schedule);
  await tap(page, 'Run');
  await tap(page, 'Start now');
}

test('check 3: a manual step shows Ready, and its dependents wait for Start', async ({ page }) => {
  await startAtFive(
    page,
    buildSchedule({ Boil: { minutes: 8, manual: true }, Drain: { minutes: 2, after: ['Boil'] } })
  );
  await setClock(page, '17:30');
  await expect(page.getByText('17:38 · After “Boil”')).toBeVisible();
  await expect(topCard(page)).toHaveText(/^ReadyBoil/);

  await tap(page, 'Start: Boil');
  await setClock(page, '17:38');

  await expect(topCard(page)).toHaveText(/^RunningDrain/);
});

test('check 4: Done at 6 of 10 minutes moves later times 4 minutes earlier', async ({ page }) => {
  await startAtFive(page, dinner);
  await setClock(page, '17:06');
  await expect(page.getByText('17:30 · After “Roast”')).toBeVisible();

  await tap(page, 'Done: Prep');

  await expect(page.getByText('17:26 · After “Roast”')).toBeVisible();
  await expect(page.getByText('4 min ahead')).toBeVisible();
});

test('a double tap on Done finishes one step', async ({ page }) => {
  await startAtFive(page, dinner);

  await page.getByRole('button', { name: 'Done: Prep' }).dblclick();

  await expect(topCard(page)).toHaveText(/^RunningRoast/);
});

test('a killed app resumes its run from the Library', async ({ page }) => {
  await startAtFive(page, dinner);
  await tap(page, 'Done: Prep');
  await page.goto('about:blank');

  await setClock(page, '17:22');
  await page.goto('/');
  await tap(page, /^Open the run of Sunday dinner/);

  await expect(topCard(page)).toHaveText(/^RunningRest.*3:00/);
});

test('the times that a run took plan the next one', async ({ page }) => {
  await startAtFive(page, dinner);
  await setClock(page, '17:06');
  await tap(page, 'Done: Prep');
  await setClock(page, '18:00');

  await tap(page, 'Use these times');
  await tap(page, 'Update 1 step');
  await tap(page, 'Back');
  await tap(page, 'Run');

  await expect(page.getByRole('dialog').getByText('18:31')).toBeVisible();
});
