import { expect, test, type Page } from '@playwright/test';
import axeCore from 'axe-core';
import { SCREEN_SCENARIOS } from './screen-scenarios';

/** Defined in the page by `axeCore.source`. */
declare const axe: typeof axeCore;

async function findSeriousViolations(page: Page) {
  const isAxeLoaded = await page.evaluate(() => 'axe' in window);
  if (!isAxeLoaded) await page.evaluate(axeCore.source);
  const violations = await page.evaluate(
    async () => (await axe.run({ resultTypes: ['violations'] })).violations,
  );
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html}`));
}

async function expectNoSeriousViolations(page: Page, screenName: string) {
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toHaveCount(0);
  for (const colorScheme of ['dark', 'light'] as const) {
    await page.emulateMedia({ colorScheme });
    // The theme renders asynchronously, so the first run of axe can see colors of both schemes.
    const options = { message: `${screenName}, ${colorScheme}`, timeout: 60_000 };
    await expect.poll(() => findSeriousViolations(page), options).toEqual([]);
  }
}

for (const [scenarioName, runScenario] of Object.entries(SCREEN_SCENARIOS)) {
  test(`the screens of ${scenarioName} have no serious axe violation`, async ({ page }) => {
    test.slow();
    await runScenario(page, expectNoSeriousViolations);
  });
}
