import fc from 'fast-check';
import {
  accepted,
  anySchedule,
  buildSchedule,
  dependencyNames,
  newId,
  stepNamed,
} from '../../test';
import type { Schedule } from '../schedule';
import { repeatSideBySide } from './repeat-side-by-side';

const blot = buildSchedule({
  Lyse: { minutes: 30, track: 'Blot' },
  Boil: { minutes: 5, track: 'Blot', after: ['Lyse'] },
  Label: { minutes: 1, track: 'Tubes' },
  Gel: { minutes: 90, track: 'Blot', after: ['Boil'] },
});

function repeatTwice(names: string[], schedule = blot) {
  const stepIds = names.map((name) => stepNamed(schedule, name).id);
  return repeatSideBySide(schedule, { stepIds, times: 2, trackName: 'Sample' }, newId);
}

const trackNames = (schedule: Schedule) => schedule.tracks.map((track) => track.name);

test('a step that follows the chosen ones happens once, after every copy', () => {
  const samples = accepted(repeatTwice(['Lyse', 'Boil']));

  expect(dependencyNames(samples).Gel).toEqual(['Boil (1)', 'Boil (2)']);
});

test.each([
  [['Lyse'], ['Sample 1', 'Sample 2', 'Blot', 'Tubes']],
  [['Gel'], ['Blot', 'Sample 1', 'Sample 2', 'Tubes']],
])('the tracks for %j stand beside the track that the steps left', (names, tracks) => {
  expect(trackNames(accepted(repeatTwice(names)))).toEqual(tracks);
});

test('no track is left empty', () => {
  const samples = accepted(repeatTwice(['Lyse', 'Boil', 'Label', 'Gel']));

  expect(trackNames(samples)).toEqual(['Sample 1', 'Sample 2']);
});

test('choosing no step is refused', () => {
  expect(repeatTwice([])).toMatchObject({ problems: [{ code: 'empty', field: 'steps' }] });
});

test('repeating every other step of any schedule gives a valid one', () => {
  fc.assert(
    fc.property(anySchedule, (schedule) => {
      const names = schedule.steps.filter((_, place) => place % 2 === 0).map(({ name }) => name);
      return repeatTwice(names, schedule).ok;
    })
  );
});
