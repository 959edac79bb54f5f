import { buildSchedule } from '@meanwhile/core/test';
import { dinner, shared } from '../../test/scenarios';
import { serverForTests } from '../../test/server-for-tests';

const server = serverForTests();

async function pageOf(schedule = dinner()) {
  const { link } = await shared(server, 'view', schedule);
  const { text, headers } = await server.guest.get(`/s/${link.id}`).expect(200);
  return { link, text, headers };
}

test('the page lists the steps in order', async () => {
  expect((await pageOf()).text).toMatch(/Sunday dinner.*Prep.*\+10 min.*Roast/s);
});

test('the page offers to open the app', async () => {
  const { link, text } = await pageOf();

  expect(text).toContain(`href="meanwhile://s/${link.id}">Open in Meanwhile`);
});

test('markup in any name or note stays text', async () => {
  const markup = '</title><marquee>"{{title}}"';
  const step = { minutes: 5, track: markup, notes: markup, uses: [markup], setting: markup };

  const { text } = await pageOf(
    buildSchedule({ [markup]: step }, { title: markup, notes: markup })
  );

  expect(text).not.toContain('<marquee');
  expect(text).toContain('&lt;/title&gt;&lt;marquee&gt;&quot;{{title}}&quot;');
});

test('the page is not indexed, cached or named to other sites', async () => {
  expect((await pageOf()).headers).toMatchObject({
    'x-robots-tag': 'noindex, nofollow',
    'cache-control': 'no-store',
    'referrer-policy': 'no-referrer',
  });
});

test('the page allows no script', async () => {
  expect((await pageOf()).headers['content-security-policy']).toContain("script-src 'none'");
});

test('a schedule with no steps says so', async () => {
  expect((await pageOf(buildSchedule({}))).text).toContain('no steps yet');
});

test('the page of an unknown link says that it is no longer active', async () => {
  await server.guest.get('/s/unknown').expect(410, /<h1>This link is no longer active/);
});

test('the privacy page says whom to write to', async () => {
  await server.guest.get('/privacy').expect(200, /hello@example\.com/);
});
