import { randomUUID } from 'node:crypto';
import { importSearchReplySchema } from '@meanwhile/contracts';
import { scheduleFromText } from '@meanwhile/core';
import { serverForTests } from '../../test/server-for-tests';

const server = serverForTests();

async function search(tab: string, q?: string) {
  const { body } = await server.guest.get('/import/search').query({ tab, q }).expect(200);
  return importSearchReplySchema.parse(body).results;
}

const titles = async (tab: string, q?: string) => (await search(tab, q)).map(({ title }) => title);

test('"pasta" in Meals finds pasta dishes whatever they are called', async () => {
  expect(await titles('meals', 'pasta')).toEqual(
    expect.arrayContaining(['Pesto pasta', 'Spaghetti carbonara', 'Lasagne', 'Macaroni cheese'])
  );
});

test("check 8: a pasta dish's instructions convert into a draft with its steps", async () => {
  const [{ title, category, instructions, outline }] = await search('meals', 'pasta');

  const draft = scheduleFromText({ title, category, instructions }, randomUUID);

  expect(draft.steps).toHaveLength(outline.steps.length);
});

test('a result carries its source, its materials and how to plan it', async () => {
  const [blot] = await search('protocols', 'westren blot');

  expect(blot).toMatchObject({
    id: 'western-blot',
    source: 'Meanwhile catalogue',
    notes: expect.stringContaining('antibody'),
    category: 'lab',
    timing: 'asap',
  });
});

test("a result's total counts parallel tracks once", async () => {
  const [{ totalSec, outline }] = await search('meals', 'lasagne');

  expect(totalSec).toBeLessThan(outline.steps.reduce((sum, step) => sum + step.durationSec, 0));
});

test('a search keeps to its tab', async () => {
  expect(await titles('drinks', 'pasta')).toEqual([]);
});

test.each([
  ['meals', 50],
  ['drinks', 20],
  ['recipes', 55],
  ['protocols', 25],
])('with no query, %s lists at least %i entries', async (tab, least) => {
  expect((await search(tab)).length).toBeGreaterThanOrEqual(least);
});

test('a list that the phone already has is not sent again', async () => {
  const { headers } = await server.guest.get('/import/search?tab=meals');

  await server.guest.get('/import/search?tab=meals').set('If-None-Match', headers.etag).expect(304);
});

test.each([
  ['an unknown tab', 'tab=workouts'],
  ['a query given twice', 'tab=meals&q=pasta&q=rice'],
  ['a query of over 100 characters', `tab=meals&q=${'a'.repeat(101)}`],
])('%s is a bad request', async (_case, query) => {
  await server.guest.get(`/import/search?${query}`).expect(400);
});

test("a result's image is an SVG that a phone may keep", async () => {
  const [{ image }] = await search('drinks', 'mojito');

  await server.guest
    .get(image)
    .expect(200)
    .expect('Content-Type', /^image\/svg\+xml/)
    .expect('Cache-Control', 'public, max-age=86400');
});

test('an unknown picture is not found', async () => {
  await server.guest.get('/import/pictures/haggis.svg').expect(404);
});
