import { dinner, join, linkTo, saved, shared } from '../../test/scenarios';
import { serverForTests } from '../../test/server-for-tests';

const server = serverForTests();

test('a link is 22 random characters under the public address', async () => {
  const { link } = await shared(server, 'view');

  expect(link.id).toMatch(/^[A-Za-z0-9]{22}$/);
  expect(link.url).toBe(`${server.url}/s/${link.id}`);
});

test('a link shows a guest the schedule and the role, and nothing else', async () => {
  const { link, schedule } = await shared(server, 'edit', dinner({ notes: 'Buy thyme' }));

  const { body } = await server.guest.get(`/share/${link.id}`);

  expect(body).toEqual({ schedule, role: 'edit' });
});

test('opening a link adds no collaborator', async () => {
  const [owner, visitor] = [await server.signIn(), await server.signIn()];
  const schedule = await saved(owner);
  const link = await linkTo(owner, schedule, 'edit');

  await visitor.api.get(`/share/${link.id}`).expect(200);
  await visitor.api.get(`/s/${link.id}`).expect(200);

  await owner.api
    .get(`/schedules/${schedule.id}/share`)
    .expect({ links: [link], collaborators: [] });
});

test('check 10: a revoked link is no longer active', async () => {
  const { owner, link } = await shared(server, 'view');

  await owner.api.delete(`/share/${link.id}`).expect(204);

  const { body } = await server.guest.get(`/share/${link.id}`).expect(410);
  expect(body.message).toBe('This link is no longer active');
});

test.each(['A'.repeat(22), 'short', '%00'])('the unknown link %s looks revoked', async (id) => {
  await server.guest.get(`/share/${id}`).expect(410);
});

test('nobody joins by a revoked link', async () => {
  const { owner, link } = await shared(server, 'edit');
  await owner.api.delete(`/share/${link.id}`);

  await join(await server.signIn(), link).expect(410);
});

test('revoking a link keeps those who joined by it', async () => {
  const { owner, collaborator, schedule, link } = await shared(server, 'edit');

  await owner.api.delete(`/share/${link.id}`);

  const { body } = await owner.api.get(`/schedules/${schedule.id}/share`);
  expect(body).toMatchObject({ links: [], collaborators: [{ userId: collaborator.id }] });
});

test('deleting a schedule ends its links', async () => {
  const { owner, schedule, link } = await shared(server, 'view');

  await owner.api.delete(`/schedules/${schedule.id}`);

  await server.guest.get(`/share/${link.id}`).expect(410);
});
