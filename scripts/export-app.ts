import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import { join, resolve } from 'node:path';

const FAKE_MODULE_PATTERN = /^\/(dev|test)\/|^\/(apps|packages)\/.*(fake|\.test\.)/;

export function listBundlePaths(
  outputDirectory: string,
  platform: string,
  extension: string,
): string[] {
  const bundleDirectory = join(outputDirectory, '_expo/static/js', platform);
  return readdirSync(bundleDirectory)
    .filter((fileName) => fileName.endsWith(extension))
    .map((fileName) => join(bundleDirectory, fileName));
}

function listBundledModules(sourceMapPath: string): string[] {
  return (JSON.parse(readFileSync(sourceMapPath, 'utf8')) as { sources: string[] }).sources;
}

function assertNoFakes(outputDirectory: string, platform: string): void {
  const modulePaths = listBundlePaths(outputDirectory, platform, '.map').flatMap(
    listBundledModules,
  );
  // This proves that the module paths have the form that FAKE_MODULE_PATTERN assumes.
  assert(
    modulePaths.includes('/apps/mobile/index.tsx'),
    `${platform} bundle lacks the production entry`,
  );
  const fakePaths = modulePaths.filter((path) => FAKE_MODULE_PATTERN.test(path));
  assert(fakePaths.length === 0, `${platform} bundle contains ${fakePaths.join(', ')}`);
  console.log(`${platform}: ${modulePaths.length} modules, no fakes`);
}

/**
 * Runs `expo export` on the production entry, offline and with source maps. Throws if a bundle
 * contains a module from dev/ or test/.
 */
export function exportApp(outputDirectory: string, platforms: string[]): void {
  const options = [
    '--source-maps',
    `--output-dir=${resolve(outputDirectory)}`,
    ...platforms.map((platform) => `--platform=${platform}`),
  ];
  execFileSync('npx', ['expo', 'export', ...options], {
    cwd: 'apps/mobile',
    stdio: ['ignore', 'ignore', 'inherit'],
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  });
  for (const platform of platforms) assertNoFakes(outputDirectory, platform);
}
