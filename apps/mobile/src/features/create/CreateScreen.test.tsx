import { EXAMPLE_PROMPTS } from '@meanwhile/contracts';
import { buildSchedule } from '@meanwhile/core/test';
import { act, screen } from '@testing-library/react-native';
import { refusal, SIGN_IN_REPLY } from '../../../test/fake-server';
import { answerDialog, launchApp, press, settle, typeInto } from '../../../test/launch-app';

const GENERATE = 'POST /ai/generate';
const PROMPT = 'roast chicken with two sides';
const REPLY = {
  schedule: buildSchedule({ Roast: { minutes: 75 } }, { title: 'Roast chicken' }),
  assumptions: ['Chose roast potatoes and green beans.'],
  unrecognised: [],
};

const slowReply = () => new Promise((resolve) => setTimeout(resolve, 5000, REPLY));
const promptField = () => screen.getByLabelText('Description');

async function writePrompt(reply: unknown = REPLY, options = {}) {
  const app = await launchApp({ url: '/create', signedIn: true, ...options });
  app.server.on(GENERATE, reply);
  await typeInto('Description', PROMPT);
  return app;
}

async function sendPrompt(reply?: unknown, options = {}) {
  const app = await writePrompt(reply, options);
  await press('Generate');
  return app;
}

describe('writing', () => {
  test.each([
    [9, 'At least 10 characters'],
    [2001, 'Too long to send'],
  ])("%i characters can't be sent, and the counter says why", async (count, reason) => {
    await writePrompt();

    await typeInto('Description', 'a'.repeat(count));

    expect(screen.getByText(reason)).toBeVisible();
    expect(screen.getByRole('button', { name: 'Generate' })).toBeDisabled();
  });

  test('the counter skips outer spaces and counts an emoji once, as the server does', async () => {
    await writePrompt();

    await typeInto('Description', ` ${'🍗'.repeat(2000)}\n`);

    expect(screen.getByText('2,000 / 2,000')).toBeVisible();
    expect(screen.getByRole('button', { name: 'Generate' })).toBeEnabled();
  });

  test('tapping an example fills the prompt', async () => {
    await launchApp({ url: '/create' });

    await press(EXAMPLE_PROMPTS[0]);

    expect(promptField()).toHaveDisplayValue(EXAMPLE_PROMPTS[0]);
  });

  test.each([
    ['an example', EXAMPLE_PROMPTS[0]],
    ['going back', 'Back'],
  ])('%s asks before it loses what was written', async (_way, button) => {
    await writePrompt();

    await press(button);
    await answerDialog('Cancel');

    expect(promptField()).toHaveDisplayValue(PROMPT);
  });

  test('a start time is sent as a time of day', async () => {
    const { server } = await writePrompt();

    await press('Start time');
    await typeInto('Start time', '2027-03-01T18:30');
    await press('Generate');

    expect(server.received(GENERATE)).toEqual([{ prompt: PROMPT, startTime: '18:30' }]);
  });

  test("a start time that was removed isn't sent", async () => {
    const { server } = await writePrompt();

    await press('Start time');
    await press('Remove start time');
    await press('Generate');

    expect(server.received(GENERATE)).toEqual([{ prompt: PROMPT }]);
  });
});

describe('sending', () => {
  test('progress shows until the draft opens', async () => {
    await sendPrompt(slowReply);
    expect(screen.getByRole('progressbar', { name: 'Building your schedule' })).toBeVisible();

    await settle(5000);

    expect(screen.getByText(/Chose roast potatoes and green beans/)).toBeVisible();
  });

  test('a reply that comes after Stop opens nothing', async () => {
    const { pathname } = await sendPrompt(slowReply);

    await press('Stop');
    await settle(5000);

    expect(pathname()).toBe('/create');
  });

  test('discarding the draft leads back to the prompt', async () => {
    await sendPrompt();

    await press('Back');
    await answerDialog('Discard');

    expect(promptField()).toHaveDisplayValue(PROMPT);
  });

  test('once the draft is saved, Back leads straight to the Library', async () => {
    const { pathname } = await sendPrompt();

    await press('Save');
    await press('Back');

    expect(pathname()).toBe('/');
  });
});

describe('failing', () => {
  test("a prompt that isn't understood is kept for rephrasing", async () => {
    await sendPrompt(refusal('notUnderstood'));

    expect(screen.getByText("Couldn't build a schedule from that, try rephrasing")).toBeVisible();
    expect(promptField()).toHaveDisplayValue(PROMPT);
  });

  test('a prompt that asks for too much is told the limit', async () => {
    const problem = { code: 'tooMany', field: 'steps', items: [], limit: 300 };

    await sendPrompt(refusal('notUnderstood', { problems: [problem] }));

    expect(screen.getByText(/at most 300/)).toBeVisible();
  });

  test('Retry sends the prompt again', async () => {
    const { server, pathname } = await sendPrompt(refusal('internal'));

    server.on(GENERATE, REPLY);
    await press('Retry');

    expect(pathname()).toBe(`/schedule/${REPLY.schedule.id}`);
  });

  test('the daily limit says when it resets', async () => {
    const retryAt = Date.parse('2027-03-02T11:00');

    await sendPrompt(refusal('dailyLimit', { retryAt }), { now: Date.parse('2027-03-01T17:00') });

    expect(screen.getByText(/It resets tomorrow at 11:00\. You can still import/)).toBeVisible();
  });

  test('offline, the prompt waits for a connection', async () => {
    const { setOnline } = await writePrompt(REPLY, { online: false });
    expect(screen.getByText('Needs a connection')).toBeVisible();

    await setOnline(true);

    expect(screen.queryByText('Needs a connection')).toBeNull();
    expect(screen.getByRole('button', { name: 'Generate' })).toBeEnabled();
  });

  test("a server that can't be reached needs a connection too", async () => {
    const { server } = await writePrompt();

    server.reachable = false;
    await press('Generate');

    expect(screen.getByText('Needs a connection')).toBeVisible();
  });

  test('a guest is taken to sign in, and comes back to their prompt', async () => {
    const { runtime, pathname } = await sendPrompt(REPLY, { signedIn: false });
    expect(pathname()).toBe('/sign-in');

    await act(() => runtime.account.signIn(SIGN_IN_REPLY));
    await settle();

    expect(promptField()).toHaveDisplayValue(PROMPT);
  });

  test('a lapsed sign-in asks for a new one, and keeps the prompt', async () => {
    await sendPrompt(refusal('signInNeeded'));

    expect(screen.getByRole('button', { name: 'Sign in' })).toBeVisible();
    expect(promptField()).toHaveDisplayValue(PROMPT);
  });
});
