import { defineConfig } from '@playwright/test';

// PEGBOX_URL runs the tests against a server that is already running, such as `npm run dev`.
const externalUrl = process.env.PEGBOX_URL;
const exportPort = 8082;

export default defineConfig({
  testDir: 'test/browser',
  timeout: 120_000,
  expect: { timeout: 15_000 },
  // Audio runs in real time, so the tests must not compete for the CPU.
  workers: 1,
  reporter: 'list',
  use: { baseURL: externalUrl ?? `http://localhost:${exportPort}` },
  webServer: externalUrl
    ? undefined
    : {
        command: `npx sirv dev/dist --port ${exportPort} --quiet`,
        port: exportPort,
        cwd: __dirname,
      },
});
