import { buildSchedule } from '@meanwhile/core/test';
import { screen } from '@testing-library/react-native';
import { createFakeServer, refusal, SIGN_IN_REPLY } from '../../../../test/fake-server';
import { launchApp, press } from '../../../../test/launch-app';

const roast = buildSchedule(
  { Prep: { minutes: 15 }, Roast: { minutes: 75, after: ['Prep'] } },
  { title: 'Roast <b>chicken</b>', notes: 'Serves four' }
);
const JOIN = 'POST /share/abc/join';

function serverWithLink(role) {
  const server = createFakeServer();
  server.on('GET /share/abc', { schedule: roast, role });
  server.on(JOIN, () => {
    server.store(roast, role);
    return server.schedules.get(roast.id);
  });
  return server;
}

function revoke(server) {
  server.on('GET /share/abc', refusal('linkInactive'));
  server.on(JOIN, refusal('linkInactive'));
}

const openLink = (role, options = {}) =>
  launchApp({ url: '/s/abc', server: serverWithLink(role), ...options });

test('a link previews the schedule, with its timeline and notes', async () => {
  await openLink('view');

  expect(screen.getByText('Roast <b>chicken</b>')).toBeOnTheScreen();
  expect(screen.getByText(/1 h 30 · 2 steps/)).toBeOnTheScreen();
  expect(screen.getByRole('img', { name: /Prep/ })).toBeOnTheScreen();
  expect(screen.getByText('Serves four')).toBeOnTheScreen();
});

test('the preview says when each of the first steps starts', async () => {
  await openLink('view');

  expect(screen.getByText('At 15 min · Main')).toBeOnTheScreen();
});

test('check 10: a revoked link is no longer active', async () => {
  const server = serverWithLink('view');
  revoke(server);

  await launchApp({ url: '/s/abc', server });

  expect(screen.getByText('This link is no longer active')).toBeOnTheScreen();
});

test('a link that is revoked during its preview is no longer active on Open', async () => {
  const { server } = await openLink('edit', { signedIn: true });
  revoke(server);

  await press('Open');

  expect(screen.getByText('This link is no longer active')).toBeOnTheScreen();
});

test('offline a link needs a connection, and it loads with one', async () => {
  const { setOnline } = await openLink('view', { online: false });
  expect(screen.getByText('Needs a connection')).toBeOnTheScreen();

  await setOnline(true);

  expect(screen.getByText(roast.title)).toBeOnTheScreen();
});

test('looking at a link joins nothing', async () => {
  const { runtime, server } = await openLink('edit', { signedIn: true });

  expect(server.received(JOIN)).toEqual([]);
  expect(runtime.local.schedules.all()).toEqual([]);
});

test.each(['view', 'edit'])('Open joins with the role %s, and shows the schedule', async (role) => {
  const { runtime, pathname } = await openLink(role, { signedIn: true });

  await press('Open');

  expect(runtime.local.schedules.get(roast.id).role).toBe(role);
  expect(pathname()).toBe(`/schedule/${roast.id}`);
});

test('an owner who follows their own link is told that they have the schedule', async () => {
  await openLink('view', { signedIn: true, schedules: [roast] });

  expect(screen.getByText('This is already in your Library.')).toBeOnTheScreen();
});

test("Save a copy makes a schedule of the visitor's own", async () => {
  const { runtime, pathname } = await openLink('view');

  await press('Save a copy');

  const [{ schedule, role }] = runtime.local.schedules.all();
  expect(role).toBe('owner');
  expect(schedule.id).not.toBe(roast.id);
  expect(pathname()).toBe(`/schedule/${schedule.id}`);
});

test("Save a copy leaves the visitor's unsaved edits to the original alone", async () => {
  const draft = { schedule: { ...roast, title: 'Goose' }, base: roast };
  const { runtime } = await openLink('edit', {
    schedules: [roast],
    prepare: ({ local }) => local.drafts.put(roast.id, draft),
  });

  await press('Save a copy');

  expect(runtime.local.drafts.get(roast.id)).toEqual(draft);
});

test('editing needs sign-in, which returns to the link', async () => {
  const { server, pathname } = await openLink('edit');
  server.on('POST /auth/google', SIGN_IN_REPLY);

  await press('Sign in to edit');
  await press('Continue with Google');

  expect(pathname()).toBe('/s/abc');
  expect(screen.getByRole('button', { name: 'Open' })).toBeOnTheScreen();
});

test("a guest reads a view link's steps, and can't change them", async () => {
  await openLink('view');
  await press('Open');

  await press(/^Roast/);

  expect(screen.getByText('Duration')).toBeOnTheScreen();
  expect(screen.queryByDisplayValue(/Roast/)).toBeNull();
});

test('a guest runs a view link without adding it to their Library', async () => {
  const { runtime, pathname } = await openLink('view');
  await press('Open');

  await press('Run');
  await press('Start now');

  expect(pathname()).toBe(`/run/${runtime.runs.liveOf(roast.id).id}`);
  expect(runtime.local.schedules.all()).toEqual([]);
});
