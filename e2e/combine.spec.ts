import { buildSchedule } from '@meanwhile/core/test';
import { openAsGuest, openScheduleFile, tap } from './support/app';
import { expect, test } from './support/test';

const dishes = [
  buildSchedule({ Roast: { minutes: 75, uses: ['Oven'] } }, { title: 'Chicken' }),
  buildSchedule({ Bake: { minutes: 15, uses: ['Oven'] } }, { title: 'Rolls' }),
  buildSchedule({ Boil: { minutes: 8 } }, { title: 'Beans' }),
];

test('three saved dishes become one dinner for 19:00 in under ten taps', async ({ page }) => {
  await page.clock.setFixedTime('2027-03-01T13:00:00Z');
  await openAsGuest(page);
  for (const dish of dishes) {
    await openScheduleFile(page, dish);
    await tap(page, 'Back');
  }

  await tap(page, 'Combine');
  for (const { title } of dishes) await page.getByRole('checkbox', { name: title }).click();
  await tap(page, 'Combine');
  await tap(page, 'Run');
  await page.getByRole('tab', { name: 'Ready by' }).click();
  await page.getByRole('textbox', { name: 'Ready by' }).fill('2027-03-01T19:00');
  await tap(page, 'Start at 17:30');

  await expect(page.getByText('Ready at 19:00')).toBeVisible();
});
