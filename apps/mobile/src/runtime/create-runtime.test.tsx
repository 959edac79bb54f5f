import { act, screen } from '@testing-library/react-native';
import { launchApp } from '../../test/launch-app';

test("a toast's Undo goes when the account changes", async () => {
  const { runtime } = await launchApp({ signedIn: true });
  const action = { label: 'Undo', onPress: jest.fn() };
  act(() => runtime.overlays.showToast({ message: 'Deleted Roast', action }));
  expect(screen.getByRole('button', { name: 'Undo' })).toBeVisible();

  await act(runtime.account.signOut);

  expect(screen.queryByRole('button', { name: 'Undo' })).toBeNull();
});
