import { expect, test, type Page } from '@playwright/test';
import { fillField, openTab, pressButton, registerPilot } from './page-actions';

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
