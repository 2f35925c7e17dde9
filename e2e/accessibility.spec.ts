import { AxeBuilder } from '@axe-core/playwright';
import { expect, test, type Page } from '@playwright/test';

import { CATALOG } from './catalog';
import { COLOR_SCHEMES, openEntry, setColorScheme, watchPageErrors } from './support/openEntry';

async function findSeriousViolations(page: Page): Promise<string[]> {
  // The page has no frames, so the scan needs no second page to merge their results.
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.failureSummary} ${node.html}`));
}

for (const entry of CATALOG) {
  test(`${entry.name} has no serious accessibility violation`, async ({ page }) => {
    const expectNoPageErrors = watchPageErrors(page);
    await openEntry(page, entry);

    for (const colorScheme of COLOR_SCHEMES) {
      await setColorScheme(page, colorScheme);
      expect.soft(await findSeriousViolations(page), colorScheme).toEqual([]);
    }
    expectNoPageErrors();
  });
}
