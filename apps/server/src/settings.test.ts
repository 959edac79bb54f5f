import { readSettings } from './settings';

const REQUIRED = {
  DATABASE_URL: 'postgres://localhost/meanwhile',
  SMTP_URL: 'smtps://mail.example.com',
  MAIL_FROM: 'hello@example.com',
  PUBLIC_URL: 'https://example.com/',
  APP_SECRET: 'x'.repeat(32),
};

test('every faulty setting is named at once', () => {
  expect(() => readSettings({ ...REQUIRED, SMTP_URL: undefined, APP_SECRET: 'short' })).toThrow(
    /SMTP_URL.*APP_SECRET/s
  );
});

test('a blank setting counts as not set', () => {
  expect(readSettings({ ...REQUIRED, PORT: '' }).PORT).toBe(4000);
});

test('the public address loses its final slash', () => {
  expect(readSettings(REQUIRED).PUBLIC_URL).toBe('https://example.com');
});

test("half of Apple's settings are refused", () => {
  expect(() => readSettings({ ...REQUIRED, APPLE_KEY_ID: 'KEY' })).toThrow('APPLE_PRIVATE_KEY');
});
