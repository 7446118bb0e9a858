import type { Page } from '@playwright/test';
import axe from 'axe-core';

/** Describes each serious or critical axe-core violation on the page. */
export async function findAccessibilityViolations(page: Page): Promise<string[]> {
  if (!(await page.evaluate('Boolean(window.axe)'))) await page.evaluate(axe.source);
  const { violations } = await page.evaluate<axe.AxeResults>(
    `axe.run({ iframes: false, resultTypes: ['violations'] })`,
  );
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(({ id, nodes: [node], nodes }) => {
      const reason = node?.failureSummary?.split('\n')[1]?.trim();
      return `${id} (${nodes.length}): ${reason}: ${node?.html.replace(/ class="[^"]*"/g, '').slice(0, 200)}`;
    });
}
