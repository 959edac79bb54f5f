import { startTestServer, type TestServer } from './test-server';

/** One server for a test file: filled in before its first test, and stopped after its last. */
export function serverForTests(...options: Parameters<typeof startTestServer>) {
  const server = {} as TestServer;
  beforeAll(async () => {
    Object.assign(server, await startTestServer(...options));
  });
  afterAll(() => server.stop());
  return server;
}
