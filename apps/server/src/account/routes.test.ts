import { copySchedule } from '@meanwhile/core';
import { newId } from '@meanwhile/core/test';
import {
  endedRun,
  join,
  linkTo,
  mailedCode,
  save,
  saved,
  shared,
  upload,
} from '../../test/scenarios';
import { serverForTests } from '../../test/server-for-tests';
import { hmac } from '../hmac';

const server = serverForTests();

async function tablesMentioning(traces: string[]) {
  const { rows: tables } = await server.database.query(
    `select tablename from pg_tables where schemaname = 'public'`
  );
  const mentioning: string[] = [];
  const others: string[] = [];
  for (const { tablename } of tables) {
    const { rows } = await server.database.query(`select * from ${tablename}`);
    const found = traces.some((trace) => JSON.stringify(rows).includes(trace));
    (found ? mentioning : others).push(tablename);
  }
  return { mentioning, others };
}

/** A user who has used every feature, and each value by which a row could be tied to them. */
async function busyUser() {
  const { owner: user, schedule } = await shared(server, 'edit');
  const theirs = await shared(server, 'edit');
  const deleted = await saved(user);
  await join(user, theirs.link);
  await save(user, theirs.schedule, 1);
  await user.api.delete(`/schedules/${deleted.id}`);
  await upload(user, endedRun(schedule));
  await user.api.post('/ai/generate').send({ prompt: 'Warm up 5 min, then run 20 min' });
  await mailedCode(server, user.email);
  await server.database.query(`insert into identities values ('google', 'busy', $1)`, [user.id]);

  const hmacs = [user.id, user.email].map((value) => hmac(server.settings, value));
  return { user, traces: [user.id, user.email, ...hmacs, schedule.id, deleted.id] };
}

test('a changed setting reaches another device, and leaves the other setting alone', async () => {
  const phone = await server.signIn();
  const tablet = await server.signIn(phone.email);

  await phone.api.patch('/account').send({ voiceEnabled: false });

  const { body } = await tablet.api.get('/account');
  expect(body.user).toMatchObject({ voiceEnabled: false, notifyEnabled: true });
});

test("deleting an account leaves no row of the user's in any table", async () => {
  const { user, traces } = await busyUser();
  expect((await tablesMentioning(traces)).others).toEqual(['migrations']);

  await user.api.delete('/account').expect(204);

  expect((await tablesMentioning(traces)).mentioning).toEqual([]);
});

test('deleting an account signs out every device', async () => {
  const phone = await server.signIn();
  const tablet = await server.signIn(phone.email);

  await phone.api.delete('/account');

  await tablet.api.get('/schedules').expect(401);
});

test('check 11: signing in again after deletion finds no schedules', async () => {
  const user = await server.signIn();
  await Promise.all([saved(user), saved(user), saved(user)]);

  await user.api.delete('/account');

  const returned = await server.signIn(user.email);
  await returned.api.get('/schedules').expect({ schedules: [] });
});

test("deleting the owner's account ends their links", async () => {
  const owner = await server.signIn();
  const link = await linkTo(owner, await saved(owner), 'view');

  await owner.api.delete('/account');

  await server.guest.get(`/share/${link.id}`).expect(410);
});

test("other people's copies survive the owner's account", async () => {
  const { owner, collaborator, schedule } = await shared(server, 'view');
  const copy = await saved(collaborator, copySchedule(schedule, newId));

  await owner.api.delete('/account');

  await collaborator.api.get(`/schedules/${copy.id}`).expect(200);
});

test("an editor's changes survive the editor's account", async () => {
  const { owner, collaborator, schedule } = await shared(server, 'edit');
  await save(collaborator, { ...schedule, title: 'Edited' }, 1);

  await collaborator.api.delete('/account');

  const { body } = await owner.api.get(`/schedules/${schedule.id}`);
  expect(body.schedule.title).toBe('Edited');
});
