import { generateReplySchema } from '@meanwhile/contracts';
import { save, statusesOf } from '../../test/scenarios';
import { serverForTests } from '../../test/server-for-tests';
import type { TestUser } from '../../test/test-server';
import { deleteExpiredRows } from '../database/delete-expired-rows';

const server = serverForTests();

const generate = (user: TestUser, prompt = 'Warm up 5 min, then run 20 min') =>
  user.api.post('/ai/generate').send({ prompt });

async function userWhoGenerated(times: number, daysAgo = 0) {
  const user = await server.signIn();
  await server.database.query(
    `insert into ai_requests (user_id, prompt, status, created_at, counted_at)
     select $1, 'Earlier', 'ok', at, at
     from generate_series(1, $2), (select now() - make_interval(days => $3) as at) as earlier`,
    [user.id, times, daysAgo]
  );
  return user;
}

test('check 1: a roast chicken dinner becomes a draft of linked tracks that can be saved', async () => {
  const user = await server.signIn();

  const { body } = await generate(user, 'roast chicken with two sides ready at 7 pm').expect(200);

  const { schedule } = generateReplySchema.parse(body);
  expect(schedule.tracks.length).toBeGreaterThanOrEqual(3);
  expect(schedule.steps.some((step) => step.dependencies.length > 0)).toBe(true);
  await save(user, schedule).expect(200);
});

test('a guest is asked to sign in', async () => {
  await server.guest.post('/ai/generate').send({ prompt: 'Run for 20 minutes' }).expect(401);
});

test.each([9, 2001])('a prompt of %i characters is refused', async (length) => {
  await generate(await server.signIn(), 'a'.repeat(length)).expect(400);
});

test('a prompt with a pasted NUL is read like any other', async () => {
  await generate(await server.signIn(), 'Run for\0 20 minutes').expect(200);
});

test('a prompt that names nothing to do is not understood', async () => {
  await generate(await server.signIn(), 'lorem ipsum dolor').expect(422, {
    code: 'notUnderstood',
    message: "Couldn't build a schedule from that, try rephrasing",
  });
});

test('of 50 requests at once, exactly 30 are admitted', async () => {
  const user = await server.signIn();

  expect(await statusesOf(50, () => generate(user))).toEqual({ 200: 30, 429: 20 });
});

test('a failure does not use up a generation', async () => {
  const user = await userWhoGenerated(29);

  await generate(user, 'lorem ipsum dolor').expect(422);

  await generate(user).expect(200);
});

test('the refusal at the limit says that it resets at midnight UTC', async () => {
  const { body } = await generate(await userWhoGenerated(30)).expect(429);

  expect(body).toMatchObject({ code: 'dailyLimit', retryAt: new Date().setUTCHours(24, 0, 0, 0) });
});

test("yesterday's generations do not count today", async () => {
  await generate(await userWhoGenerated(30, 1)).expect(200);
});

test('prompts are deleted after two days', async () => {
  const { id } = await userWhoGenerated(1, 3);

  await deleteExpiredRows(server.database);

  const { rows } = await server.database.query('select from ai_requests where user_id = $1', [id]);
  expect(rows).toEqual([]);
});
