import { defineConfig } from '@playwright/test';
import { CONTEXT_OPTIONS, LAUNCH_OPTIONS } from '../browser/chromium-options';

export default defineConfig({
  testMatch: '*.spec.ts',
  // A run empties this directory, and the browser tests can run at the same time.
  outputDir: 'test-results',
  timeout: 300_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: { ...CONTEXT_OPTIONS, actionTimeout: 20_000, launchOptions: LAUNCH_OPTIONS },
});
