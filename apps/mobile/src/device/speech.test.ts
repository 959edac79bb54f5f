import { speak } from 'expo-speech';
import { ExpoSpeechRecognitionModule } from 'expo-speech-recognition';
import { createDeviceSpeech } from './speech';

let mockOnDevice: string[];

jest.mock('expo-speech', () => ({ speak: jest.fn() }));
jest.mock('expo-speech-recognition', () => ({
  ExpoSpeechRecognitionModule: Object.assign(new (require('expo').EventEmitter)(), {
    start: jest.fn(),
    abort: jest.fn(),
    requestPermissionsAsync: jest.fn(),
    getSupportedLocales: async () => ({ locales: ['en-GB'], installedLocales: mockOnDevice }),
  }),
}));
jest.mock('../../modules/speech-support', () => ({
  requireSpeechSupport: () => ({
    recognizesOnDevice: (tag) => mockOnDevice.includes(tag),
    allowAlertsWhileRecording: jest.fn(),
  }),
}));

const recognizer = jest.mocked(ExpoSpeechRecognitionModule);

async function listen() {
  const speech = createDeviceSpeech();
  const handlers = { hints: ['done'], onResult: jest.fn(), onEnd: jest.fn() };
  await speech.prepare();
  return { ...handlers, stop: speech.listen(handlers) };
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  mockOnDevice = ['en-US', 'en-GB'];
  recognizer.requestPermissionsAsync.mockResolvedValue({ granted: true });
});

test.each([
  ['en-GB', ['en-US', 'en-GB']],
  ['en-US', ['de-DE', 'en-US']],
])('a British phone listens in %s when the device has %j', async (lang, onDevice) => {
  mockOnDevice = onDevice;
  await listen();
  expect(recognizer.start.mock.lastCall).toMatchObject([
    { lang, requiresOnDeviceRecognition: true },
  ]);
});

test('without English on the device, the microphone is never asked for', async () => {
  mockOnDevice = ['de-DE'];

  expect(await createDeviceSpeech().prepare()).toBe('unavailable');
  expect(recognizer.requestPermissionsAsync).not.toHaveBeenCalled();
});

test('a refused permission is reported as denied', async () => {
  recognizer.requestPermissionsAsync.mockResolvedValue({ granted: false });
  expect(await createDeviceSpeech().prepare()).toBe('denied');
});

test('the likeliest transcript is passed on', async () => {
  const { onResult } = await listen();
  recognizer.emit('result', { isFinal: false, results: [{ transcript: 'done' }] });
  expect(onResult).toHaveBeenCalledWith('done', false);
});

test.each([
  ['no-speech', undefined],
  ['not-allowed', 'denied'],
  ['service-not-allowed', 'unavailable'],
])('an end after the error %s gives the refusal %s', async (error, refusal) => {
  const { onEnd } = await listen();

  recognizer.emit('error', { error });
  recognizer.emit('end', null);

  expect(onEnd.mock.calls).toEqual([[refusal]]);
});

test('an end that was asked for is not reported', async () => {
  const { onEnd, stop } = await listen();

  stop();
  recognizer.emit('end', null);

  expect(recognizer.abort).toHaveBeenCalled();
  expect(onEnd).not.toHaveBeenCalled();
});

test("a cue that can't be spoken is over all the same", async () => {
  jest.mocked(speak).mockImplementation((_text, { onError }) => onError(new Error('No voice')));
  await expect(createDeviceSpeech().speak('Potatoes')).resolves.toBeUndefined();
});
