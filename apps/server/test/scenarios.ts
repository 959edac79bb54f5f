import type { LinkRole, ShareLink } from '@meanwhile/contracts';
import { applyAction, type Run, type Schedule, startRun } from '@meanwhile/core';
import { buildSchedule, newId } from '@meanwhile/core/test';
import type { TestServer, TestUser } from './test-server';

export const dinner = (fields: Partial<Schedule> = {}) =>
  buildSchedule(
    { Prep: { minutes: 10 }, Roast: { minutes: 20, after: ['Prep'], uses: ['Oven'] } },
    fields
  );

export const save = (user: TestUser, schedule: Schedule, baseVersion = 0, mutationId = newId()) =>
  user.api.put('/schedules').send({ schedule, baseVersion, mutationId });

/** Saves a new schedule, as version 1. */
export async function saved(user: TestUser, schedule = dinner()) {
  await save(user, schedule).expect(200);
  return schedule;
}

export function endedRun(schedule = dinner()) {
  const run = startRun(schedule, { id: newId(), at: Date.parse('2027-01-01T18:00Z') });
  return applyAction(run, { kind: 'end', at: Date.parse('2027-01-01T18:15Z') });
}

export const upload = (user: TestUser, run: Run) => user.api.put('/runs').send({ run });

export async function linkTo(owner: TestUser, { id }: Schedule, role: LinkRole) {
  const { body } = await owner.api.post(`/schedules/${id}/share`).send({ role }).expect(200);
  return body as ShareLink;
}

export const join = (user: TestUser, link: ShareLink) => user.api.post(`/share/${link.id}/join`);

/** A schedule with one link, and one collaborator who joined by it. */
export async function shared(server: TestServer, role: LinkRole, schedule = dinner()) {
  const [owner, collaborator] = [await server.signIn(), await server.signIn()];
  const link = await linkTo(owner, await saved(owner, schedule), role);
  await join(collaborator, link).expect(200);
  return { owner, collaborator, schedule, link };
}

export async function mailedCode(server: TestServer, email: string) {
  await server.guest.post('/auth/email/code').send({ email }).expect(204);
  return server.mailbox.lastCodeFor(email);
}

/** Sends requests all at once, and counts the replies by status. */
export async function statusesOf(times: number, send: () => PromiseLike<{ status: number }>) {
  const counts: Record<number, number> = {};
  for (const { status } of await Promise.all(Array.from({ length: times }, send))) {
    counts[status] = (counts[status] ?? 0) + 1;
  }
  return counts;
}
