import { setTimeout } from 'node:timers/promises';
import { dinner, endedRun, join, linkTo, save, saved, upload } from '../../test/scenarios';
import { serverForTests } from '../../test/server-for-tests';
import type { TestUser } from '../../test/test-server';
import { inTransaction } from '../database/pool';

const server = serverForTests();

type Send = () => PromiseLike<{ status: number }>;

async function countWaiting() {
  const { rowCount } = await server.database.query(
    `select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`
  );
  return rowCount;
}

/** Sends each request as far as the statement's locks let it go, and only then commits. */
async function statusesBehind(statement: string, ...requests: Send[]) {
  const statuses: PromiseLike<number>[] = [];
  await inTransaction(server.database, async (transaction) => {
    await transaction.query(statement);
    for (const send of requests) {
      statuses.push(send().then(({ status }) => status));
      while ((await countWaiting()) !== statuses.length) await setTimeout(10);
    }
  });
  return Promise.all(statuses);
}

const deletionOf = ({ id }: TestUser) => `delete from users where id = '${id}'`;

test("deleting an account waits for the user's save that is under way", async () => {
  const user = await server.signIn();
  const schedule = await saved(user);

  const statuses = await statusesBehind(
    'lock table tracks',
    () => save(user, schedule, 1),
    () => user.api.delete('/account')
  );

  expect(statuses).toEqual([200, 204]);
});

test.each([
  ['a save', (user: TestUser) => save(user, dinner())],
  ['a run', (user: TestUser) => upload(user, endedRun())],
  ['a setting', ({ api }: TestUser) => api.patch('/account').send({ voiceEnabled: false })],
])(
  '%s that arrives while the account is being deleted is asked to sign in',
  async (_what, send) => {
    const user = await server.signIn();

    expect(await statusesBehind(deletionOf(user), () => send(user))).toEqual([401]);
  }
);

test("joining while the owner's account is being deleted finds the link inactive", async () => {
  const [owner, visitor] = [await server.signIn(), await server.signIn()];
  const link = await linkTo(owner, await saved(owner), 'edit');

  expect(await statusesBehind(deletionOf(owner), () => join(visitor, link))).toEqual([410]);
});
