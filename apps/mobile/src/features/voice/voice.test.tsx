import { UTTERANCE_PAUSE_MS } from '@meanwhile/core';
import { buildSchedule } from '@meanwhile/core/test';
import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { Linking } from 'react-native';
import { leaveApp, returnToApp } from '../../../test/app-state';
import { answerDialog, passMinutes, press, settle } from '../../../test/launch-app';
import { launchRun, topCard } from '../../../test/launch-run';

const circuit = buildSchedule({
  Squats: { minutes: 1, variable: true },
  Skip: { minutes: 1, variable: true, after: ['Squats'] },
  Plank: { minutes: 1, variable: true, after: ['Skip'] },
});
const timed = buildSchedule({ Sprint: { minutes: 1 }, Walk: { minutes: 1, after: ['Sprint'] } });

const mic = () => screen.getByRole('switch', { name: 'Voice control' });
const toggleMic = () => press('Voice control', 'switch');
const expectRunning = (name) => expect(topCard()).toHaveTextContent(new RegExp(`^Running${name}`));

async function launchListening(schedule = circuit) {
  const app = await launchRun(schedule);
  const { speech } = app.services;
  await toggleMic();
  async function hear(words, options = { isFinal: true }) {
    act(() => speech.hear(words, options));
    await settle();
  }
  return { ...app, speech, hear };
}

test('check 7: with permission denied, the toggle turns off and explains', async () => {
  const { services } = await launchRun(circuit);
  services.speech.readiness = 'denied';

  await toggleMic();

  expect(screen.getByText(/Allow the microphone and speech recognition/)).toBeOnTheScreen();
  await answerDialog('Open settings');
  expect(Linking.openSettings).toHaveBeenCalled();
  expect(mic()).not.toBeChecked();
});

test("a device that can't recognise speech by itself says so, and doesn't listen", async () => {
  const { services } = await launchRun(circuit);
  services.speech.readiness = 'unavailable';

  await toggleMic();

  expect(screen.getByText(/sends no audio anywhere/)).toBeOnTheScreen();
  expect(services.speech.isListening()).toBe(false);
});

test('what was heard shows with an Undo', async () => {
  const { hear } = await launchListening();
  await hear('squats done');
  expect(screen.getByText('“squats done”')).toBeOnTheScreen();

  await press('Undo');

  expectRunning('Squats');
});

test.each([
  ['follows', ['Done.']],
  ['never comes', []],
])('two interim "done" finish one step when a final result %s', async (_when, finals) => {
  const { hear } = await launchListening();

  await hear('done', { isFinal: false });
  await hear('done', { isFinal: false });
  await settle(UTTERANCE_PAUSE_MS);
  for (const final of finals) await hear(final);

  expectRunning('Skip');
});

test(`"it's not done" finishes nothing`, async () => {
  const { hear } = await launchListening();
  await hear("it's not done");
  expectRunning('Squats');
});

test('"done" just before a step ends by itself leaves the next one running', async () => {
  const { hear } = await launchListening(timed);
  await passMinutes(59 / 60);
  await settle(500);

  await hear('done', { isFinal: false });
  await settle(UTTERANCE_PAUSE_MS);

  expectRunning('Walk');
});

test('"undo" takes the last command back', async () => {
  const { hear } = await launchListening();
  await hear('next');
  await hear('undo');
  expectRunning('Squats');
});

test('a recognizer that stops by itself is restarted', async () => {
  const { speech, hear } = await launchListening();

  act(() => speech.stopByItself());
  await settle(1000);
  await hear('done');

  expectRunning('Skip');
});

test('a recognizer that keeps stopping leaves the mic off, and says so', async () => {
  const { speech } = await launchListening();

  for (let stops = 0; stops < 3; stops += 1) {
    act(() => speech.stopByItself());
    await settle(1000);
  }

  expect(mic()).not.toBeChecked();
  expect(speech.isListening()).toBe(false);
  expect(screen.getByText(/Voice control stopped/)).toBeOnTheScreen();
});

test('listening rests while the app is away', async () => {
  const { speech } = await launchListening();

  await leaveApp();
  expect(speech.isListening()).toBe(false);
  await returnToApp();
  expect(speech.isListening()).toBe(true);
});

test('leaving Run turns the microphone off', async () => {
  const { speech } = await launchListening();
  act(() => router.replace('/'));
  await settle();
  expect(speech.isListening()).toBe(false);
});

test('turning the voice setting off takes the microphone away', async () => {
  const { speech, runtime } = await launchListening();

  await act(() => runtime.preferences.change({ voiceEnabled: false }));

  expect(screen.queryByRole('switch')).not.toBeOnTheScreen();
  expect(speech.isListening()).toBe(false);
});

describe('spoken cues', () => {
  async function launchWithCues(schedule) {
    const app = await launchListening(schedule);
    await act(() => app.runtime.preferences.change({ spokenCuesEnabled: true }));
    return app;
  }

  test('are off by default', async () => {
    const { speech, hear } = await launchListening();
    await hear('done');
    expect(speech.spoken).toEqual([]);
  });

  test('name each step as it starts, and then the end of the run', async () => {
    const { speech } = await launchWithCues(timed);

    await passMinutes(1);
    await settle(1000);
    await passMinutes(1);
    await settle(1000);

    expect(speech.spoken).toEqual(['Walk', "That's everything"]);
  });

  test('are not obeyed when the microphone hears them', async () => {
    const { speech, hear } = await launchWithCues(circuit);
    await hear('done');
    expect(speech.spoken).toEqual(['Skip']);

    await hear('Skip');

    expectRunning('Skip');
  });
});
