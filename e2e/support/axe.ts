import { expect, type Page } from '@playwright/test';
import axe from 'axe-core';

declare const window: { axe: typeof axe };

/** Fails on any violation that axe finds on the page as it is now. */
export async function expectAccessible(page: Page): Promise<void> {
  // The content security policy forbids a script tag, but does not bind the test's own evaluation.
  await page.evaluate(axe.source);
  const { violations } = await page.evaluate(() => window.axe.run());
  const found = violations.flatMap(({ id, nodes }) =>
    nodes.map((node) => `${id}: ${node.html}\n${node.failureSummary}`),
  );
  expect(found, 'accessibility violations').toEqual([]);
}
