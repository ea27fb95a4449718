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

export async function signInAs(page: Page, accountName: string) {
  await page.goto('/');
  await pressButton(page, 'Sign in with Google');
  await fillField(page, 'Other account', accountName);
  await page.keyboard.press('Enter');
}

/** Signs in to a new account, completes Profile setup, and returns the account name. */
export async function registerPilot(page: Page) {
  const accountName = `Pilot ${randomUUID().slice(0, 8)}`;
  await signInAs(page, accountName);
  await fillField(page, 'Remote pilot certificate number', '4000001');
  await pressButton(page, 'Save');
  await page.getByLabel('Home tab').waitFor();
  return accountName;
}
