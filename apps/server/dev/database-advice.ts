import { DatabaseError } from 'pg';

/** What went wrong and what to do about it, without the address's password. */
export function databaseAdvice(databaseUrl: string, error: unknown): string {
  const reason = error instanceof DatabaseError ? error.message : 'nothing answers there';
  return [
    `Can't use PostgreSQL at ${new URL(databaseUrl).host}: ${reason}.`,
    'Start it, or set DATABASE_URL in .env to a role that may create databases (see .env.example).',
  ].join('\n');
}
