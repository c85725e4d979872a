import axe from 'axe-core';
import type { Page } from 'playwright-core';

/** What axe rates serious or critical on the page as it stands, one line per element. */
export async function findSeriousViolations(page: Page) {
  await page.evaluate(`if (!window.axe) { ${axe.source}\n }`);
  const { violations } = await page.evaluate<axe.AxeResults>(
    `axe.run({ resultTypes: ['violations'], preload: false })`
  );
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(node => `${id}: ${node.html} ${node.failureSummary}`));
}
