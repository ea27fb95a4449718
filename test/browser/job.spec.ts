import { expect, test, type Page } from '@playwright/test';
import { formatInSiteZone } from '@drone-pilot/domain/values/site-time';
import { HOUR_MS } from '@drone-pilot/domain/values/time';
import {
  fillField,
  openTab,
  passStep,
  pressButton,
  registerPilot,
  waitForText,
} from './page-actions';

/** In a 200 ft cell of the sample Class C. */
const SITE = { lat: 37.7545, lon: -122.2208 };
const MAX_TAP_COUNT = 14;

async function planAuthorizedJob(page: Page) {
  const formatTime = (offsetMs, pattern) =>
    formatInSiteZone(new Date(Date.now() + offsetMs), SITE, pattern);
  await openTab(page, 'Map');
  await page.getByLabel('Search places').fill(`${SITE.lat}, ${SITE.lon}`);
  await page.keyboard.press('Enter');
  await pressButton(page, 'Save as job');
  await pressButton(page, 'Set the time');
  await fillField(page, 'Name', 'Roof survey');
  await page.getByLabel('Date', { exact: true }).fill(formatTime(0, 'yyyy-MM-dd'));
  await page.getByLabel('Start', { exact: true }).fill(formatTime(0, 'HH:mm'));
  await page.getByLabel('End', { exact: true }).fill(formatTime(2 * HOUR_MS, 'HH:mm'));
  await pressButton(page, 'Add authorization');
  await fillField(page, 'Authorization reference', 'LAANC-1');
  await fillField(page, 'Approved height (ft)', '150');
  await fillField(page, 'Client reference', 'PO-77');
  await pressButton(page, 'Save');
  await waitForText(page, 'up to 150 ft until');
  await pressButton(page, 'Go back');
  await openTab(page, 'Home');
}

/** Flies the job on Home three times and shares its report. Returns the taps beside the answers. */
async function flyJob(page: Page) {
  let tapCount = 0;
  async function tapWithoutScrolling(...names: (string | RegExp)[]) {
    for (const name of names) {
      const button = page.getByRole('button', { name, exact: true });
      await expect(button).toBeInViewport({ ratio: 0.5 });
      await button.click();
      tapCount += 1;
    }
  }

  await tapWithoutScrolling('Start checklist: Roof survey');
  await waitForText(page, 'On this device');
  await tapWithoutScrolling('Start checklist');
  while (await passStep(page));
  await tapWithoutScrolling('Complete', 'Start timer');
  for (let flightIndex = 0; flightIndex < 3; flightIndex++)
    await tapWithoutScrolling('Take off', 'Land');
  await tapWithoutScrolling('Finish and log', 'Save', 'Share report');
  return tapCount;
}

test.beforeEach(async ({ page, context }) => {
  await context.grantPermissions(['geolocation']);
  await context.setGeolocation({ latitude: SITE.lat, longitude: SITE.lon });
  await registerPilot(page);
  await planAuthorizedJob(page);
  await context.setOffline(true);
});

test('a job of three flights takes at most 14 taps offline, from Home to its report', async ({
  page,
}) => {
  expect(await flyJob(page)).toBeLessThanOrEqual(MAX_TAP_COUNT);

  await expect(page.frameLocator('#print-frame').locator('body')).toContainText(
    /3 flights.*PO-77.*LAANC-1.*Your authorization: up to 150 ft/s,
  );
});

test("a job's report prints on one page", async ({ page, context }) => {
  await flyJob(page);
  const reportHtml = await page.locator('#print-frame').getAttribute('srcdoc');
  const reportPage = await context.newPage();
  await reportPage.setContent(reportHtml);

  const pdf = await reportPage.pdf({ preferCSSPageSize: true });

  expect(pdf.toString('latin1').match(/\/Type\s*\/Page\b/g)).toHaveLength(1);
});
