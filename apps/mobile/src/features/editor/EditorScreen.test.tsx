import { buildSchedule } from '@meanwhile/core/test';
import { act, screen } from '@testing-library/react-native';
import { openDraft, openEditor } from '../../../test/editor';
import { answerDialog, launchApp, press, typeInto } from '../../../test/launch-app';

const dinner = buildSchedule({ Roast: { minutes: 75, notes: 'Baste it twice' } });

test.each([
  ['owner', ['Share', 'Duplicate', 'Delete']],
  ['edit', ['Duplicate', 'Leave']],
  ['view', ['Leave']],
] as const)('the menu offers the %s role %j', async (role, offered) => {
  await openEditor(dinner, role);

  await press('More');

  const shown = ['Share', 'Duplicate', 'Delete', 'Leave'].filter((name) =>
    screen.queryByRole('button', { name })
  );
  expect(shown).toEqual(offered);
});

test("a viewer reads a step's details, with no field to change", async () => {
  await openEditor(dinner, 'view');

  await press('Roast');

  expect(screen.getByText('Baste it twice')).toBeVisible();
  expect(screen.queryByLabelText('Name')).toBeNull();
});

test("a viewer's copy is their own to edit", async () => {
  const { runtime } = await openEditor(dinner, 'view');

  await press('Save a copy');
  await typeInto('Title', 'My dinner');
  await press('Save');

  expect(runtime.local.schedules.all()).toMatchObject([
    { role: 'view', schedule: { title: 'Sunday dinner' } },
    { role: 'owner', schedule: { title: 'My dinner' } },
  ]);
});

test('edits to a schedule that was deleted elsewhere are saved as a copy', async () => {
  const { runtime } = await openDraft({ schedule: { ...dinner, title: 'Edited' }, base: dinner });

  await press('Save a copy');

  expect(runtime.local.schedules.all()).toMatchObject([{ schedule: { title: 'Edited' } }]);
  expect(runtime.local.schedules.get(dinner.id)).toBeUndefined();
});

test('deleting a schedule with unsaved changes asks only once', async () => {
  await openEditor(dinner);
  await typeInto('Title', 'Edited');

  await press('More');
  await press('Delete');
  await answerDialog('Delete');

  expect(screen.getByText('No schedules yet')).toBeVisible();
});

test('an export holds the changes that are not saved yet', async () => {
  const { services } = await openEditor(dinner);
  await typeInto('Title', 'Edited');

  await press('More');
  await press('Export as a file');

  expect(JSON.stringify(services.files.shareJsonFile.mock.lastCall)).toContain('Edited');
});

test('Run saves the changes, and runs them', async () => {
  const { runtime, saved } = await openEditor(dinner);
  await typeInto('Title', 'Edited');

  await press('Run');
  await press('Start now');

  expect(saved().title).toBe('Edited');
  expect(runtime.runs.live()).toMatchObject([{ schedule: { title: 'Edited' } }]);
});

test('a viewer can run the schedule', async () => {
  const { runtime } = await openEditor(dinner, 'view');

  await press('Run');
  await press('Start now');

  expect(runtime.runs.live()).toHaveLength(1);
});

test('a schedule that is running opens its run instead of starting another', async () => {
  const { runtime, pathname } = await openEditor(dinner);
  const runId = await act(async () => runtime.runs.start(dinner, { at: Date.now() }));

  await press('Open run');

  expect(pathname()).toBe(`/run/${runId}`);
});

test('an unknown schedule says that there is nothing here', async () => {
  await launchApp({ url: `/schedule/${dinner.id}` });

  expect(screen.getByText("There's nothing here")).toBeVisible();
});
