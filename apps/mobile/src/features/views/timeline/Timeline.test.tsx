import { buildSchedule, largeSchedule, stepNamed } from '@meanwhile/core/test';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import Svg from 'react-native-svg';
import { passMinutes, PHONE, press, settle } from '../../../../test/launch-app';
import { openLiveView, openView } from '../../../../test/open-view';
import { Canvas } from '../canvas/Canvas';

const dinner = buildSchedule({
  Prep: { minutes: 10, variable: true },
  Roast: { minutes: 20, after: ['Prep'], manual: true },
});

const bar = (name: string | RegExp) => screen.getByLabelText(name);
const roastWidth = () => bar(/^Roast, .* to /).props.style.width;
const canvasProps = () => screen.UNSAFE_getByType(Canvas).props;

async function gesture(name: 'pan' | 'pinch', ...moves) {
  act(() => fireGestureHandler(getByGestureTestId(name), moves));
  await settle();
}

describe('a plan', () => {
  test('a step is named with its start, its end and its marks', async () => {
    await openView('Timeline', dinner);

    expect(bar('Prep, 0 min to 10 min, Main, Variable')).toBeOnTheScreen();
    expect(bar('Roast, 10 min to 30 min, Main, Manual start')).toBeOnTheScreen();
  });

  test('tapping a step opens it', async () => {
    await openView('Timeline', dinner);

    await press(/^Roast, 10 min to/);

    expect(screen.getByDisplayValue('Roast')).toBeOnTheScreen();
  });

  test('a pinch widens the bars', async () => {
    await openView('Timeline', dinner);
    const before = roastWidth();

    await gesture('pinch', { scale: 1 }, { scale: 1 }, { scale: 3 });

    expect(roastWidth()).toBeCloseTo(3 * before);
  });

  test('Zoom in does what a pinch does', async () => {
    await openView('Timeline', dinner);
    const before = roastWidth();

    await press('Zoom in');

    expect(roastWidth()).toBeCloseTo(2 * before);
  });

  test('Fit to screen brings the whole plan back', async () => {
    await openView('Timeline', dinner);
    await press('Zoom in');

    await press('Fit to screen');

    expect(roastWidth()).toBeLessThan((PHONE.width * 20) / 30);
  });
});

describe('300 steps on 20 tracks', () => {
  const drawnSteps = () =>
    screen.getAllByLabelText(/^Step \d+, .* to /).map((step) => step.props.accessibilityLabel);

  test('only the steps near the frame are drawn', async () => {
    await openView('Timeline', largeSchedule());

    expect(drawnSteps().length).toBeLessThan(100);
  });

  test('no SVG is more than two screens wide or high, however far the zoom', async () => {
    await openView('Timeline', largeSchedule());

    await gesture('pinch', { scale: 1 }, { scale: 1 }, { scale: 200 });

    const sizes = screen.UNSAFE_getAllByType(Svg).map(({ props }) => props);
    expect(Math.max(...sizes.map((size) => size.width))).toBe(2 * PHONE.width);
    expect(Math.max(...sizes.map((size) => size.height))).toBe(2 * PHONE.height);
  });

  test('a screen reader pages down to the steps out of sight', async () => {
    await openView('Timeline', largeSchedule());
    const before = drawnSteps();

    fireEvent(bar(/^Timeline of 300 steps/), 'accessibilityAction', {
      nativeEvent: { actionName: 'down' },
    });
    await settle();

    expect(before).not.toContain(drawnSteps().at(-1));
  });
});

describe('a run', () => {
  test('an early Done moves the later bars', async () => {
    const { play } = await openLiveView('Timeline', dinner);
    await passMinutes(6);

    await play({ kind: 'done', stepId: stepNamed(dinner, 'Prep').id });

    expect(bar('Prep, 17:00 to 17:06, Main, Variable, Done')).toBeOnTheScreen();
    expect(bar('Roast, 17:06 to 17:26, Main, Manual start, Ready')).toBeOnTheScreen();
  });

  test('the cursor keeps up with the clock', async () => {
    await openLiveView('Timeline', dinner);

    await passMinutes(3);

    expect(screen.getByLabelText('Now, 17:03')).toBeOnTheScreen();
  });

  test("a second's tick doesn't render the chart again", async () => {
    await openLiveView('Timeline', dinner);
    const drawn = canvasProps();

    await settle(3000);

    expect(canvasProps()).toBe(drawn);
  });

  test('Now is offered from a pan until it is tapped', async () => {
    await openLiveView('Timeline', dinner);

    await gesture('pan', { translationX: -30 });
    await press('Now');

    expect(screen.queryByRole('button', { name: 'Now' })).toBeNull();
  });
});
