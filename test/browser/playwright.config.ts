import { defineConfig } from '@playwright/test';
import { CONTEXT_OPTIONS, LAUNCH_OPTIONS } from './chromium-options';

const PORT = Number(process.env.TEST_PORT ?? 3100);

export default defineConfig({
  testMatch: '*.spec.ts',
  timeout: 120_000,
  expect: { timeout: 20_000 },
  workers: '75%',
  reporter: 'list',
  use: {
    ...CONTEXT_OPTIONS,
    actionTimeout: 20_000,
    baseURL: `http://localhost:${PORT}`,
    launchOptions: LAUNCH_OPTIONS,
  },
  webServer: {
    cwd: '../..',
    command: `npm exec --workspace dev/mobile -- expo export --platform web && node --import tsx test/support/serve-test-server.ts --port ${PORT} --web-directory dev/mobile/dist`,
    env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    port: PORT,
    timeout: 900_000,
    gracefulShutdown: { signal: 'SIGTERM', timeout: 20_000 },
  },
});
