import { dinner, endedRun, save, saved, upload } from '../../test/scenarios';
import { serverForTests } from '../../test/server-for-tests';

const server = serverForTests();

const setCounts = (points: number) =>
  server.database.query('update rate_limits set points = $1', [points]);

test('after 5,000 writes in an hour, saves, runs and new links wait', async () => {
  const user = await server.signIn();
  const schedule = await saved(user);
  await setCounts(5000);

  await save(user, schedule, 1).expect(429);
  await upload(user, endedRun()).expect(429);
  await user.api.post(`/schedules/${schedule.id}/share`).send({ role: 'view' }).expect(429);
});

test("one user's writes don't count against another's", async () => {
  await saved(await server.signIn());
  await setCounts(5000);

  await save(await server.signIn(), dinner()).expect(200);
});

test('after 300 views in a minute, a link says when to come back', async () => {
  await server.guest.get('/share/unknown');
  await setCounts(300);

  await server.guest.get('/share/unknown').expect(429).expect('Retry-After', /GMT$/);
  await server.guest.get('/s/unknown').expect(429).expect('Retry-After', /GMT$/);
});
