import { buildSchedule, dependencyNames, newId, stepNamed } from '../../test';
import { inOrder, trackColor } from '../schedule';
import { addTrack, deleteTrack, moveTrack } from './tracks';

const dinner = buildSchedule({
  Roast: { minutes: 60, track: 'Meat' },
  Deglaze: { minutes: 2, track: 'Sauce', after: ['Roast'] },
  Thicken: { minutes: 8, track: 'Sauce', after: ['Deglaze'] },
  Serve: { minutes: 5, track: 'Table', after: ['Thicken'] },
});
const sauceId = stepNamed(dinner, 'Deglaze').trackId;

test('a new track takes the first colour that is free', () => {
  const { tracks } = addTrack(deleteTrack(dinner, sauceId), { id: newId(), name: 'Greens' });

  expect(inOrder(tracks).at(-1)).toMatchObject({ name: 'Greens', color: trackColor(1) });
});

test('a moved track passes its neighbour', () => {
  const { tracks } = moveTrack(dinner, sauceId, 'up');

  expect(inOrder(tracks).map((track) => track.name)).toEqual(['Sauce', 'Meat', 'Table']);
});

test('deleting a track links what came before its steps to what came after', () => {
  expect(dependencyNames(deleteTrack(dinner, sauceId))).toEqual({ Roast: [], Serve: ['Roast'] });
});
