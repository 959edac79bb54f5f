import { inOrder } from '@meanwhile/core';
import { buildSchedule, dependencyNames, plannedStarts, stepNamed } from '@meanwhile/core/test';
import { screen } from '@testing-library/react-native';
import { closeAndSave, openBlank, openEditor, stepLine, submit } from '../../../../test/editor';
import { answerDialog, press, typeInto } from '../../../../test/launch-app';

const dinner = buildSchedule({
  Prep: { minutes: 15 },
  Roast: { minutes: 75, after: ['Prep'], uses: ['Oven'] },
  Bake: { minutes: 40, track: 'Pudding', uses: ['Oven'] },
});

test('steps typed in a row make a chain with their lengths', async () => {
  const { saved } = await openEditor({ ...dinner, steps: [] });

  await submit('Add a step to Main', 'Peel 10 min');
  await submit('Add a step to Main', 'Boil potatoes 20 min');
  await submit('Add a step to Main', 'Mash');
  await press('Save');

  expect(plannedStarts(saved())).toEqual({ Peel: 0, 'Boil potatoes': 10, Mash: 30 });
});

test('Save includes a step that was typed but not yet added', async () => {
  const { saved } = await openEditor(dinner);

  await typeInto('Add a step to Main', 'Carve 5 min');
  await press('Save');

  expect(dependencyNames(saved()).Carve).toEqual(['Roast']);
});

test('the title and category are saved', async () => {
  const { saved } = await openEditor(dinner);

  await typeInto('Title', ' Roast chicken ');
  await press('Category: Other');
  await press('Cooking', 'menuitem');
  await press('Save');

  expect(saved()).toMatchObject({ title: 'Roast chicken', category: 'cooking' });
});

test("a new schedule's empty title becomes an error only when Save is refused", async () => {
  await openBlank();
  await submit('Add a step to Main', 'Peel');
  expect(screen.queryByRole('alert')).toBeNull();

  await press('Save');
  await answerDialog('OK');

  expect(screen.getByRole('alert')).toHaveTextContent("Title can't be empty");
});

test('a new track takes a name and a colour', async () => {
  const { saved } = await openEditor(dinner);

  await press('Add track');
  await typeInto('Track name', 'Greens');
  await press('Lime', 'radio');
  await closeAndSave();

  expect(saved().tracks.at(-1)).toMatchObject({ name: 'Greens', color: '#a3e635' });
});

test('deleting a track deletes its steps', async () => {
  const { saved } = await openEditor(dinner);

  await press('Edit track Main');
  await press('Delete track');
  await press('Save');

  expect(saved()).toMatchObject({ tracks: [{ name: 'Pudding' }], steps: [{ name: 'Bake' }] });
});

test('a track moves up the list', async () => {
  const { saved } = await openEditor(dinner);

  await press('Reorder');
  await press('Move Pudding up');
  await closeAndSave();

  expect(inOrder(saved().tracks).map(({ name }) => name)).toEqual(['Pudding', 'Main']);
});

test('a step moved up happens first', async () => {
  await openEditor(dinner);

  await press('Reorder');
  await press('Move Roast up');

  expect(stepLine('Roast')).toHaveTextContent(/At the start/);
});

test('more capacity lets steps overlap', async () => {
  await openEditor(dinner);
  expect(stepLine('Bake')).toHaveTextContent(/At 1 h 30/);

  await press('Resources');
  await press('Capacity of Oven: more');
  await press('Done');

  expect(stepLine('Bake')).toHaveTextContent(/At the start/);
});

test('deleting a resource takes it off its steps', async () => {
  const { saved } = await openEditor(dinner);

  await press('Resources');
  await press('Delete Oven');
  await closeAndSave();

  expect(stepNamed(saved(), 'Roast').resources).toEqual([]);
});

test('"Show me" opens the step that needs fixing', async () => {
  await openEditor(dinner);
  await press('Bake');
  await typeInto('Name', '');
  await press('Done');

  await press('Show me');

  expect(screen.getByRole('alert')).toHaveTextContent("Name can't be empty");
});
