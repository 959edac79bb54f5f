import { type BrowserContext, expect, type Page, test as base } from '@playwright/test';
import { createDevApp } from '../../apps/server/dev/dev-app';
import { startTestServer, type TestServer } from '../../apps/server/test/test-server';
import { API_PORT } from './preview';

type Fixtures = {
  /** Another device: a browser context with storage of its own. */
  newDevice: () => Promise<Page>;
  uncaughtErrors: Error[];
};

/** Every flow has the real server behind it, and fails on any error that the app leaves uncaught. */
export const test = base.extend<Fixtures, { server: TestServer }>({
  server: [
    async ({ browserName: _needsNothing }, provide) => {
      const server = await startTestServer({ port: API_PORT, app: createDevApp });
      await provide(server);
      await server.stop();
    },
    { scope: 'worker', auto: true },
  ],

  uncaughtErrors: [
    async ({ context }, provide) => {
      const errors: Error[] = [];
      context.on('weberror', (event) => errors.push(event.error()));
      await provide(errors);
      expect(errors).toEqual([]);
    },
    { auto: true },
  ],

  async newDevice({ browser, uncaughtErrors }, provide) {
    const contexts: BrowserContext[] = [];
    await provide(async () => {
      const context = await browser.newContext();
      context.on('weberror', (event) => uncaughtErrors.push(event.error()));
      contexts.push(context);
      return context.newPage();
    });
    await Promise.all(contexts.map((context) => context.close()));
  },
});

export { expect };
