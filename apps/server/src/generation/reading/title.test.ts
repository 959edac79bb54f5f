import { draftOf } from '../../../test/drafts';

test('the main track takes the stated title', async () => {
  const { tracks } = await draftOf('Sourdough: mix 10 min, rise 3 h');

  expect(tracks).toEqual(['Sourdough']);
});

test('with no stated title, the main track is named after its field', async () => {
  const { tracks } = await draftOf('lyse 10 min, centrifuge 5 min');

  expect(tracks).toEqual(['Bench']);
});

test("a person's name keeps its capital in the title", async () => {
  const { schedule } = await draftOf('I mow 40 min while Sam washes the car 30 min');

  expect(schedule.title).toBe('Mow and Sam washes the car');
});
