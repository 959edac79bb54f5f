import { createScratchDatabase } from '../../test/scratch-database';
import { createLog } from '../log';
import { migrate } from './migrate';

test('two servers can migrate one database at once, without complaint', async () => {
  const complaints: string[] = [];
  const log = createLog('warn', { write: (line) => complaints.push(line) });
  const { url, drop } = await createScratchDatabase();

  await Promise.all([migrate(url, log), migrate(url, log)]).finally(drop);

  expect(complaints).toEqual([]);
});
