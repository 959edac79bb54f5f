import { buildSchedule, dependencyNames, stepNamed } from '@meanwhile/core/test';
import { screen, within } from '@testing-library/react-native';
import {
  closeAndSave,
  openBlank,
  openEditor,
  pauseTyping,
  stepLine,
  submit,
  tick,
} from '../../../../test/editor';
import { press, typeInto } from '../../../../test/launch-app';

const dinner = buildSchedule({
  Prep: { minutes: 15 },
  Roast: { minutes: 75, after: ['Prep'], uses: ['Oven'] },
  Carve: { minutes: 5, after: ['Roast'] },
  Sauté: { minutes: 8, track: 'Greens' },
});

async function openStep(name: string) {
  const app = await openEditor(dinner);
  await press(name);
  return { ...app, savedStep: () => stepNamed(app.saved(), name) };
}

test('check 2: a cycle blocks Save, and both its steps are named', async () => {
  const { saved } = await openEditor(
    buildSchedule({ B: { minutes: 5 }, A: { minutes: 5, after: ['B'] } })
  );
  await press('B');
  await press('Choose steps');
  await tick('A');
  await press('Done');

  await closeAndSave();

  expect(
    within(screen.getByTestId('dialog')).getByText(/“B” and “A” wait for each other/)
  ).toBeVisible();
  expect(dependencyNames(saved())).toEqual({ A: ['B'], B: [] });
});

test('check 5: two steps on one oven follow each other in the Timeline', async () => {
  await openBlank();
  await submit('Add a step to Main', 'Pie 20 min');
  await submit('Add a step to Main', 'Bread 20 min');
  await press('Pie');
  await submit('Add a resource', 'Oven');
  await press('Done');
  await press('Bread');
  await tick('Oven');
  await press('Pie');
  await press('Remove dependency');
  await press('Done');

  await press('Timeline', 'tab');

  expect(screen.getByRole('button', { name: /^Pie, 0 min to 20 min/ })).toBeVisible();
  expect(screen.getByRole('button', { name: /^Bread, 20 min to 40 min/ })).toBeVisible();
});

test('tapping a step in a view opens it', async () => {
  await openEditor(dinner);
  await press('Timeline', 'tab');

  await press(/^Prep, /);

  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Prep');
});

test('a longer step moves the planned time of the next', async () => {
  await openStep('Prep');

  await typeInto('Duration, hours', '1');
  await press('Done');

  expect(stepLine('Roast')).toHaveTextContent(/At 1 h 15/);
});

test.each([
  ['90', 5400],
  ['1,5', 90],
  ['', 0],
])('minutes typed as "%s" last %d seconds', async (text, durationSec) => {
  const { savedStep } = await openStep('Prep');

  await typeInto('Duration, minutes', text);
  await closeAndSave();

  expect(savedStep().durationSec).toBe(durationSec);
});

test('90 minutes stay as they were typed', async () => {
  await openStep('Prep');

  await typeInto('Duration, minutes', '90');

  expect(screen.getByLabelText('Duration, minutes')).toHaveDisplayValue('90');
});

test('a name pasted with a line break stays one line', async () => {
  await openStep('Prep');

  await typeInto('Name', 'Peel and\r\nchop');

  expect(screen.getByLabelText('Name')).toHaveProp('value', 'Peel and chop');
});

test("a step's flags, bounds and notes are saved", async () => {
  const { savedStep } = await openStep('Prep');

  await tick('Variable length');
  await typeInto('Minimum, minutes', '10');
  await typeInto('Maximum, minutes', '20');
  await tick('Manual start');
  await typeInto('Notes', 'Pat it dry');
  await closeAndSave();

  expect(savedStep()).toMatchObject({
    variable: true,
    minSec: 600,
    maxSec: 1200,
    manualStart: true,
    notes: 'Pat it dry',
  });
});

test('a minimum above the duration is an error in the sheet', async () => {
  await openStep('Prep');

  await tick('Variable length');
  await typeInto('Minimum, minutes', '16');
  await pauseTyping();

  expect(screen.getByRole('alert')).toHaveTextContent(
    "The minimum can't be longer than the duration"
  );
});

test('an amount above the capacity is an error in the sheet', async () => {
  await openStep('Roast');

  await press('Amount of Oven: more');
  await pauseTyping();

  expect(screen.getByRole('alert')).toHaveTextContent(
    'Needs more of “Oven” than its capacity of 1'
  );
});

test('a step moves to another track', async () => {
  const { savedStep } = await openStep('Carve');

  await press('Track: Main');
  await press('Greens', 'menuitem');
  await closeAndSave();

  expect(savedStep().trackId).toBe(stepNamed(dinner, 'Sauté').trackId);
});

test('a wait on a dependency delays the step', async () => {
  await openStep('Carve');

  await press('Roast');
  await typeInto('Wait, minutes', '20');
  await press('Done');

  expect(stepLine('Carve')).toHaveTextContent(/At 1 h 50/);
});

test('the search for a dependency forgives case and accents', async () => {
  await openStep('Carve');
  await press('Choose steps');

  await typeInto('Search steps', 'SAUTE');

  expect(screen.getByRole('checkbox')).toHaveAccessibleName('Sauté');
});

test('naming a resource that exists uses that one', async () => {
  const { saved, savedStep } = await openStep('Prep');

  await submit('Add a resource', ' oven');
  await closeAndSave();

  expect(saved().resources).toEqual(dinner.resources);
  expect(savedStep().resources).toEqual(stepNamed(dinner, 'Roast').resources);
});

test('a resource that was typed but not yet added is added as the sheet closes', async () => {
  await openStep('Sauté');

  await typeInto('Add a resource', 'Burner');
  await press('Done');

  expect(stepLine('Sauté')).toHaveTextContent(/Burner/);
});

test('deleting a step links its neighbours', async () => {
  const { saved } = await openStep('Roast');

  await press('Delete step');
  await press('Save');

  expect(dependencyNames(saved())).toEqual({ Prep: [], Carve: ['Prep'], Sauté: [] });
});

test('Undo brings a deleted step back', async () => {
  await openStep('Roast');
  await press('Delete step');

  await press('Undo');

  expect(stepLine('Roast')).toBeVisible();
});

test('a duplicated step is done twice', async () => {
  await openStep('Prep');

  await press('Duplicate step');

  expect(stepLine('Roast')).toHaveTextContent(/At 30 min/);
});
