import { expect, type Page } from '@playwright/test';
import { readPixel, waitForMapWorker } from './map-inspection';
import {
  chooseGoogleAccount,
  completeRun,
  fillField,
  generateAccountName,
  grantLocation,
  openTab,
  pressButton,
  signInAs,
  waitForText,
} from './page-actions';
import type { InspectScreen } from './screen-inspection';

/** The map opens at the device's position, whose marker is far darker than the empty map. */
async function waitForPositionMarker(page: Page) {
  const { x, y, width, height } = (await page.locator('canvas').boundingBox())!;
  const center = { x: x + width / 2, y: y + height / 2 };
  await expect.poll(async () => (await readPixel(page, center)).red).toBeLessThan(50);
}

/** The connection ends at Profile setup, so the device has no airspace, weather or company data. */
export async function inspectOfflineScreens(page: Page, inspectScreen: InspectScreen) {
  async function inspectAfterText(screenName: string, text: string) {
    await waitForText(page, text);
    await inspectScreen(page, `${screenName}, offline with no saved data`);
  }

  await grantLocation(page);
  await page.goto('/');
  await waitForText(page, 'Sign in with Google');
  await page.context().setOffline(true);
  await chooseGoogleAccount(page, generateAccountName());
  await inspectAfterText('Sign-in', 'Sign-in failed');
  await page.context().setOffline(false);

  await signInAs(page, generateAccountName());
  await waitForText(page, 'Wrong account?');
  await waitForMapWorker(page);
  await page.context().setOffline(true);
  await pressButton(page, 'Save');
  await inspectAfterText('Home', 'Weather unknown.');
  await pressButton(page, /Full briefing/);
  await inspectAfterText('Briefing', 'Before you fly');
  await pressButton(page, 'Go back');

  await pressButton(page, 'Start checklist');
  await pressButton(page, 'Start Multirotor checklist');
  await inspectAfterText('Checklist run', 'No METAR is attached');
  await completeRun(page);
  await inspectAfterText('Checklist record', 'None was available');
  await pressButton(page, 'Log this flight');
  await fillField(page, 'Total flight time', '1:30');
  await pressButton(page, 'Save');
  await waitForText(page, 'In your logbook');
  await pressButton(page, 'Go back');
  await openTab(page, 'Logbook');
  await inspectAfterText('Logbook', 'waiting to sync');

  await openTab(page, 'Map');
  await waitForPositionMarker(page);
  await inspectAfterText('Map', 'Offline.');
  await openTab(page, 'More');
  await pressButton(page, /^NOTAMs/);
  await inspectAfterText('NOTAMs', 'NOTAMs unavailable');
  await pressButton(page, 'Go back');
  await pressButton(page, /^Company/);
  await inspectAfterText('Company', 'Company actions and updates need a signal.');
}
