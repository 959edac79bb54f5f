import { runStatement } from '../../dev/run-statement';
import { saved } from '../../test/scenarios';
import { serverForTests } from '../../test/server-for-tests';
import { inTransaction } from './pool';

const server = serverForTests();

/** What a restart of the database does to the server's connections. */
const cutConnections = () =>
  runStatement(
    server.settings.DATABASE_URL,
    `select pg_terminate_backend(pid, 5000) from pg_stat_activity
     where datname = current_database() and usename = current_user and pid <> pg_backend_pid()`
  );

test('the server carries on after losing its idle connections', async () => {
  const user = await server.signIn();
  const { id } = await saved(user);

  await cutConnections();

  await user.api.get(`/schedules/${id}`).expect(200);
});

test('the server carries on after losing a connection in mid-transaction', async () => {
  await expect(inTransaction(server.database, cutConnections)).rejects.toThrow(/connection/i);

  await server.guest.get('/health').expect(200);
});

test('a transaction that throws changes nothing', async () => {
  const user = await server.signIn();

  const failing = inTransaction(server.database, async (transaction) => {
    await transaction.query('delete from users');
    throw new Error('Halfway');
  });

  await expect(failing).rejects.toThrow('Halfway');
  await user.api.get('/account').expect(200);
});
