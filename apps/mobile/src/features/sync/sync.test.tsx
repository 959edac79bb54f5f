import { buildSchedule, linked, renamed, stepNames, withoutStep } from '@meanwhile/core/test';
import { act, screen } from '@testing-library/react-native';
import { AppState, type AppStateStatus, RefreshControl } from 'react-native';
import { createFakeServer, refusal } from '../../../test/fake-server';
import { answerDialog, launchApp, press, settle, typeInto } from '../../../test/launch-app';

const dinner = buildSchedule({ Prep: { minutes: 10 }, Roast: { minutes: 20 } });
const chopped = renamed(dinner, 'Prep', 'Chop');
const EDITOR = `/schedule/${dinner.id}`;

async function launchSynced(url = '/') {
  const server = createFakeServer();
  server.store(dinner);
  const app = await launchApp({ url, server, signedIn: true });

  async function save(schedule = chopped) {
    await act(() => app.runtime.library.save(schedule));
    await settle();
  }
  const namesOnServer = () =>
    [...server.schedules.values()].map((each) => stepNames(each.schedule));
  return { ...app, save, namesOnServer };
}

async function moveApp(state: AppStateStatus) {
  const { calls } = jest.mocked(AppState.addEventListener).mock;
  await act(async () => calls.forEach(([, listener]) => listener(state)));
  await settle();
}

beforeEach(() => jest.mocked(AppState.addEventListener).mockClear());

describe('when the app syncs', () => {
  test('an offline edit is marked until the connection returns', async () => {
    const { save, setOnline, namesOnServer } = await launchSynced();
    await setOnline(false);
    await save();
    expect(screen.getByText('Not synced yet')).toBeVisible();

    await setOnline(true);

    expect(screen.queryByText('Not synced yet')).toBeNull();
    expect(namesOnServer()).toEqual([['Chop', 'Roast']]);
  });

  test("a guest's schedules are neither marked nor sent", async () => {
    const { server } = await launchApp({ schedules: [dinner] });

    expect(screen.queryByText('Not synced yet')).toBeNull();
    expect(server.received('GET /schedules')).toEqual([]);
  });

  test('a failing save is tried again, less and less often', async () => {
    const { server, save } = await launchSynced();
    server.on('PUT /schedules', refusal('internal'));
    jest.spyOn(Math, 'random').mockReturnValue(0);
    await save();

    const triesBySecond = [];
    for (let second = 1; second <= 7; second += 1) {
      await settle(1000);
      triesBySecond.push(server.received('PUT /schedules').length);
    }

    jest.mocked(Math.random).mockRestore();
    expect(triesBySecond).toEqual([2, 2, 3, 3, 3, 3, 4]);
  });

  test('the Library catches up within a minute', async () => {
    const { server } = await launchSynced();
    server.store({ ...dinner, title: 'Supper' });

    await settle(60_000);

    expect(screen.getByText('Supper')).toBeVisible();
  });

  test('it rests in the background, and catches up on return', async () => {
    const { server } = await launchSynced();
    await moveApp('background');
    server.store({ ...dinner, title: 'Supper' });
    await settle(60_000);
    expect(screen.queryByText('Supper')).toBeNull();

    await moveApp('active');

    expect(screen.getByText('Supper')).toBeVisible();
  });

  test('pulling to refresh says so when it fails', async () => {
    const { setOnline } = await launchSynced();
    await setOnline(false);

    await act(async () => screen.UNSAFE_getByType(RefreshControl).props.onRefresh());
    await settle();

    expect(screen.getByText(/^Couldn't sync/)).toBeVisible();
  });
});

describe('in the Editor', () => {
  test('a save made offline says that it has yet to sync', async () => {
    const { setOnline } = await launchSynced(EDITOR);
    await setOnline(false);
    await typeInto('Title', 'Supper');

    await press('Save');

    expect(screen.getByText("Saved. It syncs when you're online.")).toBeVisible();
  });

  test("another's change shows within five seconds", async () => {
    const { server } = await launchSynced(EDITOR);
    server.store({ ...dinner, title: 'Supper' });

    await settle(5000);

    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Supper');
  });

  test("a draft outlasts another's change, and saving it keeps both", async () => {
    const { server } = await launchSynced(EDITOR);
    await typeInto('Title', 'Supper');
    server.store(chopped);
    await settle(5000);
    expect(screen.getByText(/^Your unsaved changes are safe/)).toBeVisible();

    await press('Save');

    expect(server.schedules.get(dinner.id)?.schedule).toEqual({ ...chopped, title: 'Supper' });
  });

  test.each([
    ['Reload', 'Peel'],
    ['Keep mine', 'Chop'],
  ])('a conflict says "Changed elsewhere", and %s leaves %s', async (choice, name) => {
    const { server, save, namesOnServer } = await launchSynced(EDITOR);
    server.store(renamed(dinner, 'Prep', 'Peel'));
    await save();
    expect(screen.getByText('Changed elsewhere')).toBeVisible();

    await press(choice);

    expect(namesOnServer()).toEqual([[name, 'Roast']]);
    expect(screen.queryByText('Changed elsewhere')).toBeNull();
  });

  test('a dropped link is reported until it is dismissed', async () => {
    const { server, save } = await launchSynced(EDITOR);
    server.store(withoutStep(dinner, 'Prep'));
    await save(linked(dinner, 'Prep', 'Roast'));
    expect(screen.getByText(/^“Roast” lost a link/)).toBeVisible();

    await press('OK');

    expect(screen.queryByText('Changed elsewhere')).toBeNull();
  });
});

describe('in the Library', () => {
  test("a new device doesn't claim that there are no schedules before it knows", async () => {
    const server = createFakeServer();
    server.on('GET /schedules', () => new Promise(() => {}));

    await launchApp({ server, signedIn: true });

    expect(screen.getByLabelText('Loading')).toBeVisible();
    expect(screen.queryByText('No schedules yet')).toBeNull();
  });

  test('a conflict is asked about, with its schedule named', async () => {
    const { server, save } = await launchSynced();
    server.store(renamed(dinner, 'Prep', 'Peel'));

    await save();

    expect(screen.getByText(/version of “Chop” in “Sunday dinner”/)).toBeVisible();
  });

  test('a merge that makes a cycle is marked "Needs fixing"', async () => {
    const { server, save } = await launchSynced();
    server.store(linked(dinner, 'Roast', 'Prep'));

    await save(linked(dinner, 'Prep', 'Roast'));

    expect(screen.getByText('Needs fixing')).toBeVisible();
  });

  test('"Save a copy" moves edits from a deleted schedule to a new one', async () => {
    const { server, save, namesOnServer } = await launchSynced();
    server.schedules.clear();
    await save();

    await press('Save a copy');

    expect(namesOnServer()).toEqual([['Chop', 'Roast']]);
    expect(server.schedules.has(dinner.id)).toBe(false);
    expect(screen.getAllByText('Sunday dinner')).toHaveLength(1);
  });

  test('discarding edits to a deleted schedule asks first', async () => {
    const { server, save } = await launchSynced();
    server.schedules.clear();
    await save();

    await press('Discard');
    await answerDialog('Discard');

    expect(screen.getByText('No schedules yet')).toBeVisible();
  });

  test('a 401 hides the schedules, and says whose they are', async () => {
    const { server, save } = await launchSynced();
    server.on('GET /schedules', refusal('signInNeeded'));

    await save();

    expect(screen.queryByText('Sunday dinner')).toBeNull();
    expect(screen.getByText(/^Sign in as cook@example.com/)).toBeVisible();
  });
});
