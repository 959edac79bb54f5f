import { mailedCode, saved } from '../../test/scenarios';
import { serverForTests } from '../../test/server-for-tests';
import { deleteExpiredRows } from './delete-expired-rows';

const server = serverForTests();

async function rowsAfterCleanUp(table: string) {
  await deleteExpiredRows(server.database);
  return (await server.database.query(`select from ${table}`)).rowCount;
}

test.each([
  ['sessions', 'expires_at = now()'],
  ['email_codes', 'expires_at = now()'],
  ['mutations', 'expires_at = now()'],
  ['rate_limits', 'expire = 0'],
])('rows of %s stay until they expire', async (table, expired) => {
  const user = await server.signIn();
  await Promise.all([saved(user), mailedCode(server, user.email)]);
  expect(await rowsAfterCleanUp(table)).toBeGreaterThan(0);

  await server.database.query(`update ${table} set ${expired}`);

  expect(await rowsAfterCleanUp(table)).toBe(0);
});
