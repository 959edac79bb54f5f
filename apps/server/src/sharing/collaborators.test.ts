import { sharingReplySchema } from '@meanwhile/contracts';
import type { Schedule } from '@meanwhile/core';
import { join, linkTo, shared } from '../../test/scenarios';
import { serverForTests } from '../../test/server-for-tests';
import type { TestUser } from '../../test/test-server';

const server = serverForTests();

const remove = (caller: TestUser, schedule: Schedule, collaborator: TestUser) =>
  caller.api.delete(`/schedules/${schedule.id}/collaborators/${collaborator.id}`);

test('the owner sees who has joined, and as what', async () => {
  const { owner, collaborator, schedule } = await shared(server, 'edit');

  const { body } = await owner.api.get(`/schedules/${schedule.id}/share`);

  expect(sharingReplySchema.parse(body).collaborators).toMatchObject([
    { email: collaborator.email, role: 'edit' },
  ]);
});

test.each([
  ['view', 'edit', 'edit'],
  ['edit', 'view', 'edit'],
  ['view', 'view', 'view'],
] as const)('joining as %s and then as %s leaves %s', async (first, second, role) => {
  const { owner, collaborator, schedule } = await shared(server, first);

  const { body } = await join(collaborator, await linkTo(owner, schedule, second));

  expect(body.role).toBe(role);
});

test('an owner who joins by their own link stays the owner, once', async () => {
  const { owner, link } = await shared(server, 'view');

  await join(owner, link);

  const { body } = await owner.api.get('/schedules');
  expect(body.schedules).toMatchObject([{ role: 'owner' }]);
});

test('removing a collaborator revokes the links they could rejoin by, and says so', async () => {
  const { owner, collaborator, schedule, link } = await shared(server, 'edit');

  await remove(owner, schedule, collaborator).expect({ revokedLinkIds: [link.id] });

  await join(collaborator, link).expect(410);
});

test('a repeated removal leaves newer links alone', async () => {
  const { owner, collaborator, schedule } = await shared(server, 'edit');
  await remove(owner, schedule, collaborator);
  await linkTo(owner, schedule, 'view');

  await remove(owner, schedule, collaborator).expect(200, { revokedLinkIds: [] });
});

test('a collaborator who leaves no longer has the schedule', async () => {
  const { collaborator, schedule } = await shared(server, 'view');

  await remove(collaborator, schedule, collaborator);

  await collaborator.api.get('/schedules').expect({ schedules: [] });
});

test('leaving revokes no link', async () => {
  const { collaborator, schedule, link } = await shared(server, 'view');

  await remove(collaborator, schedule, collaborator);

  await join(collaborator, link).expect(200);
});
