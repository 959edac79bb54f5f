import fc from 'fast-check';
import {
  accepted,
  anySchedule,
  buildSchedule,
  dependencyNames,
  newId,
  plannedStarts,
  stepNamed,
  timedSamples,
} from '../../test';
import type { Schedule } from '../schedule';
import { repeatTrack } from './repeat-track';

const repeatTrackOf = (name: string, schedule: Schedule, times = 2) =>
  repeatTrack(schedule, { trackId: stepNamed(schedule, name).trackId, times }, newId);
const trackNames = (schedule: Schedule) => schedule.tracks.map((track) => track.name);

const cookies = buildSchedule({
  Mix: { minutes: 10, track: 'Dough' },
  Shape: { minutes: 5, track: 'Tray', after: ['Mix'] },
  Bake: { minutes: 12, track: 'Tray', after: ['Shape'], uses: ['Oven'] },
  Pack: { minutes: 5, track: 'Tins', after: ['Bake'] },
});
const twoTrays = accepted(repeatTrackOf('Bake', cookies));

test('numbered copies stand where the track stood', () => {
  expect(trackNames(twoTrays)).toEqual(['Dough', 'Tray 1', 'Tray 2', 'Tins']);
});

test('each copy waits for its own steps, and for the same steps outside', () => {
  expect(dependencyNames(twoTrays)).toMatchObject({
    'Shape (2)': ['Mix'],
    'Bake (2)': ['Shape (2)'],
  });
});

test('what waited for the track waits for every copy', () => {
  expect(dependencyNames(twoTrays).Pack).toEqual(['Bake (1)', 'Bake (2)']);
});

test('the copies take turns on the same resources', () => {
  expect(plannedStarts(twoTrays)).toMatchObject({ 'Bake (1)': 15, 'Bake (2)': 27 });
});

test('copies of a timed sample are staggered', () => {
  const samples = accepted(repeatTrackOf('Add 1', timedSamples(1), 3));
  expect(plannedStarts(samples)).toMatchObject({ 'Add 1 (1)': 0, 'Add 1 (2)': 3, 'Add 1 (3)': 6 });
});

test.each([
  ['Sample 1', ['Sample 1', 'Sample 2']],
  ['Plate 96', ['Plate 96 (1)', 'Plate 96 (2)']],
])('a track named %s is counted on as %j', (track, names) => {
  const schedule = buildSchedule({ Spin: { minutes: 1, track } });
  expect(trackNames(accepted(repeatTrackOf('Spin', schedule)))).toEqual(names);
});

test('more copies than there is room for tracks are refused, and the limit is named', () => {
  expect(repeatTrackOf('Bake', cookies, 19)).toMatchObject({
    problems: [{ code: 'tooMany', field: 'tracks', limit: 20 }],
  });
});

test('repeating a track of any schedule gives a valid one', () => {
  fc.assert(fc.property(anySchedule, (schedule) => repeatTrackOf('Step 0', schedule, 3).ok));
});
