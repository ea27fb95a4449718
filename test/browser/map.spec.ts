import { expect, test, type Page } from '@playwright/test';
import { readPixel } from './map-inspection';
import { fillField, openTab, pressButton, registerPilot } from './page-actions';

/** Between the banners and the sheet, and clear of the selection marker. */
const MAP_POINT = { x: 150, y: 330 };
const TFR_COORDINATES = '37.8199, -122.4783';

async function searchMap(page: Page, text: string) {
  await openTab(page, 'Map');
  await fillField(page, 'Search places', text);
  await page.keyboard.press('Enter');
}

/** Returns by how much red exceeds blue at MAP_POINT, from -255 to 255. */
async function measureRedExcess(page: Page) {
  const { red, blue } = await readPixel(page, MAP_POINT);
  return red - blue;
}

test('an active TFR is drawn in red without a basemap', async ({ page }) => {
  await registerPilot(page);

  await searchMap(page, TFR_COORDINATES);

  await page.getByRole('heading', { name: 'Active TFR 9/0001' }).waitFor();
  await expect.poll(() => measureRedExcess(page)).toBeGreaterThan(50);
});

test('a tap on the map shows the saved airspace offline', async ({ page, context }) => {
  await registerPilot(page);
  await searchMap(page, 'KSFO');
  await page.getByRole('heading', { name: 'Grid ceiling 0 ft' }).waitFor();
  await pressButton(page, 'Close');
  await context.setOffline(true);

  await page.mouse.click(MAP_POINT.x, MAP_POINT.y);

  const sheet = page.getByRole('region', { name: 'Selected point' });
  await expect(sheet.getByRole('heading', { name: 'Class B' })).toBeVisible();
});

for (const [fileName, urlPattern] of [
  ['bundle', '**/web-map-bundle-*.js'],
  ['worker', '**/maplibre-gl-worker.mjs'],
  ['labels', '**/ceiling-*.png'],
]) {
  test(`a map without its ${fileName} is drawn after a reconnection`, async ({ page, context }) => {
    await context.route(urlPattern, (route) => route.abort());
    await registerPilot(page);
    await openTab(page, 'Map');
    await page.getByText('Check your signal').waitFor();
    await context.setOffline(true);
    await context.unroute(urlPattern);

    await context.setOffline(false);

    await searchMap(page, TFR_COORDINATES);
    await expect.poll(() => measureRedExcess(page)).toBeGreaterThan(50);
  });
}

test('the map takes the width of a window that was resized on another tab', async ({ page }) => {
  await registerPilot(page);
  await openTab(page, 'Map');
  const canvas = page.locator('canvas');
  await canvas.waitFor();
  await openTab(page, 'More');
  await page.setViewportSize({ width: 600, height: 844 });

  await openTab(page, 'Map');

  await expect(canvas).toHaveCSS('width', '600px');
});
