import { newId } from '@meanwhile/core/test';
import { endedRun, join, linkTo, shared } from '../../test/scenarios';
import { serverForTests } from '../../test/server-for-tests';

const server = serverForTests();

const CALLERS = ['owner', 'editor', 'viewer', 'removed', 'stranger', 'guest'] as const;

/** A schedule with a view link, and one of each kind of caller. */
async function newScene() {
  const { owner, collaborator: removed, schedule } = await shared(server, 'edit');
  const path = `/schedules/${schedule.id}`;
  await owner.api.delete(`${path}/collaborators/${removed.id}`).expect(200);

  const [editor, viewer, other] = [
    await server.signIn(),
    await server.signIn(),
    await server.signIn(),
  ];
  const link = await linkTo(owner, schedule, 'view');
  await join(editor, await linkTo(owner, schedule, 'edit'));
  await join(viewer, link);
  await join(other, link);

  const guest = { id: newId(), api: server.guest };
  const callers = { owner, editor, viewer, removed, stranger: await server.signIn(), guest };
  return { callers, schedule, link, other };
}

// The statuses are in the order of CALLERS.
const TABLE = [
  ['get', '/schedules', [200, 200, 200, 200, 200, 401], {}],
  ['post', '/schedules/batch', [200, 200, 200, 200, 200, 401], { ids: [] }],
  ['get', '/schedules/:id', [200, 200, 200, 404, 404, 401], {}],
  ['put', '/schedules', [200, 200, 403, 404, 404, 401], { baseVersion: 1 }],
  ['put', '/schedules', [409, 409, 403, 404, 404, 401], { baseVersion: 0 }],
  ['put', '/schedules', [409, 409, 403, 404, 404, 401], { baseVersion: 7 }],
  ['delete', '/schedules/:id', [204, 403, 403, 404, 404, 401], {}],
  ['get', '/schedules/:id/share', [200, 403, 403, 404, 404, 401], {}],
  ['post', '/schedules/:id/share', [200, 403, 403, 404, 404, 401], { role: 'edit' }],
  ['delete', '/schedules/:id/collaborators/:other', [200, 403, 403, 404, 404, 401], {}],
  ['delete', '/schedules/:id/collaborators/:self', [403, 200, 200, 404, 404, 401], {}],
  ['post', '/ai/generate', [200, 200, 200, 200, 200, 401], { prompt: 'Run for 20 minutes' }],
  ['get', '/import/search?tab=meals&q=soup', [200, 200, 200, 200, 200, 200], {}],
  ['get', '/s/:link', [200, 200, 200, 200, 200, 200], {}],
  ['get', '/share/:link', [200, 200, 200, 200, 200, 200], {}],
  ['post', '/share/:link/join', [200, 200, 200, 200, 200, 401], {}],
  ['delete', '/share/:link', [204, 403, 403, 404, 404, 401], {}],
  ['get', '/runs', [200, 200, 200, 200, 200, 401], {}],
  ['put', '/runs', [204, 204, 204, 204, 204, 401], {}],
  ['get', '/account', [200, 200, 200, 200, 200, 401], {}],
  ['patch', '/account', [200, 200, 200, 200, 200, 401], {}],
  ['delete', '/account', [204, 204, 204, 204, 204, 401], {}],
] as const;

test.each(TABLE)('%s %s answers %j, given %j', async (method, route, expected, fields) => {
  async function statusFor(name: (typeof CALLERS)[number]) {
    const { callers, schedule, link, other } = await newScene();
    const path = route
      .replace(':id', schedule.id)
      .replace(':link', link.id)
      .replace(':other', other.id)
      .replace(':self', callers[name].id);
    const body = { schedule, run: endedRun(schedule), mutationId: newId(), ...fields };
    return (await callers[name].api[method](path).send(body)).status;
  }

  expect(await Promise.all(CALLERS.map(statusFor))).toEqual(expected);
});
