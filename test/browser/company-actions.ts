import type { Page } from '@playwright/test';
import {
  chooseGoogleAccount,
  fillField,
  generateAccountName,
  openTab,
  pressButton,
} from './page-actions';

const COMPANY_NAME = 'Ridge Survey';

export async function purchaseCompanyPlan(page: Page) {
  await openTab(page, 'More');
  await pressButton(page, /^Company/);
  await pressButton(page, 'Create');
  await fillField(page, 'Company name', COMPANY_NAME);
  const pagePromise = page.context().waitForEvent('page');
  await pressButton(page, 'Continue to checkout');
  const checkoutPage = await pagePromise;
  await pressButton(checkoutPage, 'Pay');
  await checkoutPage.getByText('Plan status: Active').waitFor();
  await checkoutPage.close();
}

export async function registerFromInvite(page: Page, inviteUrl: string) {
  await page.goto(inviteUrl);
  await pressButton(page, 'Continue to sign-in');
  await chooseGoogleAccount(page, generateAccountName());
  await pressButton(page, 'Save');
  await pressButton(page, 'Request to join');
  await page.getByText('Waiting for approval').waitFor();
}

export async function logTaggedFlight(page: Page, locationName: string) {
  await page.goto('/logbook');
  await pressButton(page, 'Log a flight');
  await fillField(page, 'Location', locationName);
  await fillField(page, 'Total flight time', '1:30');
  await page.getByRole('radio', { name: COMPANY_NAME }).click();
  const pushResponse = page.waitForResponse('**/sync/push');
  await pressButton(page, 'Save');
  await pushResponse;
}
