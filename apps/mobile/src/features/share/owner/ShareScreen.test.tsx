import { buildSchedule } from '@meanwhile/core/test';
import { screen } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';
import { createFakeServer, refusal, SIGN_IN_REPLY } from '../../../../test/fake-server';
import { answerDialog, LAUNCH_AT, launchApp, press, settle } from '../../../../test/launch-app';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn(async () => true) }));

const roast = buildSchedule({ Roast: { minutes: 75 } }, { title: 'Roast chicken' });
const SHARING = `/schedules/${roast.id}/share`;
const link = { id: 'abc', url: 'https://example.com/s/abc', role: 'view', createdAt: LAUNCH_AT };
const baker = {
  userId: 'baker',
  email: 'baker@example.com',
  displayName: 'baker',
  role: 'edit',
  addedAt: LAUNCH_AT,
};

/** A test changes `sharing` as the server would. */
async function openShare({ links = [], collaborators = [], ...options } = {}) {
  const sharing = { links, collaborators };
  const { server = createFakeServer() } = options;
  server.on(`GET ${SHARING}`, () =>
    server.schedules.has(roast.id) ? sharing : refusal('notFound')
  );
  const url = `/schedule/${roast.id}/share`;
  const app = await launchApp({ url, schedules: [roast], signedIn: true, server, ...options });
  return { ...app, sharing };
}

beforeEach(() => jest.mocked(setStringAsync).mockClear());

test.each([
  ['Can view', 'View link'],
  ['Can edit', 'Edit link'],
])('a link made with "%s" is listed as "%s"', async (choice, name) => {
  const { server, sharing } = await openShare();
  server.on(`POST ${SHARING}`, ({ role }) => {
    sharing.links = [{ ...link, role }];
    return sharing.links[0];
  });

  await press(choice, 'tab');
  await press('Create link');

  expect(screen.getByText(name)).toBeOnTheScreen();
});

test('a new link is copied at once', async () => {
  const { server } = await openShare();
  server.on(`POST ${SHARING}`, link);

  await press('Create link');

  expect(setStringAsync).toHaveBeenCalledWith(link.url);
});

test('Copy puts a link on the clipboard', async () => {
  await openShare({ links: [link] });

  await press('Copy: View link');

  expect(setStringAsync).toHaveBeenCalledWith(link.url);
});

test('Send hands a link to the share sheet', async () => {
  const { services } = await openShare({ links: [link] });

  await press('Send: View link');

  expect(services.files.shareText).toHaveBeenCalledWith(link.url);
});

test('a link is revoked after a question', async () => {
  const { server, sharing } = await openShare({ links: [link] });
  server.on('DELETE /share/abc', () => {
    sharing.links = [];
  });

  await press('Revoke: View link');
  await answerDialog('Revoke');

  expect(screen.getByText('No links yet')).toBeOnTheScreen();
});

test('a revocation that fails says so', async () => {
  const { server } = await openShare({ links: [link] });
  server.on('DELETE /share/abc', refusal('unavailable'));

  await press('Revoke: View link');
  await answerDialog('Revoke');

  expect(screen.getByText("Couldn't revoke the link")).toBeOnTheScreen();
});

test('removing a collaborator says that links were revoked too', async () => {
  const { server, sharing } = await openShare({ links: [link], collaborators: [baker] });
  server.on(`DELETE /schedules/${roast.id}/collaborators/baker`, () => {
    Object.assign(sharing, { links: [], collaborators: [] });
    return { revokedLinkIds: [link.id] };
  });

  await press(`Remove ${baker.email}`);
  await answerDialog('Remove');

  expect(screen.getByText('Removed, and 1 link revoked')).toBeOnTheScreen();
  expect(screen.queryByText(baker.email)).toBeNull();
});

test('someone who joins appears while the screen is open', async () => {
  const { sharing } = await openShare();

  sharing.collaborators = [baker];
  await settle(11_000);

  expect(screen.getByText(baker.email)).toBeOnTheScreen();
});

test('offline it needs a connection, and it comes back with one', async () => {
  const { setOnline } = await openShare({ online: false });
  expect(screen.getByText('Needs a connection')).toBeOnTheScreen();

  await setOnline(true);

  expect(screen.getByRole('button', { name: 'Create link' })).toBeOnTheScreen();
});

test('a guest signs in, and returns with the schedule uploaded', async () => {
  const { server } = await openShare({ signedIn: false });
  server.on('POST /auth/google', SIGN_IN_REPLY);

  await press('Sign in');
  await press('Continue with Google');
  await settle(1);

  expect(screen.getByRole('button', { name: 'Create link' })).toBeOnTheScreen();
});

test("a schedule that can't be uploaded says so", async () => {
  const server = createFakeServer();
  server.on('PUT /schedules', refusal('unavailable'));

  await openShare({ server });

  expect(screen.getByText(/hasn't reached your account yet/)).toBeOnTheScreen();
});

test("edits that couldn't go up first are pointed out", async () => {
  const server = createFakeServer();
  async function editWhileSavesFail({ library, sync }) {
    await sync.now();
    server.on('PUT /schedules', refusal('unavailable'));
    await library.save({ ...roast, title: 'Roast duck' });
  }

  await openShare({ server, prepare: editWhileSavesFail });

  expect(screen.getByText(/others still see the version before/)).toBeOnTheScreen();
});

test("an editor can't share", async () => {
  const server = createFakeServer();
  server.store(roast, 'edit');

  await openShare({ server, schedules: [] });

  expect(screen.getByText('Only its owner can share this')).toBeOnTheScreen();
});
