import { buildSchedule } from '@meanwhile/core/test';
import { screen } from '@testing-library/react-native';
import { createFakeServices } from '../../../test/fake-services';
import {
  answerDialog,
  LAUNCH_AT,
  launchApp,
  passMinutes,
  press,
  typeInto,
} from '../../../test/launch-app';

const roast = buildSchedule(
  { Roast: { minutes: 75, uses: ['Oven'] } },
  { title: 'Roast chicken', category: 'cooking' }
);
const pudding = buildSchedule(
  { Bake: { minutes: 40, uses: ['Oven'] } },
  { title: 'Crème brûlée', category: 'cooking' }
);
const blot = buildSchedule({ Block: { minutes: 60 } }, { title: 'Western blot', category: 'lab' });

const shownTitles = () =>
  screen
    .queryAllByRole('button', { name: /^More for/ })
    .map((button) => button.props.accessibilityLabel.replace('More for ', ''));

const launchRunning = () =>
  launchApp({ schedules: [roast], prepare: ({ runs }) => runs.start(roast, { at: LAUNCH_AT }) });

test('an empty Library says so, and offers Create and Import', async () => {
  await launchApp();

  expect(screen.getByText('No schedules yet')).toBeVisible();
  expect(screen.getByRole('button', { name: 'Create' })).toBeVisible();
  expect(screen.getByRole('button', { name: 'Import' })).toBeVisible();
});

test('a row shows its category and total length', async () => {
  await launchApp({ schedules: [roast] });

  expect(screen.getByText('Cooking · 1 h 15')).toBeVisible();
});

test('tapping a row opens its Editor', async () => {
  const { pathname } = await launchApp({ schedules: [roast] });

  await press('Roast chicken');

  expect(pathname()).toBe(`/schedule/${roast.id}`);
});

test('search ignores case, accents and the order of words', async () => {
  await launchApp({ schedules: [roast, pudding] });

  await typeInto('Search schedules', 'BRULEE creme ');

  expect(shownTitles()).toEqual(['Crème brûlée']);
});

test('a category shows only its own schedules', async () => {
  await launchApp({ schedules: [roast, blot] });

  await press('Lab');

  expect(shownTitles()).toEqual(['Western blot']);
});

test('a filter that matches nothing offers to show all', async () => {
  await launchApp({ schedules: [roast] });
  await press('Workout');

  await press('Show all');

  expect(shownTitles()).toEqual(['Roast chicken']);
});

test.each([
  ['Delete', []],
  ['Cancel', ['Roast chicken']],
])('deleting asks first, and %s leaves %j', async (answer, titles) => {
  await launchApp({ schedules: [roast] });
  await press('More for Roast chicken');
  await press('Delete');

  await answerDialog(answer);

  expect(shownTitles()).toEqual(titles);
});

test('a duplicate is listed beside its original', async () => {
  await launchApp({ schedules: [roast] });

  await press('More for Roast chicken');
  await press('Duplicate');

  expect(shownTitles()).toEqual(['Roast chicken', 'Roast chicken (copy)']);
});

test('combining opens one draft that shares the oven and finishes together', async () => {
  const { runtime } = await launchApp({ schedules: [roast, pudding, blot] });

  await press('Combine');
  await press('Roast chicken', 'checkbox');
  await press('Crème brûlée', 'checkbox');
  await press('Combine');

  expect(runtime.local.drafts.all().map((draft) => draft.schedule)).toMatchObject([
    { title: 'Roast chicken and Crème brûlée', timing: 'together', resources: [{ name: 'Oven' }] },
  ]);
});

test('a draft that was never saved is listed', async () => {
  await launchApp({ prepare: ({ local }) => local.drafts.put(blot.id, { schedule: blot }) });

  expect(screen.getByRole('button', { name: 'Western blot' })).toHaveTextContent(/not saved yet/);
});

test('a run in progress is pinned with its time left', async () => {
  await launchRunning();

  await passMinutes(15);

  expect(screen.getByRole('button', { name: /^Open the run/ })).toHaveTextContent(/1:00:00/);
});

test('a run that has ended gives its schedule a last-run day', async () => {
  await launchRunning();

  await passMinutes(24 * 60);

  expect(screen.getByText('Last run yesterday')).toBeVisible();
});

test('an unreadable record is reported', async () => {
  const services = createFakeServices();
  await services.storage.setItem('guest/schedule/damaged', '{"format":1,"val');

  await launchApp({ services });

  expect(screen.getByText(/One stored item couldn't be read/)).toBeVisible();
});
