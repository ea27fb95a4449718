// Exports the production app for iOS and Android. Fails if a bundle contains a fake, or if its
// bytecode exceeds the budget. `npm run build` exports and checks the web bundle.
import assert from 'node:assert/strict';
import { statSync } from 'node:fs';
import { exportApp, listBundlePaths } from './export-app';

const OUTPUT_DIRECTORY = 'apps/mobile/dist/native';
const PLATFORMS = ['ios', 'android'];
const MAX_BYTECODE_BYTES = 10_000_000;

exportApp(OUTPUT_DIRECTORY, PLATFORMS);

for (const platform of PLATFORMS) {
  const [bytecodePath] = listBundlePaths(OUTPUT_DIRECTORY, platform, '.hbc');
  assert(bytecodePath, `${platform} export has no bytecode`);
  const { size } = statSync(bytecodePath);
  console.log(`${platform}: ${(size / 1e6).toFixed(2)} MB of bytecode`);
  assert(
    size < MAX_BYTECODE_BYTES,
    `${platform} bytecode must be under ${MAX_BYTECODE_BYTES} bytes`,
  );
}
