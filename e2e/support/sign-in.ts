import { expect, type Page } from '@playwright/test';
import { newEmail, type TestServer } from '../../apps/server/test/test-server';
import { tap } from './app';

/** On the Sign-in screen: asks for a code, and types the one that the server mails. */
export async function enterMailedCode(page: Page, server: TestServer, email: string) {
  await page.getByRole('textbox', { name: 'Email' }).fill(email);
  await tap(page, 'Email me a code');
  const codeField = page.getByRole('textbox', { name: 'Code' });
  await codeField.waitFor();
  await codeField.fill(server.mailbox.lastCodeFor(email));
}

/** From anywhere to this address's Library. Resolves to the address, a new one unless given. */
export async function signIn(page: Page, server: TestServer, email = newEmail()) {
  await page.goto('/sign-in');
  await enterMailedCode(page, server, email);
  await expect(page.getByRole('heading', { name: 'Library' })).toBeVisible();
  return email;
}
