import { existsSync, readFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { parseEnv } from 'node:util';
import { type Environment, withoutBlanks } from '../src/settings';

const ENV_FILE = fileURLToPath(new URL('../../../.env', import.meta.url));

/** The environment, then the root `.env`, then a PostgreSQL server on this machine. */
export function localEnvironment(): Environment & { DATABASE_URL: string } {
  const file = existsSync(ENV_FILE) ? readFileSync(ENV_FILE, 'utf8') : '';
  return {
    DATABASE_URL: 'postgres://postgres:postgres@localhost:5432/meanwhile',
    // Trimming also drops the byte order mark that some editors write.
    ...withoutBlanks(parseEnv(file.trim())),
    ...withoutBlanks(process.env),
  };
}
