import type { Schedule } from '@meanwhile/core';
import type { Page } from '@playwright/test';
import { openAsGuest, tap } from './support/app';
import { enterMailedCode, signIn } from './support/sign-in';
import { expect, test } from './support/test';

const promptField = (page: Page) => page.getByRole('textbox', { name: 'Description' });

async function generate(page: Page, prompt: string) {
  await tap(page, 'Create');
  await tap(page, /^Create with AI/);
  await promptField(page).fill(prompt);
  await tap(page, 'Generate');
}

test('check 1: a dinner that is described becomes linked tracks, and is saved to the Library', async ({
  page,
  server,
}) => {
  const { api } = await server.signIn(await signIn(page, server));

  await generate(page, 'roast chicken with two sides ready at 7 pm');
  await expect(page.getByText('Ready by 19:00')).toBeVisible();
  const id = page.url().split('/').at(-1);
  await tap(page, 'Save');
  await tap(page, 'Back');

  await expect(page.getByRole('button', { name: /^Roast chicken.*Cooking/ })).toBeVisible();
  await expect(() => api.get(`/schedules/${id}`).expect(200)).toPass();
  const saved: Schedule = (await api.get(`/schedules/${id}`)).body.schedule;
  expect(saved.tracks.length).toBeGreaterThanOrEqual(2);
  expect(saved.steps.flatMap((step) => step.dependencies)).not.toEqual([]);
});

test("a description that isn't understood is kept for rephrasing", async ({ page, server }) => {
  await signIn(page, server);

  await generate(page, 'how far away is the moon?');

  await expect(page.getByText("Couldn't build a schedule from that, try rephrasing")).toBeVisible();
  await expect(promptField(page)).toHaveValue('how far away is the moon?');
});

test("a guest's description can be sent once they have signed in", async ({ page, server }) => {
  await openAsGuest(page);
  await generate(page, '3 rounds of 30 s squats and 30 s rest');

  await enterMailedCode(page, server, 'new-cook@example.com');
  await tap(page, 'Generate');

  await expect(page.getByText('3 min · 6 steps')).toBeVisible();
});
