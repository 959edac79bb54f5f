import { act, screen } from '@testing-library/react-native';
import { submit } from '../../../test/editor';
import { refusal } from '../../../test/fake-server';
import { launchApp, press, settle } from '../../../test/launch-app';

async function startNewSchedule() {
  const app = await launchApp({ signedIn: true });
  await press('Create');
  await press(/^Blank schedule/);
  await submit('Add a step to Main', 'Roast 75 min');

  async function expire() {
    app.server.on('GET /schedules', refusal('signInNeeded'));
    await app.setOnline(false);
    await app.setOnline(true);
    await settle();
  }
  return { ...app, expire };
}

test('a 401 in the Editor says where the schedule has gone', async () => {
  const { expire } = await startNewSchedule();

  await expire();

  expect(screen.getByText(/^Sign in as cook@example.com/)).toBeVisible();
});

test("an Undo tapped as a 401 arrives puts nothing among the guest's drafts", async () => {
  const { expire, runtime } = await startNewSchedule();
  await press('Roast');
  await press('Delete step');
  const undo = runtime.overlays.getState().toast!.action!;
  await expire();

  await act(async () => undo.onPress());

  expect(runtime.local.drafts.all()).toEqual([]);
});
