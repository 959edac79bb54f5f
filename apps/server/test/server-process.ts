import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { fileURLToPath } from 'node:url';
import type { TestServer } from './test-server';

/** The production entry in a process of its own, on a test server's database and mailbox. */
export async function startServerProcess({ settings }: TestServer) {
  const { DATABASE_URL, SMTP_URL, MAIL_FROM, PUBLIC_URL, APP_SECRET } = settings;
  const entry = fileURLToPath(new URL('../src/main.ts', import.meta.url));
  const child = spawn(process.execPath, ['--import', 'tsx', entry], {
    env: { DATABASE_URL, SMTP_URL, MAIL_FROM, PUBLIC_URL, APP_SECRET, PORT: '0' },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exited = once(child, 'exit');

  const port = await new Promise<number>((resolve, reject) => {
    createInterface(child.stdout)
      .on('line', (line) => line.includes('"Listening"') && resolve(JSON.parse(line).address.port))
      .on('close', () => reject(new Error('The server never listened')));
  });
  return { url: `http://127.0.0.1:${port}`, terminate: () => child.kill('SIGTERM'), exited };
}
