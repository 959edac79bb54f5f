import { buildSchedule } from '@meanwhile/core/test';
import type { Locator, Page } from '@playwright/test';
import { openAsGuest, openScheduleFile, tap } from './support/app';
import { expect, test } from './support/test';

const TABLET = { width: 1180, height: 820 };

const dinner = buildSchedule({
  Prep: { minutes: 10 },
  Roast: { minutes: 20, after: ['Prep'], uses: ['Oven'] },
  Bread: { minutes: 20, track: 'Sides', uses: ['Oven'] },
});

const openView = (page: Page, name: string) => page.getByRole('tab', { name }).click();
const roastBar = (page: Page) => page.getByRole('button', { name: /^Roast, 10 min to 30 min/ });
const ovenBars = (page: Page) => page.getByRole('button', { name: /^Oven, 1 of 1 in use/ });
const boxOf = async (locator: Locator) => (await locator.boundingBox())!;

test.beforeEach(async ({ page }) => {
  await openAsGuest(page);
  await openScheduleFile(page, dinner);
});

test('check 12: a tablet shows utilisation bars for each resource', async ({ page }) => {
  await page.setViewportSize(TABLET);
  await openView(page, 'Resource');

  await expect(ovenBars(page)).toHaveCount(2);
  await expect(page.getByRole('table')).toBeHidden();
});

test('check 12: a phone shows the summary table', async ({ page }) => {
  await openView(page, 'Resource');

  await expect(page.getByRole('row', { name: 'Oven' })).toHaveText('Oven1 of 180%30 min');
  await expect(ovenBars(page)).toHaveCount(0);
});

test('dragging a step pans the Timeline and opens nothing', async ({ page }) => {
  await openView(page, 'Timeline');
  await tap(page, 'Zoom in');
  await roastBar(page).hover();
  const { x, y, width } = await boxOf(roastBar(page));

  await page.mouse.down();
  await page.mouse.move(x + width / 2 + 120, y + 20, { steps: 12 });
  await page.mouse.up();

  await expect.poll(async () => (await boxOf(roastBar(page))).x).toBeGreaterThan(x + 60);
  await expect(page.getByRole('dialog')).toBeHidden();
});

test('two fingers moving apart zoom the Timeline', async ({ page, context }) => {
  await openView(page, 'Timeline');
  await roastBar(page).hover();
  const { x, y, width } = await boxOf(roastBar(page));
  const touchScreen = await context.newCDPSession(page);
  const fingers = (gap: number) =>
    [-gap, gap].map((dx, id) => ({ id, x: x + 60 + dx, y: y + 150 }));

  await touchScreen.send('Input.dispatchTouchEvent', {
    type: 'touchStart',
    touchPoints: fingers(20),
  });
  for (let gap = 25; gap <= 120; gap += 5) {
    await touchScreen.send('Input.dispatchTouchEvent', {
      type: 'touchMove',
      touchPoints: fingers(gap),
    });
  }
  await touchScreen.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });

  await expect(page.getByText('15 min', { exact: true })).toBeVisible();
  expect((await boxOf(roastBar(page))).width).toBeGreaterThan(2 * width);
});

test('a tablet draws each step of the DAG below what it waits for', async ({ page }) => {
  await page.setViewportSize(TABLET);
  await openView(page, 'DAG');
  await tap(page, /^Roast\. Waits for Prep/);

  const prep = await boxOf(page.getByRole('button', { name: /^Prep\. Waits for nothing/ }));
  const roast = await boxOf(page.getByRole('button', { name: /^Roast\. Waits for Prep/ }));

  expect(roast.y).toBeGreaterThan(prep.y + prep.height);
});
