/** A phone has no service worker: the app's files are installed with it. */
export async function registerServiceWorker(): Promise<void> {}
