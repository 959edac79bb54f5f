import { once } from 'node:events';
import { createServer, type RequestListener, type Server } from 'node:http';
import { deleteExpiredRows } from './database/delete-expired-rows';
import type { Services } from './services';

const CLEAN_UP_EVERY_MS = 60 * 60 * 1000;
const SHUTDOWN_GRACE_MS = 10_000;

/** Listens until SIGINT or SIGTERM, then lets requests finish and closes the database. */
export async function serve(app: RequestListener, services: Services): Promise<void> {
  const { settings, log, database } = services;
  const stopAsked = new Promise((resolve) => process.on('SIGINT', resolve).on('SIGTERM', resolve));

  const server = createServer(app);
  await once(server.listen(settings.PORT), 'listening');
  log.info({ address: server.address() }, 'Listening');

  const cleanUp = setInterval(() => {
    deleteExpiredRows(database).catch((err: unknown) => log.warn({ err }, 'Clean-up failed'));
  }, CLEAN_UP_EVERY_MS);

  await stopAsked;
  clearInterval(cleanUp);
  await closeServer(server);
  await database.end();
  log.info('Stopped');
}

export async function closeServer(server: Server): Promise<void> {
  const deadline = setTimeout(() => server.closeAllConnections(), SHUTDOWN_GRACE_MS);
  await once(server.close(), 'close');
  clearTimeout(deadline);
}
