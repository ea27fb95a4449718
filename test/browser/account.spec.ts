import { expect, test, type Page } from '@playwright/test';
import { times } from 'remeda';
import {
  chooseGoogleAccount,
  fillField,
  generateAccountName,
  openTab,
  pressButton,
  registerPilot,
  signInAs,
} from './page-actions';

/** Searches the origin private file system, which holds the SQLite databases. */
function isTextStored(page: Page, searchText: string) {
  return page.evaluate(async (text) => {
    const directories = [await navigator.storage.getDirectory()];
    for (const directory of directories) {
      for await (const entry of directory.values()) {
        if (entry.kind === 'directory') directories.push(entry);
        else if ((await (await entry.getFile()).text()).includes(text)) return true;
      }
    }
    return false;
  }, searchText);
}

/** Retries, since reading a file fails while SQLite writes to it. */
function expectTextStored(page: Page, text: string, expectedIsStored: boolean) {
  return expect(async () => expect(await isTextStored(page, text)).toBe(expectedIsStored)).toPass();
}

async function openSettingsOfNewPilot(page: Page) {
  const accountName = await registerPilot(page);
  await expectTextStored(page, accountName, true);
  await openTab(page, 'More');
  await pressButton(page, /^Settings/);
  return accountName;
}

test("deleting the account erases its database from the browser's storage", async ({ page }) => {
  const accountName = await openSettingsOfNewPilot(page);
  await pressButton(page, /^Delete account/);
  await fillField(page, 'Type DELETE to confirm', 'DELETE');

  await pressButton(page, 'Delete my account');

  await expectTextStored(page, accountName, false);
});

test('an offline sign-out clears the session cookie on reconnect', async ({ page, context }) => {
  page.on('dialog', (dialog) => dialog.accept());
  await openSettingsOfNewPilot(page);
  await context.setOffline(true);
  await pressButton(page, /^Sign out/);
  await page.getByRole('button', { name: 'Sign in with Google' }).waitFor();

  await context.setOffline(false);

  await expect.poll(() => context.cookies()).toEqual([]);
});

test('keeps the drafts of more accounts than the SQLite file pool holds', async ({ page }) => {
  page.on('dialog', (dialog) => dialog.accept());
  const accountNames = times(7, generateAccountName);
  await page.goto('/');
  for (const accountName of accountNames) {
    await chooseGoogleAccount(page, accountName);
    await fillField(page, 'Display name', `Draft of ${accountName}`);
    await pressButton(page, /^Sign out/);
  }

  for (const accountName of accountNames) {
    await chooseGoogleAccount(page, accountName);
    await expect(page.getByRole('textbox', { name: 'Display name' })).toHaveValue(
      `Draft of ${accountName}`,
    );
    await pressButton(page, /^Sign out/);
  }
});

test('a reload during Profile setup leads to Home after Save', async ({ page }) => {
  await signInAs(page, generateAccountName());
  await page.getByRole('textbox', { name: 'Display name' }).waitFor();

  await page.reload();
  await pressButton(page, 'Save');

  await expect(page.getByLabel('Home tab')).toBeVisible();
});
