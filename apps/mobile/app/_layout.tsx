export { RootLayout as default } from '../src/features/shell/RootLayout';

// A link or an alert that opens the app still has the Library behind it.
export const unstable_settings = { anchor: '(app)/index' };
