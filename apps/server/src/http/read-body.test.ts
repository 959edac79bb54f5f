import { dependencyOn } from '@meanwhile/core';
import { largeSchedule } from '@meanwhile/core/test';
import { endedRun, saved, upload } from '../../test/scenarios';
import { serverForTests } from '../../test/server-for-tests';

const server = serverForTests();

test('broken JSON is a bad request', async () => {
  const { body } = await server.guest.post('/auth/email/code').type('json').send('{"email":');

  expect(body.code).toBe('badRequest');
});

test('an oversized body is refused with the limit', async () => {
  const { body } = await server.guest.put('/schedules').send({ notes: 'x'.repeat(2_000_000) });

  expect(body).toEqual({ code: 'tooLarge', message: expect.stringContaining('2000000 bytes') });
});

test('lists that are too long between them are refused with the limit', async () => {
  const steps = Array.from({ length: 300 }, () => ({ dependencies: Array(100).fill(0) }));

  const { body } = await server.guest.put('/schedules').send({ schedule: { steps } });

  expect(body).toEqual({ code: 'tooLarge', message: expect.stringContaining('30000 list items') });
});

test('a schedule near every limit fits, and so does a run of it', async () => {
  const user = await server.signIn();
  const schedule = largeSchedule();
  for (const [index, step] of schedule.steps.entries()) {
    const earlier = schedule.steps.slice(0, index).slice(-20);
    step.dependencies = earlier.map(({ id }) => dependencyOn(id));
    step.notes = 'x'.repeat(1700);
  }

  await upload(user, endedRun(await saved(user, schedule))).expect(204);
});
