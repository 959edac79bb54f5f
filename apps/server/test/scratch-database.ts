import { randomBytes } from 'node:crypto';
import { databaseAdvice } from '../dev/database-advice';
import { localEnvironment } from '../dev/local-environment';
import { runStatement, siblingDatabase } from '../dev/run-statement';

/** A new, empty database on the server that DATABASE_URL names. */
export async function createScratchDatabase() {
  const { DATABASE_URL } = localEnvironment();
  const adminUrl = siblingDatabase(DATABASE_URL, 'postgres');
  const name = `meanwhile_test_${randomBytes(6).toString('hex')}`;
  await runStatement(adminUrl, `create database ${name}`).catch((error: unknown) => {
    throw new Error(databaseAdvice(DATABASE_URL, error));
  });
  return {
    url: siblingDatabase(DATABASE_URL, name),
    drop: () => runStatement(adminUrl, `drop database ${name} with (force)`),
  };
}
