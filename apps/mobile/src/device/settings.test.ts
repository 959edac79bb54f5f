import Constants from 'expo-constants';
import { readBuildSettings } from './settings';

jest.mock('expo-constants', () => ({ __esModule: true, default: {} }));

function buildWith(extra) {
  Constants.expoConfig = { extra };
  return readBuildSettings();
}

test("a build without the server's address fails, and names the setting", () => {
  expect(() => buildWith({})).toThrow('API_URL');
});

test("a slash after the server's address doesn't matter", () => {
  expect(buildWith({ apiUrl: 'https://example.com/' }).apiUrl).toBe('https://example.com');
});
