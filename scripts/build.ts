// Builds the server, its commands and the web app into apps/server/dist.
import assert from 'node:assert/strict';
import { cpSync, rmSync } from 'node:fs';
import { build } from 'esbuild';
import { generateSW } from 'workbox-build';
import serverPackage from '../apps/server/package.json';
import { exportApp } from './export-app';

const OUTPUT_DIRECTORY = 'apps/server/dist';
const WEB_EXPORT_DIRECTORY = 'apps/mobile/dist/web';

rmSync(OUTPUT_DIRECTORY, { recursive: true, force: true });
await build({
  entryPoints: [
    'apps/server/src/main.ts',
    'apps/server/src/commands/import-airspace.ts',
    'apps/server/src/commands/rotate-sync-epoch.ts',
  ],
  // A flat directory lets every entry resolve `migrations` and `../data` by the same relative path.
  entryNames: '[name]',
  outdir: OUTPUT_DIRECTORY,
  bundle: true,
  platform: 'node',
  format: 'esm',
  target: 'node20',
  sourcemap: true,
  // Workspace packages are TypeScript source, so they are bundled.
  external: Object.keys(serverPackage.dependencies).filter(
    (name) => !name.startsWith('@drone-pilot/'),
  ),
});
cpSync('apps/server/src/database/migrations', `${OUTPUT_DIRECTORY}/migrations`, {
  recursive: true,
});
cpSync('docs/privacy.md', `${OUTPUT_DIRECTORY}/privacy.md`);

exportApp(WEB_EXPORT_DIRECTORY, ['web']);
cpSync(WEB_EXPORT_DIRECTORY, `${OUTPUT_DIRECTORY}/web`, {
  recursive: true,
  filter: (path) => !path.endsWith('.map'),
});
const { warnings } = await generateSW({
  globDirectory: `${OUTPUT_DIRECTORY}/web`,
  globPatterns: ['**/*'],
  maximumFileSizeToCacheInBytes: 10_000_000,
  swDest: `${OUTPUT_DIRECTORY}/web/service-worker.js`,
  inlineWorkboxRuntime: true,
  sourcemap: false,
  clientsClaim: true,
  navigateFallback: 'index.html',
  // The server renders the privacy policy, and a path with a dot names a file.
  navigateFallbackDenylist: [/^\/privacy/, /^[^?]*\./],
});
assert(warnings.length === 0, `service worker omits files: ${warnings.join(' ')}`);
console.log(`Built ${OUTPUT_DIRECTORY}`);
