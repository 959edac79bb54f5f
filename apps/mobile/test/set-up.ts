import 'react-native-gesture-handler/jestSetup';
import { Dimensions, View } from 'react-native';

jest.mock('react-native-worklets', () => require('react-native-worklets/lib/module/mock'));

jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock')
);

jest.mock('expo-crypto', () => {
  const { createHash, randomUUID } = require('node:crypto');
  return {
    ...jest.requireActual('expo-crypto'),
    randomUUID,
    digestStringAsync: async (algorithm: string, text: string) =>
      createHash(algorithm).update(text).digest('hex'),
  };
});

jest.mock('expo-localization', () => ({
  getLocales: () => [{ languageTag: 'en-GB' }],
  getCalendars: () => [{ uses24hourClock: true }],
}));

// The dropdown's library names this component for a modal that the app never shows.
const { warn } = console;
console.warn = (message, ...details) => {
  if (!String(message).startsWith('SafeAreaView has been deprecated')) warn(message, ...details);
};

// Nothing is laid out in tests, so a view that measures itself fills the window.
jest.mocked(View.prototype.measure).mockImplementation((report) => {
  const { width, height } = Dimensions.get('window');
  report(0, 0, width, height, 0, 0);
});
