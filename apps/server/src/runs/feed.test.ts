import { largeSchedule } from '@meanwhile/core/test';
import { endedRun, statusesOf, upload } from '../../test/scenarios';
import { serverForTests } from '../../test/server-for-tests';
import type { TestUser } from '../../test/test-server';

const server = serverForTests();
let user: TestUser;
beforeEach(async () => {
  user = await server.signIn();
});

const feed = async (after?: number) => (await user.api.get('/runs').query({ after })).body;

test('a cursor brings only the runs uploaded since', async () => {
  const later = endedRun();
  await upload(user, endedRun());
  const { cursor } = await feed();

  await upload(user, later);

  expect((await feed(cursor)).runs).toEqual([later]);
});

test('with nothing new, the cursor stays', async () => {
  await upload(user, endedRun());
  const { cursor } = await feed();

  expect(await feed(cursor)).toEqual({ runs: [], cursor, hasMore: false });
});

test('a run that is uploaded again comes again', async () => {
  const run = endedRun();
  await upload(user, run);
  const { cursor } = await feed();

  await upload(user, run);

  expect((await feed(cursor)).runs).toEqual([run]);
});

test('runs uploaded at once all arrive', async () => {
  await statusesOf(10, () => upload(user, endedRun()));

  expect((await feed()).runs).toHaveLength(10);
});

test('what follows the first megabyte comes in the next reply', async () => {
  const schedule = largeSchedule();
  for (const step of schedule.steps) step.notes = 'x'.repeat(2000);
  await statusesOf(3, () => upload(user, endedRun(schedule)));

  const first = await feed();
  const second = await feed(first.cursor);

  expect([first.runs.length, first.hasMore]).toEqual([2, true]);
  expect([second.runs.length, second.hasMore]).toEqual([1, false]);
});

test.each(['soon', '-1', '1e30'])('the cursor %s is a bad request', async (after) => {
  await user.api.get('/runs').query({ after }).expect(400);
});
