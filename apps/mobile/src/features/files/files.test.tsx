import { buildSchedule } from '@meanwhile/core/test';
import { screen } from '@testing-library/react-native';
import { launchApp, press } from '../../../test/launch-app';

const roast = buildSchedule({ Roast: { minutes: 75 } }, { title: 'Roast chicken' });
const circular = buildSchedule({
  A: { minutes: 1, after: ['B'] },
  B: { minutes: 1, after: ['A'] },
});

const fileOf = (text: string) => ({ sizeBytes: text.length, readText: async () => text });

async function openFile(file, schedules = []) {
  const app = await launchApp({ schedules });
  app.services.files.pickFile.mockResolvedValue(file);
  await press('Open a file');
  return app;
}

test('an opened file is saved and shown in the Editor', async () => {
  const { runtime, pathname } = await openFile(fileOf(JSON.stringify(roast)));

  const [{ schedule }] = runtime.local.schedules.all();
  expect(schedule.title).toBe('Roast chicken');
  expect(pathname()).toBe(`/schedule/${schedule.id}`);
});

test("an old export doesn't overwrite the schedule that it came from", async () => {
  const oldExport = fileOf(JSON.stringify({ ...roast, title: 'Old roast' }));

  const { runtime } = await openFile(oldExport, [roast]);

  expect(runtime.local.schedules.get(roast.id).schedule.title).toBe('Roast chicken');
});

test.each([
  ['is empty', fileOf('\n'), /is empty/],
  ['is cut short', fileOf('{"title":"Ro'), /isn't valid JSON.*Unterminated string/s],
  ['has a trailing comma', fileOf('{"title":"Roast",}'), /isn't valid JSON.*position 17/s],
  ['holds other JSON', fileOf('{"name":"app"}'), /not a schedule/],
  ['holds a cycle', fileOf(JSON.stringify(circular)), /“.” and “.” wait for each other/],
  ['is oversized', { sizeBytes: 5_000_001 }, /larger than 5 MB/],
  ["can't be read", { sizeBytes: 1, readText: () => Promise.reject(new Error()) }, /couldn't read/],
])('a file that %s is refused with its cause', async (_fault, file, cause) => {
  await openFile(file);

  expect(screen.getByText(cause)).toBeVisible();
});

test('export hands the share sheet a file named after the schedule', async () => {
  const { services } = await launchApp({ schedules: [roast] });

  await press('More for Roast chicken');
  await press('Export as a file');

  expect(services.files.shareJsonFile).toHaveBeenCalledWith({
    name: 'Roast chicken.json',
    text: expect.stringContaining('"durationSec": 4500'),
  });
});
