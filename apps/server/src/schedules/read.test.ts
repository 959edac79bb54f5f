import { largeSchedule, newId } from '@meanwhile/core/test';
import { dinner, save, saved, shared } from '../../test/scenarios';
import { serverForTests } from '../../test/server-for-tests';

const server = serverForTests();

test('the list holds own and joined schedules, the latest first, without their content', async () => {
  const { collaborator, schedule: joined } = await shared(server, 'view');
  const own = await saved(collaborator, dinner({ title: 'Mine' }));
  await saved(await server.signIn());

  const { body } = await collaborator.api.get('/schedules');

  const updatedAt = expect.any(Number);
  expect(body.schedules).toEqual([
    { id: own.id, title: 'Mine', role: 'owner', version: 1, updatedAt },
    { id: joined.id, title: joined.title, role: 'view', version: 1, updatedAt },
  ]);
});

test("polling the list gets an empty reply until someone's save changes it", async () => {
  const { owner, collaborator, schedule } = await shared(server, 'edit');
  const { headers } = await owner.api.get('/schedules');
  const poll = () => owner.api.get('/schedules').set('If-None-Match', headers.etag);

  await poll().expect(304, '');
  await save(collaborator, schedule, 1);
  await poll().expect(200);
});

test("a batch leaves out what the user can't open", async () => {
  const user = await server.signIn();
  const [own, foreign] = [await saved(user), await saved(await server.signIn())];

  const { body } = await user.api
    .post('/schedules/batch')
    .send({ ids: [own.id, foreign.id, newId()] });

  expect(body).toEqual({
    schedules: [expect.objectContaining({ schedule: own })],
    remainingIds: [],
  });
});

test('a batch holds back what follows its first megabyte', async () => {
  const user = await server.signIn();
  const ids: string[] = [];
  for (const schedule of [largeSchedule(), largeSchedule(), largeSchedule()]) {
    for (const step of schedule.steps) step.notes = 'x'.repeat(2000);
    ids.push((await saved(user, schedule)).id);
  }

  const { body } = await user.api.post('/schedules/batch').send({ ids });

  expect(body.schedules).toHaveLength(2);
  expect(body.remainingIds).toEqual([ids[2]]);
});

test('a malformed id is not found', async () => {
  const { api } = await server.signIn();

  await api.get('/schedules/not-an-id').expect(404);
});
