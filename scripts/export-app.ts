import { execFileSync } from 'node:child_process';
import { resolve } from 'node:path';

/** Runs `expo export` on the production entry, offline. */
export function exportApp(outputDirectory: string, options: string[]): void {
  execFileSync('npx', ['expo', 'export', '--output-dir', resolve(outputDirectory), ...options], {
    cwd: 'apps/mobile',
    stdio: ['ignore', 'ignore', 'inherit'],
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  });
}
