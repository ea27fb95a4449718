import type { Page } from '@playwright/test';
import { waitForText } from './page-actions';

export const OFFLINE_TEXT = "You're offline.";

/** Called once for each screen of a scenario, while `page` shows that screen. */
export type InspectScreen = (page: Page, screenName: string) => Promise<void>;

/** Inspects the current screen offline, once it shows `offlineText`, and then reconnects. */
export async function inspectOffline(
  page: Page,
  inspectScreen: InspectScreen,
  screenName: string,
  offlineText = OFFLINE_TEXT,
) {
  await page.context().setOffline(true);
  await waitForText(page, offlineText);
  await inspectScreen(page, `${screenName}, offline`);
  await page.context().setOffline(false);
}
