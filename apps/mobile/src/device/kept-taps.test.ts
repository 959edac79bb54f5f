import { followKeptTaps } from './kept-taps';

const mockStepTaps = { kept: jest.fn(), forget: jest.fn(), addListener: jest.fn() };
jest.mock('../../modules/step-taps', () => ({ requireStepTaps: () => mockStepTaps }));

const kept = { id: 'tap', source: 'activity', target: 'done/run/step', at: 1806 };

async function follow(source, { isStored }) {
  const listener = jest.fn(async () => isStored);
  followKeptTaps(source, listener);
  await new Promise(setImmediate);
  return listener;
}

beforeEach(() => {
  jest.clearAllMocks();
  mockStepTaps.kept.mockReturnValue([kept]);
});

test('a tap from before the launch arrives with its own time, and is then forgotten', async () => {
  const listener = await follow('activity', { isStored: true });

  expect(listener.mock.calls).toEqual([[{ kind: 'done', runId: 'run', stepId: 'step', at: 1806 }]]);
  expect(mockStepTaps.forget).toHaveBeenCalledWith('tap');
});

test("a tap that wasn't stored stays kept", async () => {
  await follow('activity', { isStored: false });
  expect(mockStepTaps.forget).not.toHaveBeenCalled();
});

test('a tap in a running app arrives at once', async () => {
  mockStepTaps.kept.mockReturnValue([]);
  const listener = await follow('activity', { isStored: true });

  mockStepTaps.addListener.mock.lastCall[1](kept);

  expect(listener).toHaveBeenCalledTimes(1);
});

test("an activity's tap doesn't also arrive as an alert's", async () => {
  expect(await follow('alert', { isStored: true })).not.toHaveBeenCalled();
});
