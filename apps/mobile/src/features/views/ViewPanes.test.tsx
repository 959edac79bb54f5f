import { buildSchedule, largeSchedule } from '@meanwhile/core/test';
import { act, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { PHONE, press, TABLET } from '../../../test/launch-app';
import { openView } from '../../../test/open-view';

const dinner = buildSchedule({
  Prep: { minutes: 10, notes: 'Pat it dry' },
  Roast: { minutes: 20, after: ['Prep'], uses: ['Oven'], setting: '180 °C' },
  Bread: { minutes: 20, track: 'Sides', uses: ['Oven'] },
  Carve: { minutes: 5, after: ['Roast'], lag: 5 },
});

const button = (name: string | RegExp) => screen.queryByRole('button', { name });

describe('panes', () => {
  test('a phone shows a view in place of the steps', async () => {
    await openView('Timeline', dinner);

    expect(button('Add track')).toBeNull();
  });

  test('a tablet shows the view beside the steps', async () => {
    await openView('Timeline', dinner, { window: TABLET });

    expect(button('Add track')).toBeOnTheScreen();
    expect(screen.queryByRole('tab', { name: 'Steps' })).toBeNull();
  });

  test('a view on a tablet can be expanded over the steps', async () => {
    await openView('DAG', dinner, { window: TABLET });

    await press('Expand the view');

    expect(button('Add track')).toBeNull();
  });

  test('a phone turned sideways is still a phone', async () => {
    await openView('Resource', dinner, { window: { width: 844, height: 390 } });

    expect(screen.getByText('Peak')).toBeOnTheScreen();
  });

  test('the chosen view stays when a tablet goes into a narrow split view', async () => {
    await openView('Itinerary', dinner, { window: TABLET });

    act(() => Dimensions.set({ window: { ...PHONE, scale: 2, fontScale: 1 } }));

    expect(screen.getByRole('tab', { name: 'Itinerary' })).toBeSelected();
  });

  test('a schedule with no steps says what to do', async () => {
    await openView('Timeline', { ...dinner, steps: [] });

    expect(screen.getByText('Add a step, and the plan appears here.')).toBeOnTheScreen();
  });
});

describe('Itinerary', () => {
  test('a plan is timed as if it started now', async () => {
    await openView('Itinerary', dinner);

    expect(screen.getByText('17:00 to 17:50')).toBeOnTheScreen();
  });

  test('a plan with a usual finish is timed to end then', async () => {
    await openView('Itinerary', { ...dinner, anchor: { kind: 'finish', time: '19:00' } });

    expect(screen.getByText('18:10 to 19:00')).toBeOnTheScreen();
  });

  test('steps after midnight come under the next day', async () => {
    await openView(
      'Itinerary',
      buildSchedule({ Prove: { minutes: 900 }, Bake: { minutes: 30, after: ['Prove'] } })
    );

    expect(screen.getByRole('heading', { name: 'Tomorrow' })).toBeOnTheScreen();
  });

  test('it is shared as text, with resources and notes', async () => {
    const { services } = await openView('Itinerary', dinner);

    await press('Share as text');

    expect(services.files.shareText.mock.lastCall[0].split('\n')).toEqual([
      'Sunday dinner (50 min)',
      '',
      expect.stringMatching(/^Mon,? 1 Mar 2027$/),
      '17:00  Prep (10 min · Main)',
      '    Pat it dry',
      '17:10  Roast (20 min · Main · Oven 180 °C)',
      '17:30  Bread (20 min · Sides · Oven)',
      '17:35  Carve (5 min · Main)',
    ]);
  });

  test('a share that fails says so', async () => {
    const { services } = await openView('Itinerary', dinner);
    services.files.shareText.mockRejectedValue(new Error('No share sheet'));

    await press('Share as text');

    expect(screen.getByText("Couldn't share the itinerary. Try again.")).toBeOnTheScreen();
  });
});

describe('DAG', () => {
  test('a phone lists what each step waits for', async () => {
    await openView('DAG', dinner);

    expect(button('Carve. Waits for Roast + 5 min. Longest chain')).toBeOnTheScreen();
    expect(button('Bread. Waits for nothing')).toBeOnTheScreen();
    expect(button('Zoom in')).toBeNull();
  });

  test('selecting a step on a tablet counts the steps before and after it', async () => {
    await openView('DAG', dinner, { window: TABLET });

    await press(/^Carve\. Waits for/);

    expect(screen.getByText('Waits for 2')).toBeOnTheScreen();
    expect(screen.getByText('Holds up 0')).toBeOnTheScreen();
  });

  test('a selected step can be opened', async () => {
    await openView('DAG', dinner, { window: TABLET });

    await press(/^Carve\. Waits for/);
    await press('Open step');

    expect(screen.getByDisplayValue('Carve')).toBeOnTheScreen();
  });

  test('only the nodes near the frame are drawn', async () => {
    await openView('DAG', largeSchedule({ steps: 80, tracks: 1 }), { window: TABLET });

    expect(screen.getAllByLabelText(/^Step \d+\. Waits for/).length).toBeLessThan(20);
  });

  test('a tablet lists more than 600 dependencies instead of drawing them', async () => {
    const names = Array.from({ length: 36 }, (_, n) => `Step ${n}`);
    const steps = names.map((name, n) => [name, { minutes: 1, after: names.slice(0, n) }]);

    await openView('DAG', buildSchedule(Object.fromEntries(steps)), { window: TABLET });

    expect(screen.getByText(/too many dependencies to draw/)).toBeOnTheScreen();
  });
});

describe('Resource', () => {
  const ROAST_BAR = 'Oven, 1 of 1 in use, 10 min to 30 min: Roast';
  const OVEN_ROW = 'Oven. Peak 1 of 1, busy 80%, steps wait 30 min';

  test('check 12: a tablet shows utilisation bars for each resource', async () => {
    await openView('Resource', dinner, { window: TABLET });

    expect(button(ROAST_BAR)).toBeOnTheScreen();
    expect(screen.queryByLabelText(OVEN_ROW)).toBeNull();
  });

  test('check 12: a phone shows the summary table', async () => {
    await openView('Resource', dinner);

    expect(screen.getByLabelText(OVEN_ROW)).toBeOnTheScreen();
    expect(button(ROAST_BAR)).toBeNull();
  });

  test('tapping a bar spells out who holds the resource', async () => {
    await openView('Resource', dinner, { window: TABLET });

    await press(ROAST_BAR);

    expect(screen.getByText(ROAST_BAR)).toBeOnTheScreen();
  });

  test('a schedule without resources says so', async () => {
    await openView('Resource', buildSchedule({ Prep: { minutes: 10 } }));

    expect(screen.getByRole('heading', { name: 'No resources' })).toBeOnTheScreen();
  });
});
