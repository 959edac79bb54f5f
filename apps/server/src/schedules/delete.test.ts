import { dinner, save, saved } from '../../test/scenarios';
import { serverForTests } from '../../test/server-for-tests';

const server = serverForTests();

test.each([0, 1])('a save from version %d never brings a deleted schedule back', async (base) => {
  const user = await server.signIn();
  const schedule = await saved(user);

  await user.api.delete(`/schedules/${schedule.id}`).expect(204);

  await save(user, schedule, base).expect(404);
});

test("a deletion that overtakes the schedule's first save still stands", async () => {
  const user = await server.signIn();
  const schedule = dinner();

  await user.api.delete(`/schedules/${schedule.id}`).expect(404);

  await save(user, schedule).expect(404);
});

test("a stranger's deletion leaves the schedule as it was", async () => {
  const [owner, stranger] = [await server.signIn(), await server.signIn()];
  const schedule = await saved(owner);

  await stranger.api.delete(`/schedules/${schedule.id}`).expect(404);

  await save(owner, schedule, 1).expect(200);
});
