import { buildSchedule, largeSchedule } from '@meanwhile/core/test';
import type { Locator, Page } from '@playwright/test';
import { openAsGuest, openScheduleFile, tap } from './support/app';
import { expect, test } from './support/test';

const TABLET = { width: 1180, height: 820 };

const dinner = buildSchedule({
  Prep: { minutes: 10 },
  Roast: { minutes: 20, after: ['Prep'], uses: ['Oven'] },
  Bread: { minutes: 20, track: 'Sides', uses: ['Oven'] },
});

const roastBar = (page: Page) => page.getByRole('button', { name: /^Roast, 10 min to 30 min/ });
const ovenBars = (page: Page) => page.getByRole('button', { name: /^Oven, 1 of 1 in use/ });
const boxOf = async (locator: Locator) => (await locator.boundingBox())!;

async function openView(page: Page, name: string, schedule = dinner) {
  await openAsGuest(page);
  await openScheduleFile(page, schedule);
  await page.getByRole('tab', { name }).click();
}

/** Counts React's commits through the hook that it offers to its developer tools. */
async function countRenders(page: Page) {
  await page.addInitScript(`
    window.renders = 0;
    window.__REACT_DEVTOOLS_GLOBAL_HOOK__ = {
      supportsFiber: true,
      renderers: new Map(),
      inject: () => 1,
      onCommitFiberRoot: () => (window.renders += 1),
    };
  `);
  return () => page.evaluate<number>('window.renders');
}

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

test("a pan's frames move the Timeline without rendering it", async ({ page }) => {
  const renders = await countRenders(page);
  await openView(page, 'Timeline');
  await tap(page, 'Zoom in');
  await roastBar(page).hover();
  const { x, y, width } = await boxOf(roastBar(page));
  await page.mouse.down();
  const before = await renders();

  await page.mouse.move(x + width / 2 + 120, y + 20, { steps: 60 });

  await expect.poll(async () => (await boxOf(roastBar(page))).x).toBeGreaterThan(x + 60);
  expect(before).toBeGreaterThan(0);
  expect((await renders()) - before).toBeLessThan(8);
});

test('a long pan draws the steps that it brings into view', async ({ page }) => {
  await openView(page, 'Timeline', largeSchedule());
  const fourthTrack = page.getByLabel(/ to .*, Track 4\b/);
  await page.getByLabel(/^Step 1, 0 min to/).hover();
  await expect(fourthTrack).toHaveCount(0);

  await page.mouse.move(200, 700);
  await page.mouse.down();
  await page.mouse.move(200, 10, { steps: 10 });

  await expect(fourthTrack).not.toHaveCount(0);
});

test('two fingers moving apart zoom the Timeline', async ({ page, context }) => {
  await openView(page, 'Timeline');
  await roastBar(page).hover();
  const { x, y, width } = await boxOf(roastBar(page));
  const screen = await context.newCDPSession(page);
  const touch = (type: 'touchStart' | 'touchMove' | 'touchEnd', offsets: number[]) =>
    screen.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: offsets.map((offset, id) => ({ id, x: x + 60 + offset, y: y + 150 })),
    });

  await touch('touchStart', [-20, 20]);
  for (let gap = 25; gap <= 120; gap += 5) await touch('touchMove', [-gap, gap]);
  await touch('touchEnd', []);

  await expect(page.getByText('15 min', { exact: true })).toBeVisible();
  expect((await boxOf(roastBar(page))).width).toBeGreaterThan(2 * width);
});

test("a run's Timeline follows the cursor", async ({ page }) => {
  const rounds = Array.from({ length: 20 }, (_, n) => [
    `Round ${n + 1}`,
    { minutes: 10, after: n > 0 ? [`Round ${n}`] : [] },
  ]);
  await page.clock.install();
  await openView(page, 'Timeline', buildSchedule(Object.fromEntries(rounds)));
  await tap(page, 'Run');
  await tap(page.getByRole('dialog'), /^Start now/);
  await page.waitForURL(/\/run\//);
  await page.getByRole('tab', { name: 'Timeline' }).click();

  await page.clock.fastForward('02:05:00');

  await expect(page.getByLabel(/^Round 13, .*Running$/)).toBeInViewport();
});
