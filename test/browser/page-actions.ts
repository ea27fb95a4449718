import { randomUUID } from 'node:crypto';
import type { Page } from '@playwright/test';

export function pressButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true }).click();
}

export function fillField(page: Page, name: string, text: string) {
  return page.getByRole('textbox', { name, exact: true }).fill(text);
}

export function openTab(page: Page, label: string) {
  return page.getByLabel(`${label} tab`).click();
}

export function waitForText(page: Page, text: string) {
  return page.getByText(text).filter({ visible: true }).first().waitFor();
}

export async function chooseCsvFile(page: Page, csvText: string) {
  const [fileChooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    pressButton(page, 'Choose a file'),
  ]);
  const buffer = Buffer.from(csvText);
  await fileChooser.setFiles({ name: 'flights.csv', mimeType: 'text/csv', buffer });
}

/** Grants location access, with SFO as the position. */
export async function grantLocation(page: Page) {
  await page.context().grantPermissions(['geolocation']);
  await page.context().setGeolocation({ latitude: 37.6189, longitude: -122.375 });
}

/** Passes the current step of the run on screen. Returns false if only Complete is left. */
export async function passStep(page: Page) {
  const stepControl = page.getByRole('radio', { name: /^(Pass: |Severity 2, likelihood 2)/ });
  const completeButton = page.getByRole('button', {
    name: 'Complete',
    exact: true,
    disabled: false,
  });
  await stepControl.or(completeButton).first().waitFor();
  if (!(await stepControl.isVisible())) return false;
  await stepControl.click();
  return true;
}

/** Passes every open step of the run on screen and completes it. */
export async function completeRun(page: Page) {
  while (await passStep(page));
  await pressButton(page, 'Complete');
}

export function generateAccountName() {
  return `Pilot ${randomUUID().slice(0, 8)}`;
}

/** `page` must show the sign-in screen. */
export async function chooseGoogleAccount(page: Page, accountName: string) {
  await pressButton(page, 'Sign in with Google');
  await fillField(page, 'Other account', accountName);
  await page.keyboard.press('Enter');
}

export async function signInAs(page: Page, accountName: string) {
  await page.goto('/');
  await chooseGoogleAccount(page, accountName);
}

/** Signs in to a new account, completes Profile setup, and returns the account name. */
export async function registerPilot(page: Page) {
  const accountName = generateAccountName();
  await signInAs(page, accountName);
  await fillField(page, 'Remote pilot certificate number', '4000001');
  await pressButton(page, 'Save');
  await page.getByLabel('Home tab').waitFor();
  return accountName;
}
