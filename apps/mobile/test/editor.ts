import type { Role } from '@meanwhile/contracts';
import type { Schedule } from '@meanwhile/core';
import { fireEvent, screen } from '@testing-library/react-native';
import { TYPING_PAUSE_MS } from '../src/features/editor/state/use-review';
import type { Draft } from '../src/storage/records';
import { launchApp, press, settle, typeInto } from './launch-app';

/** The Editor on a synced schedule. `saved()` reads what the Library holds of it now. */
export async function openEditor(schedule: Schedule, role: Role = 'owner') {
  const app = await launchApp({
    url: `/schedule/${schedule.id}`,
    schedules: [schedule],
    prepare: ({ local }) =>
      local.schedules.update(schedule.id, (saved) => ({
        ...saved,
        role,
        version: 1,
        queued: undefined,
      })),
  });
  return { ...app, saved: () => app.runtime.local.schedules.get(schedule.id)!.schedule };
}

export const openDraft = (draft: Draft) =>
  launchApp({
    url: `/schedule/${draft.schedule.id}`,
    prepare: ({ local }) => local.drafts.put(draft.schedule.id, draft),
  });

export async function openBlank() {
  const app = await launchApp();
  await press('Create');
  await press(/^Blank schedule/);
  return app;
}

export async function submit(label: string, text: string) {
  await typeInto(label, text);
  fireEvent(screen.getByLabelText(label), 'submitEditing');
  await settle();
}

/** Errors and planned times wait for this. */
export const pauseTyping = () => settle(TYPING_PAUSE_MS);

export const tick = (name: string) => press(name, 'checkbox');

export const stepLine = (name: string) => screen.getByRole('button', { name });

export async function closeAndSave() {
  await press('Done');
  await press('Save');
}
