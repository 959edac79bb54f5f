import { buildSchedule, roastDinner, timedSamples } from '@meanwhile/core/test';
import { fireEvent, screen } from '@testing-library/react-native';
import { openEditor, pauseTyping, stepLine, tick } from '../../../../test/editor';
import { press, settle, typeInto } from '../../../../test/launch-app';

const baking = buildSchedule({
  Bread: { minutes: 30, uses: ['Oven'] },
  Cake: { minutes: 20, uses: ['Oven'] },
  Cool: { minutes: 60, after: ['Cake'] },
});

test('a usual finish time gives every step its clock time', async () => {
  await openEditor(roastDinner());
  await press('Timing');

  await press('Ready by', 'tab');
  await typeInto('Usual time', new Date(2027, 2, 1, 20, 30).toISOString());
  await press('Done');

  expect(stepLine('Prep')).toHaveTextContent(/18:45/);
});

test('a usual time that runs past midnight counts its days', async () => {
  const blot = buildSchedule({
    Incubate: { minutes: 720 },
    Wash: { minutes: 30, after: ['Incubate'] },
  });

  await openEditor({ ...blot, anchor: { kind: 'start', time: '22:15' } });

  expect(stepLine('Wash')).toHaveTextContent(/10:15 on day 2/);
});

test('Finish together holds a short dish back', async () => {
  await openEditor({ ...roastDinner(), timing: 'asap' });
  await press('Timing');

  fireEvent(screen.getByLabelText('Finish together'), 'valueChange', true);
  await press('Done');

  expect(stepLine('Potatoes')).toHaveTextContent(/At 1 h ·/);
});

test('a dish at another setting waits for the oven', async () => {
  const dish = { minutes: 20, uses: ['Oven'] };
  await openEditor(
    buildSchedule({ Pie: { ...dish, setting: '180 °C' }, Pizza: dish }, { capacities: { Oven: 2 } })
  );
  await press('Pizza');

  await press('Add a setting for Oven');
  await typeInto('Setting for Oven', '220 °C');
  await pauseTyping();

  expect(
    screen.getByText('At 20 min. Oven is at another setting for “Pie” until then.')
  ).toBeVisible();
});

test('a longest wait that cannot be met is named', async () => {
  await openEditor(
    buildSchedule({
      Mix: { minutes: 5 },
      Chill: { minutes: 30, after: ['Mix'] },
      Bake: { minutes: 20, after: ['Mix', 'Chill'] },
    })
  );
  await press('Bake');
  await press('Mix');

  await tick('Limit the wait');
  await press('Done');

  expect(
    screen.getByText('“Bake” should follow “Mix” straight away, but waits 30 min.')
  ).toBeVisible();
});

test.each([
  ['Cool', 'At 50 min. It follows “Cake”.', baking],
  ['Cake', 'At 30 min. Oven is busy with “Bread” until then.', baking],
  ['Potatoes', 'At 1 h. It is held back, so that everything finishes together.', roastDinner()],
  ['Add 2', 'At 3 min. It is held back, so that “Treat 2” can follow in time.', timedSamples(2)],
])('%s says why it is there: %s', async (name, reason, schedule) => {
  await openEditor(schedule);

  await press(name);

  expect(screen.getByText(reason)).toBeVisible();
});

test('Optimize reports how much shorter the plan has become', async () => {
  await openEditor(baking);

  await press('Optimize');

  expect(screen.getByText('1 h 50 → 1 h 20')).toBeVisible();
});

test('the shorter order stays in the draft', async () => {
  await openEditor(baking);
  await press('Optimize');

  await press('Done');

  expect(screen.getByText('1 h 20 · 3 steps')).toBeVisible();
});

test('Optimize can be undone', async () => {
  await openEditor(baking);
  await press('Optimize');

  await press('Undo');

  expect(screen.getByText('1 h 50 · 3 steps')).toBeVisible();
});

test('a cancelled Optimize changes nothing', async () => {
  const { runtime } = await openEditor(baking);
  fireEvent.press(screen.getByRole('button', { name: 'Optimize' }));
  expect(screen.getByRole('progressbar')).toBeVisible();

  await press('Cancel');
  await settle(3000);

  expect(runtime.local.drafts.all()).toEqual([]);
});

test('Optimize says so when it finds nothing shorter', async () => {
  await openEditor(roastDinner());

  await press('Optimize');

  expect(screen.getByText('No shorter order found')).toBeVisible();
});
