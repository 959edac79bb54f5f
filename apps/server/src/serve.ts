import { once } from 'node:events';
import { createServer, type RequestListener, type Server } from 'node:http';
import { HOUR_SEC, SECOND_MS } from '@meanwhile/core';
import { deleteExpiredRows } from './database/delete-expired-rows';
import type { Services } from './services';

const CLEAN_UP_EVERY_MS = HOUR_SEC * SECOND_MS;
const SHUTDOWN_GRACE_MS = 10_000;

/** Resolves once it listens. On SIGINT or SIGTERM it lets requests finish, then lets go of all. */
export async function serve(app: RequestListener, services: Services): Promise<void> {
  const { settings, log, database } = services;
  // At start too, or a server that never stays up for an hour would keep everything.
  await deleteExpiredRows(database);
  const server = createServer(app);
  await once(server.listen(settings.PORT), 'listening');

  const cleanUp = setInterval(() => {
    deleteExpiredRows(database).catch((err: unknown) => log.warn({ err }, 'Clean-up failed'));
  }, CLEAN_UP_EVERY_MS);

  // A promise, because the signal can come twice: from the terminal, and passed on by npm.
  const signalled = new Promise((resolve) => process.on('SIGINT', resolve).on('SIGTERM', resolve));
  void signalled.then(async () => {
    clearInterval(cleanUp);
    await closeServer(server);
    await database.end();
    log.info('Stopped');
  });

  log.info({ address: server.address() }, 'Listening');
}

export async function closeServer(server: Server): Promise<void> {
  const deadline = setTimeout(() => server.closeAllConnections(), SHUTDOWN_GRACE_MS);
  await once(server.close(), 'close');
  clearTimeout(deadline);
}
