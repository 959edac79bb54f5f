import { applyAction, type Run, startRun } from '@meanwhile/core';
import { buildSchedule, newId } from '@meanwhile/core/test';
import { dinner, endedRun, saved, shared, upload } from '../../test/scenarios';
import { serverForTests } from '../../test/server-for-tests';
import type { TestUser } from '../../test/test-server';

const server = serverForTests();
let user: TestUser;
beforeEach(async () => {
  user = await server.signIn();
});

const minute = (minutes: number) => new Date(Date.UTC(2027, 0, 1, 18, minutes));
const runsOf = async ({ api }: TestUser): Promise<Run[]> => (await api.get('/runs')).body.runs;

/** Prep 10 then Roast 20, paused from 2 to 5, and ended during the roast. */
function abandonedDinner() {
  let run = startRun(dinner(), { id: newId(), at: minute(0).getTime() });
  run = applyAction(run, { kind: 'pause', at: minute(2).getTime() });
  run = applyAction(run, { kind: 'resume', at: minute(5).getTime() });
  return applyAction(run, { kind: 'end', at: minute(20).getTime() });
}

test('an uploaded run reads back as it was sent', async () => {
  const run = abandonedDinner();

  await upload(user, run).expect(204);

  expect(await runsOf(user)).toEqual([run]);
});

test('a run is stored with its outcome', async () => {
  const run = abandonedDinner();

  await upload(user, run);

  const { rows } = await server.database.query('select * from runs where id = $1', [run.id]);
  expect(rows).toMatchObject([
    { state: 'abandoned', ended_at: minute(20), paused_total_sec: '180' },
  ]);
});

test('each step is stored with its planned and actual times', async () => {
  const run = abandonedDinner();

  await upload(user, run);

  const { rows } = await server.database.query(
    'select * from step_runs where run_id = $1 order by planned_start',
    [run.id]
  );
  expect(rows).toMatchObject([
    { state: 'done', planned_start: minute(0), actual_start: minute(0), actual_end: minute(13) },
    { state: 'running', planned_start: minute(10), actual_start: minute(13), actual_end: null },
  ]);
});

test('uploading a run again replaces it', async () => {
  const first = endedRun();
  const second = { ...abandonedDinner(), id: first.id };

  await upload(user, first);
  await upload(user, second).expect(204);

  expect(await runsOf(user)).toEqual([second]);
});

test("a run that reuses the id of another user's leaves that one alone", async () => {
  const run = endedRun();
  await upload(user, run);

  await upload(await server.signIn(), { ...abandonedDinner(), id: run.id }).expect(204);

  expect(await runsOf(user)).toEqual([run]);
});

test("a schedule's owner doesn't see a collaborator's runs of it", async () => {
  const { owner, collaborator, schedule } = await shared(server, 'edit');

  await upload(collaborator, endedRun(schedule)).expect(204);

  expect(await runsOf(owner)).toEqual([]);
});

test('a run outlives its schedule', async () => {
  const run = endedRun(await saved(user));
  await upload(user, run);

  await user.api.delete(`/schedules/${run.schedule.id}`).expect(204);

  expect(await runsOf(user)).toEqual([run]);
});

test("a run that finished by a clock ahead of the server's is taken", async () => {
  await upload(user, startRun(dinner(), { id: newId(), at: Date.now() })).expect(204);
});

test('a run that still waits for a tap is refused', async () => {
  const schedule = buildSchedule({ Serve: { minutes: 1, manual: true } });

  await upload(user, startRun(schedule, { id: newId(), at: 0 })).expect(422);
});

test("a run that doesn't match its schedule is refused", async () => {
  await upload(user, { ...endedRun(), schedule: dinner() }).expect(422);
});
