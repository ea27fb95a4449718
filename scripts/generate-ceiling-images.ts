// Renders each grid ceiling as an image. MapLibre Native cannot draw text without a glyph server.
import { readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { fileURLToPath } from 'node:url';
import { GRID_CEILINGS_FT } from '@drone-pilot/domain/airspace/grid';
import { LAUNCH_OPTIONS } from '@drone-pilot/test/browser/chromium-options';
import { chromium } from '@playwright/test';

const PIXEL_RATIO = 3;

const fontPath = createRequire(import.meta.url).resolve(
  '@expo-google-fonts/ibm-plex-sans/600SemiBold/IBMPlexSans_600SemiBold.ttf',
);
const stylesheet = `
  @font-face { font-family: Plex; src: url(data:font/ttf;base64,${await readFile(fontPath, 'base64')}); }
  div {
    width: 36px; border: 1px solid #0F1D22; border-radius: 4px; background: #FFFFFF;
    color: #0F1D22; font: 15px/20px Plex; text-align: center;
  }`;

const browser = await chromium.launch(LAUNCH_OPTIONS);
const page = await browser.newPage({ deviceScaleFactor: PIXEL_RATIO });
for (const ceilingFt of GRID_CEILINGS_FT) {
  const outputUrl = new URL(`../apps/mobile/assets/map/ceiling-${ceilingFt}.png`, import.meta.url);
  await page.setContent(`<style>${stylesheet}</style><div>${ceilingFt}</div>`);
  await page.locator('div').screenshot({ path: fileURLToPath(outputUrl), omitBackground: true });
}
await browser.close();
