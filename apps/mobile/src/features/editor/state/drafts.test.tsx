import { scheduleFromText } from '@meanwhile/core';
import { buildSchedule, newId } from '@meanwhile/core/test';
import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { openBlank, openDraft, openEditor } from '../../../../test/editor';
import { answerDialog, launchApp, press, typeInto } from '../../../../test/launch-app';

const dinner = buildSchedule({ Roast: { minutes: 75 } });

async function openWithChanges() {
  const app = await openEditor(dinner);
  await typeInto('Title', 'Christmas dinner');
  return app;
}

const titleField = () => screen.getByLabelText('Title');

test('a draft survives the app being killed', async () => {
  const { services, kill } = await openWithChanges();

  kill();
  await launchApp({ services, url: `/schedule/${dinner.id}` });

  expect(titleField()).toHaveDisplayValue('Christmas dinner');
});

test('a draft outlives a save that the device could not store', async () => {
  const { services, kill } = await openWithChanges();
  services.storage.full = true;
  await press('Save');

  kill();
  await launchApp({ services, url: `/schedule/${dinner.id}` });

  expect(titleField()).toHaveDisplayValue('Christmas dinner');
});

test('an untouched blank schedule leaves nothing behind', async () => {
  await openBlank();

  await press('Back');

  expect(screen.getByText('No schedules yet')).toBeVisible();
});

test.each([
  ['Save', 'Christmas dinner'],
  ['Discard', 'Sunday dinner'],
])('leaving with changes asks, and %s leaves the title as "%s"', async (answer, title) => {
  const { runtime, pathname, saved } = await openWithChanges();

  await press('Back');
  await answerDialog(answer);

  expect(pathname()).toBe('/');
  expect(saved().title).toBe(title);
  expect(runtime.local.drafts.all()).toEqual([]);
});

test('going back without the Back button asks too, and Keep editing stays', async () => {
  await openWithChanges();

  await act(async () => router.back());
  await answerDialog('Keep editing');

  expect(titleField()).toHaveDisplayValue('Christmas dinner');
});

test('a draft that cannot be saved keeps the Editor open', async () => {
  const { pathname } = await openEditor(dinner);
  await typeInto('Title', '');

  await press('Back');
  await answerDialog('Save');

  expect(pathname()).toBe(`/schedule/${dinner.id}`);
});

test('one Undo takes back all that was typed into a field', async () => {
  await openWithChanges();
  await typeInto('Title', 'Christmas dinner for six');

  await press('Undo last change');

  expect(titleField()).toHaveDisplayValue('Sunday dinner');
  expect(screen.queryByRole('button', { name: 'Save' })).toBeNull();
});

test('a change that is changed back leaves nothing to save', async () => {
  await openWithChanges();

  await typeInto('Title', 'Sunday dinner');

  expect(screen.queryByRole('button', { name: 'Save' })).toBeNull();
});

test('a change from elsewhere shows at once when there is no draft', async () => {
  const { runtime } = await openEditor(dinner);

  await act(() => runtime.library.save({ ...dinner, title: 'Easter lunch' }));

  expect(titleField()).toHaveDisplayValue('Easter lunch');
});

test('a change from elsewhere never overwrites a draft', async () => {
  const { runtime } = await openWithChanges();

  await act(() => runtime.library.save({ ...dinner, title: 'Easter lunch' }));

  expect(titleField()).toHaveDisplayValue('Christmas dinner');
});

test('saving a draft keeps what was changed elsewhere meanwhile', async () => {
  const { runtime, saved } = await openWithChanges();
  await act(() => runtime.library.save({ ...dinner, category: 'event' }));

  await press('Save');

  expect(saved()).toMatchObject({ title: 'Christmas dinner', category: 'event' });
});

test('a generated draft lists what it assumed and what it left out', async () => {
  await openDraft({
    schedule: dinner,
    generated: { assumptions: ['Chose roast potatoes'], unrecognised: ['zorbs'] },
  });

  expect(screen.getByText(/Chose roast potatoes/)).toBeVisible();
  expect(screen.getByText(/Didn't recognise “zorbs”/)).toBeVisible();
});

describe('splitting into parallel tracks', () => {
  const instructions = 'Boil the pasta for 10 minutes. Meanwhile, fry the onion for 8 minutes.';
  const schedule = scheduleFromText({ title: 'Pasta', category: 'cooking', instructions }, newId);
  const tracks = () => screen.getAllByRole('button', { name: /^Edit track/ });

  test('is one tap on a converted draft', async () => {
    await openDraft({ schedule, converted: {} });

    await press('Split into parallel tracks');

    expect(tracks()).toHaveLength(2);
  });

  test('can be undone', async () => {
    await openDraft({ schedule, converted: {} });
    await press('Split into parallel tracks');

    await press('Undo');

    expect(tracks()).toHaveLength(1);
  });

  test('is in the menu once the draft is saved', async () => {
    await openEditor(schedule);

    await press('More');
    await press('Split into parallel tracks');

    expect(tracks()).toHaveLength(2);
  });
});
