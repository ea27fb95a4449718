import { expect, type Page } from '@playwright/test';

/** Waits until the worker of maplibre-gl runs. From then on, the map needs no connection. */
export async function waitForMapWorker(page: Page) {
  const checkWorkers = () =>
    Promise.all(page.workers().map((worker) => worker.evaluate(() => 'addProtocol' in self)));
  await expect.poll(checkWorkers).toContain(true);
}

/** Returns the color that the page shows at `point`. Each channel is from 0 to 255. */
export async function readPixel(page: Page, point: { x: number; y: number }) {
  const png = await page.screenshot({ clip: { ...point, width: 1, height: 1 } });
  return page.evaluate(
    async (bytes) => {
      const context = new OffscreenCanvas(1, 1).getContext('2d')!;
      context.drawImage(await createImageBitmap(new Blob([new Uint8Array(bytes)])), 0, 0);
      const [red, green, blue] = context.getImageData(0, 0, 1, 1).data;
      return { red, green, blue };
    },
    [...png],
  );
}
