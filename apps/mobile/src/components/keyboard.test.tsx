import { buildSchedule } from '@meanwhile/core/test';
import { act, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, Keyboard } from 'react-native';
import { launchApp, press, typeInto } from '../../test/launch-app';

const roast = buildSchedule({ Roast: { minutes: 75 } }, { title: 'Roast chicken' });

test('a toast stands above the keyboard', async () => {
  const { runtime } = await launchApp();
  const endCoordinates = { screenY: 508, height: 336 };
  await act(async () => DeviceEventEmitter.emit('keyboardDidShow', { endCoordinates }));

  act(() => runtime.overlays.showToast({ message: 'Saved' }));

  expect(screen.getByTestId('toast').props.style.bottom).toBeGreaterThan(336);
});

test('a sheet takes the keyboard from the field that it covers', async () => {
  await launchApp({ schedules: [roast] });
  await typeInto('Search schedules', 'roast');
  const dismiss = jest.spyOn(Keyboard, 'dismiss');

  await press('More for Roast chicken');

  expect(dismiss).toHaveBeenCalled();
});
