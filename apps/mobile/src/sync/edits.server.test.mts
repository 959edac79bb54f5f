import {
  buildSchedule,
  linked,
  renamed,
  stepNames,
  withoutStep,
  withStep,
} from '@meanwhile/core/test';
import { serverForTests } from '../../../server/test/server-for-tests';
import { offline, online, onlyFor, twoDevices } from '../../test/test-device';

const server = serverForTests();
const dinner = (title = 'Dinner') =>
  buildSchedule({ Prep: { minutes: 10 }, Roast: { minutes: 20 } }, { title });

test('an offline edit reaches the other device on reconnecting', async () => {
  const { phone, tablet, schedule } = await twoDevices(server, dinner());
  phone.network = offline;
  await phone.save(renamed(schedule, 'Prep', 'Chop'));
  expect(phone.stateOf(schedule)).toBe('queued');

  phone.network = online;
  await phone.sync.now();
  await tablet.sync.now();

  expect(phone.stateOf(schedule)).toBe('synced');
  expect(stepNames(tablet.copyOf(schedule))).toEqual(['Chop', 'Roast']);
});

test('edits to different steps both stand', async () => {
  const { phone, tablet, schedule } = await twoDevices(server, dinner());

  await tablet.save(renamed(schedule, 'Roast', 'Bake'));
  await phone.save(renamed(schedule, 'Prep', 'Chop'));
  await tablet.sync.now();

  expect(stepNames(tablet.copyOf(schedule))).toEqual(['Chop', 'Bake']);
});

test("a save that another's overtakes on the way is merged and sent again", async () => {
  const { phone, tablet, schedule } = await twoDevices(server, dinner());
  phone.network = onlyFor('PUT /schedules', async (_route, send) => {
    phone.network = online;
    await tablet.save(renamed(schedule, 'Roast', 'Bake'));
    return send();
  });

  await phone.save(renamed(schedule, 'Prep', 'Chop'));
  await tablet.sync.now();

  expect(stepNames(tablet.copyOf(schedule))).toEqual(['Chop', 'Bake']);
});

test('an edit that takes back a save under way is sent after it', async () => {
  const { phone, tablet, schedule } = await twoDevices(server, dinner());
  phone.network = onlyFor('PUT /schedules', async (_route, send) => {
    phone.network = online;
    await phone.library.save(schedule);
    return send();
  });

  await phone.save(renamed(schedule, 'Prep', 'Chop'));
  await tablet.sync.now();

  expect(tablet.local.schedules.get(schedule.id)).toMatchObject({ version: 3 });
  expect(stepNames(tablet.copyOf(schedule))).toEqual(['Prep', 'Roast']);
});

test('saving a draft keeps what arrived while it was open', async () => {
  const { phone, tablet, schedule } = await twoDevices(server, dinner());
  await tablet.save(renamed(schedule, 'Roast', 'Bake'));
  await phone.sync.now();

  await phone.save(renamed(schedule, 'Prep', 'Chop'), schedule);

  expect(stepNames(phone.copyOf(schedule))).toEqual(['Chop', 'Bake']);
  expect(phone.stateOf(schedule)).toBe('synced');
});

test('a draft that changes a step which changed while it was open is a conflict', async () => {
  const { phone, tablet, schedule } = await twoDevices(server, dinner());
  await tablet.save(renamed(schedule, 'Prep', 'Peel'));
  await phone.sync.now();

  await phone.save(renamed(schedule, 'Prep', 'Chop'), schedule);

  expect(phone.stateOf(schedule)).toBe('conflict');
});

describe('when both changed one step', () => {
  async function conflict() {
    const devices = await twoDevices(server, dinner());
    const { phone, tablet, schedule } = devices;
    await tablet.save(renamed(schedule, 'Prep', 'Peel'));
    await phone.save(renamed(renamed(schedule, 'Prep', 'Chop'), 'Roast', 'Bake'));

    async function namesOnTablet() {
      await phone.sync.now();
      await tablet.sync.now();
      return stepNames(tablet.copyOf(schedule));
    }
    return { ...devices, namesOnTablet };
  }

  test('nothing is sent until the user has chosen, a restart included', async () => {
    const { phone, schedule, namesOnTablet } = await conflict();

    await phone.restart();

    expect(await namesOnTablet()).toEqual(['Peel', 'Roast']);
    expect(phone.stateOf(schedule)).toBe('conflict');
  });

  test('Keep mine overwrites that step', async () => {
    const { phone, schedule, namesOnTablet } = await conflict();

    await phone.library.settleConflicts(schedule.id, 'mine');

    expect(await namesOnTablet()).toEqual(['Chop', 'Bake']);
  });

  test('Reload gives up that step alone', async () => {
    const { phone, schedule, namesOnTablet } = await conflict();

    await phone.library.settleConflicts(schedule.id, 'theirs');

    expect(await namesOnTablet()).toEqual(['Peel', 'Bake']);
  });

  test('the question outlasts a further change elsewhere', async () => {
    const { phone, tablet, schedule } = await conflict();

    await tablet.save({ ...tablet.copyOf(schedule), title: 'Supper' });
    await phone.sync.now();

    expect(phone.stateOf(schedule)).toBe('conflict');
  });

  test('the question goes once both agree', async () => {
    const { tablet, schedule, namesOnTablet } = await conflict();

    await tablet.save(renamed(schedule, 'Prep', 'Chop'));

    expect(await namesOnTablet()).toEqual(['Chop', 'Bake']);
  });
});

test('a link to a step that was deleted elsewhere is dropped, and its step named', async () => {
  const { phone, tablet, schedule } = await twoDevices(server, dinner());
  await tablet.save(withoutStep(schedule, 'Prep'));

  await phone.save(linked(schedule, 'Prep', 'Roast'));

  expect(phone.stateOf(schedule)).toBe('synced');
  expect(phone.local.schedules.get(schedule.id)?.merged).toEqual({ unlinked: ['Roast'] });
});

describe('a merge that makes a cycle', () => {
  async function cycle() {
    const devices = await twoDevices(server, dinner());
    await devices.tablet.save(linked(devices.schedule, 'Roast', 'Prep'));
    await devices.phone.save(linked(devices.schedule, 'Prep', 'Roast'));
    return devices;
  }

  test('stays on the phone while other schedules go on syncing', async () => {
    const { phone, schedule } = await cycle();

    const lunch = await phone.save(dinner('Lunch'));

    expect([phone.stateOf(schedule), phone.stateOf(lunch)]).toEqual(['needsFixing', 'synced']);
  });

  test('syncs once it is fixed', async () => {
    const { phone, schedule } = await cycle();

    await phone.save(withStep(phone.copyOf(schedule), 'Prep', { dependencies: [] }));

    expect(phone.stateOf(schedule)).toBe('synced');
  });
});
