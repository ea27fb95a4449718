// Exports the production app for iOS, Android and web. Fails if a bundle contains a module from
// dev/ or test/, or if a platform's bytecode exceeds its budget.
import assert from 'node:assert/strict';
import { readdirSync, readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';
import { exportApp } from './export-app';

const OUTPUT_DIRECTORY = 'apps/mobile/dist';
const MAX_BYTECODE_BYTES = 9_000_000;
const FAKE_MODULE_PATTERN = /^\/(dev|test)\/|^\/(apps|packages)\/.*(fake|\.test\.)/;

function listBundledModules(sourceMapPath: string): string[] {
  return (JSON.parse(readFileSync(sourceMapPath, 'utf8')) as { sources: string[] }).sources;
}

exportApp(OUTPUT_DIRECTORY, ['--platform', 'all', '--source-maps']);

for (const platform of ['ios', 'android', 'web']) {
  const bundleDirectory = join(OUTPUT_DIRECTORY, '_expo/static/js', platform);
  const paths = readdirSync(bundleDirectory).map((fileName) => join(bundleDirectory, fileName));
  const modulePaths = paths.filter((path) => path.endsWith('.map')).flatMap(listBundledModules);

  // This proves that the module paths have the form that FAKE_MODULE_PATTERN assumes.
  assert(
    modulePaths.includes('/apps/mobile/index.tsx'),
    `${platform} bundle lacks the production entry`,
  );
  const fakePaths = modulePaths.filter((path) => FAKE_MODULE_PATTERN.test(path));
  assert(fakePaths.length === 0, `${platform} bundle contains ${fakePaths.join(', ')}`);
  console.log(`${platform}: ${modulePaths.length} modules, no fakes`);

  for (const bytecodePath of paths.filter((path) => path.endsWith('.hbc'))) {
    const { size } = statSync(bytecodePath);
    console.log(`${platform}: ${(size / 1e6).toFixed(2)} MB of bytecode`);
    assert(
      size < MAX_BYTECODE_BYTES,
      `${platform} bytecode must be under ${MAX_BYTECODE_BYTES} bytes`,
    );
  }
}
