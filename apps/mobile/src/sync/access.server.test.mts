import type { LinkRole } from '@meanwhile/contracts';
import { renamed, stepNames, withoutStep } from '@meanwhile/core/test';
import { dinner, join, linkTo, save, saved } from '../../../server/test/scenarios';
import { serverForTests } from '../../../server/test/server-for-tests';
import { offline, online, startDevice, twoDevices } from '../../test/test-device';

const server = serverForTests();

async function deletedOnTablet() {
  const devices = await twoDevices(server, dinner());
  await devices.tablet.library.remove(devices.schedule.id);
  await devices.tablet.sync.now();
  return devices;
}

async function joined(role: LinkRole) {
  const owner = await server.signIn();
  const schedule = await saved(owner);
  const link = await linkTo(owner, schedule, role);
  const phone = await startDevice(server);
  const user = await phone.signIn();
  await phone.sync.join(link.id);
  const unshare = () => owner.api.delete(`/schedules/${schedule.id}/collaborators/${user.id}`);
  return { owner, schedule, link, phone, user, unshare };
}

test('a deletion reaches the other device', async () => {
  const { phone } = await deletedOnTablet();

  await phone.sync.now();

  expect(phone.titles()).toEqual([]);
});

test('an offline deletion outlives a restart', async () => {
  const { phone, user, schedule } = await twoDevices(server, dinner());
  phone.network = offline;
  await phone.library.remove(schedule.id);

  await phone.restart();
  phone.network = online;
  await phone.sync.now();

  expect(phone.titles()).toEqual([]);
  await user.api.get(`/schedules/${schedule.id}`).expect(404);
});

test("an edit to a deleted schedule is kept, and doesn't bring it back", async () => {
  const { phone, user, schedule } = await deletedOnTablet();

  await phone.save(renamed(schedule, 'Prep', 'Chop'));

  expect(phone.stateOf(schedule)).toBe('gone');
  expect(stepNames(phone.copyOf(schedule))).toEqual(['Chop', 'Roast']);
  await user.api.get(`/schedules/${schedule.id}`).expect(404);
});

test('an unsaved draft keeps a deleted schedule on the device', async () => {
  const { phone, schedule } = await deletedOnTablet();
  await phone.local.drafts.put(schedule.id, { schedule, base: schedule });

  await phone.sync.now();

  expect(phone.stateOf(schedule)).toBe('gone');
});

test("a late save doesn't bring back the schedule of an account that was deleted", async () => {
  const { owner, phone, user, schedule } = await joined('edit');
  await owner.api.delete('/account');
  await phone.sync.now();

  await phone.save(renamed(schedule, 'Prep', 'Chop'), schedule);

  expect(phone.stateOf(schedule)).toBe('gone');
  await user.api.get(`/schedules/${schedule.id}`).expect(404);
});

test('joining stores the schedule with its role', async () => {
  const { phone, schedule } = await joined('view');

  expect(phone.local.schedules.get(schedule.id)).toMatchObject({ role: 'view', version: 1 });
});

test('removing a shared schedule leaves it, and its owner keeps it', async () => {
  const { owner, phone, schedule } = await joined('edit');

  await phone.library.remove(schedule.id);
  await phone.sync.now();

  const { body } = await owner.api.get(`/schedules/${schedule.id}/share`).expect(200);
  expect(body.collaborators).toEqual([]);
});

test('joining again cancels a leave that was still queued', async () => {
  const { phone, schedule, link } = await joined('edit');
  phone.network = offline;
  await phone.library.remove(schedule.id);
  await phone.sync.now();

  phone.network = online;
  await phone.sync.join(link.id);
  await phone.sync.now();
  await phone.sync.now();

  expect(phone.stateOf(schedule)).toBe('synced');
});

describe('an edit to a schedule that was unshared', () => {
  async function stranded() {
    const scene = await joined('edit');
    await scene.unshare();
    await scene.phone.save(renamed(scene.schedule, 'Prep', 'Chop'));
    return scene;
  }

  test('is kept on the device', async () => {
    const { phone, schedule } = await stranded();

    expect(phone.stateOf(schedule)).toBe('gone');
  });

  test.each([
    ['edit', 'synced'],
    ['view', 'viewOnly'],
  ] as const)('is, after a new %s link, %s', async (role, state) => {
    const { owner, phone, user, schedule } = await stranded();

    await join(user, await linkTo(owner, schedule, role));
    await phone.sync.now();

    expect(phone.stateOf(schedule)).toBe(state);
  });
});

test("a late save doesn't bring back a step that was deleted before rejoining", async () => {
  const { owner, phone, schedule, unshare } = await joined('edit');
  await unshare();
  await phone.sync.now();
  await phone.save(renamed(schedule, 'Prep', 'Chop'), schedule);
  await save(owner, withoutStep(schedule, 'Roast'), 1);

  await phone.sync.join((await linkTo(owner, schedule, 'edit')).id);
  await phone.sync.now();

  expect(stepNames(phone.copyOf(schedule))).toEqual(['Chop']);
});
