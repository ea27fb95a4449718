import { defineConfig } from '@playwright/test';
import { CONTEXT_OPTIONS, LAUNCH_OPTIONS } from '../browser/chromium-options';

export default defineConfig({
  testMatch: '*.spec.ts',
  timeout: 300_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: { ...CONTEXT_OPTIONS, actionTimeout: 20_000, launchOptions: LAUNCH_OPTIONS },
});
