import { DatabaseError, escapeIdentifier } from 'pg';
import { runStatement, siblingDatabase } from './run-statement';

const NO_SUCH_DATABASE = '3D000';

export async function ensureDatabase(databaseUrl: string): Promise<void> {
  try {
    await runStatement(databaseUrl, 'select 1');
  } catch (error) {
    if (!(error instanceof DatabaseError && error.code === NO_SUCH_DATABASE)) throw error;
    const name = escapeIdentifier(decodeURI(new URL(databaseUrl).pathname.slice(1)));
    await runStatement(siblingDatabase(databaseUrl, 'postgres'), `create database ${name}`);
  }
}
