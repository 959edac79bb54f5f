import { buildSchedule, plannedStarts } from '@meanwhile/core/test';
import { screen } from '@testing-library/react-native';
import { openDraft, openEditor, tick } from '../../../../test/editor';
import { press, typeInto } from '../../../../test/launch-app';

const intervals = buildSchedule({
  Sprint: { minutes: 1 },
  Rest: { minutes: 2, after: ['Sprint'] },
});

async function repeatMainTrack(times: string) {
  await press('Edit track Main');
  await press('Repeat track');
  await typeInto('Tracks', times);
  await press('Repeat 2 steps');
}

test('chosen steps repeat as rounds, without the last rest', async () => {
  const { saved } = await openEditor(intervals);
  await press('Repeat');

  await press('Select all in Main');
  await tick('Leave out the last rest');
  await press('Repeat 2 steps');
  await press('Save');

  expect(plannedStarts(saved())).toEqual({ 'Sprint (1)': 0, 'Rest (1)': 1, 'Sprint (2)': 3 });
});

test('a track repeats side by side, even before the draft has a title', async () => {
  await openDraft({ schedule: { ...intervals, title: '' } });

  await repeatMainTrack('3');

  expect(screen.getByText('3 min · 6 steps')).toBeVisible();
});

test('chosen steps of a protocol get a track for each sample', async () => {
  const blot = buildSchedule({ Lyse: { minutes: 30 }, Gel: { minutes: 90, after: ['Lyse'] } });
  const { saved } = await openEditor({ ...blot, category: 'lab' });
  await press('Repeat');

  await press('Side by side', 'tab');
  await tick('Lyse');
  await press('Repeat 1 step');
  await press('Save');

  expect(saved().tracks.map(({ name }) => name)).toEqual(['Sample 1', 'Sample 2', 'Main']);
});

test('a repeat past a limit is refused, and names the limit', async () => {
  await openEditor(intervals);

  await repeatMainTrack('21');

  expect(screen.getByRole('alert')).toHaveTextContent('Tracks: a schedule can have at most 20');
});
