/** scripts/build.ts generates this file. */
const SERVICE_WORKER_URL = '/service-worker.js';

/**
 * Caches the app's files, so that it loads offline. A new release downloads in the background and
 * never replaces a running page: it takes effect at the next page load, before any form is open.
 */
export async function registerServiceWorker(): Promise<void> {
  const { serviceWorker } = navigator;
  const downloadedWorker = (await serviceWorker.getRegistration())?.waiting;
  if (downloadedWorker) {
    serviceWorker.addEventListener('controllerchange', () => window.location.reload());
    downloadedWorker.postMessage({ type: 'SKIP_WAITING' });
  } else {
    await serviceWorker.register(SERVICE_WORKER_URL);
  }
}
