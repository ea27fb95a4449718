// Metro does not bundle the web worker of maplibre-gl, so each Expo project serves it from public/.
import { cp } from 'node:fs/promises';
import { createRequire } from 'node:module';

const WORKER_FILE_NAME = 'maplibre-gl-worker.mjs';
const PROJECT_DIRECTORIES = ['apps/mobile', 'dev/mobile'];

const workerPath = createRequire(import.meta.url).resolve(`maplibre-gl/dist/${WORKER_FILE_NAME}`);
for (const projectDirectory of PROJECT_DIRECTORIES) {
  await cp(
    workerPath,
    new URL(`../${projectDirectory}/public/${WORKER_FILE_NAME}`, import.meta.url),
  );
}
