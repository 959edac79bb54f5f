import { hasRight, type Right, type Role } from '@meanwhile/contracts';
import type { Request, Response } from 'express';
import type { Pool } from 'pg';
import { withUserKept } from '../account/users';
import type { Queryable } from '../database/pool';
import { parseId } from '../http/parse-request';
import { Refusal } from '../http/refusal';

/** Who asks, and about which schedule. */
export type Access = { userId: string; scheduleId: string };

/** For a route behind `requireSignIn` whose `:id` is a schedule's. */
export function accessOf(request: Request, response: Response): Access {
  return { userId: response.locals.userId, scheduleId: parseId(request.params.id) };
}

export async function findRole(
  database: Queryable,
  { userId, scheduleId }: Access
): Promise<Role | undefined> {
  const { rows } = await database.query<{ role: Role }>({
    name: 'find-role',
    text: 'select role from user_schedules where user_id = $1 and id = $2',
    values: [userId, scheduleId],
  });
  return rows[0]?.role;
}

export function requireRight(role: Role | undefined, right: Right): void {
  if (!role) throw noSuchSchedule();
  if (!hasRight(role, right)) throw new Refusal('forbidden', `You can't ${right} this schedule.`);
}

/** A stranger gets it too, and so can't tell that the schedule exists. */
export function noSuchSchedule(): Refusal {
  return new Refusal('notFound', 'There is no such schedule.');
}

/**
 * A transaction in which nobody else saves, shares, joins or deletes the schedule.
 * The lock is on the id, since a new schedule has no row to lock.
 */
export function withScheduleLocked<Result>(
  database: Pool,
  { userId, scheduleId }: Access,
  work: (transaction: Queryable) => Promise<Result>
): Promise<Result> {
  return withUserKept(database, userId, async (transaction) => {
    await transaction.query('select pg_advisory_xact_lock(hashtextextended($1, 0))', [scheduleId]);
    return work(transaction);
  });
}

/** Locks the schedule, and does the work only if the user has the right to. */
export function withRight<Result>(
  database: Pool,
  access: Access,
  right: Right,
  work: (transaction: Queryable) => Promise<Result>
): Promise<Result> {
  return withScheduleLocked(database, access, async (transaction) => {
    requireRight(await findRole(transaction, access), right);
    return work(transaction);
  });
}
