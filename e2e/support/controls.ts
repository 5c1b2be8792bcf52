import { expect, type Page } from '@playwright/test';

import { expectAccessible } from './axe';

export const heading = (page: Page, name: string) =>
  page.getByRole('heading', { name, exact: true });

export const button = (page: Page, name: string | RegExp) =>
  page.getByRole('button', { name, exact: true });

/** Playwright takes a no-break space for a space in a string, but not in a pattern. */
export const anySpaces = (pattern: RegExp) =>
  new RegExp(pattern.source.replaceAll(' ', '(?:\\s+)'), pattern.flags);

/** Covered screens stay in the page, so the same words can be there twice. */
export const shown = (page: Page, text: string | RegExp) =>
  page
    .getByText(typeof text === 'string' ? text : anySpaces(text), { exact: true })
    .filter({ visible: true });

export const openTab = (page: Page, name: string) =>
  page.getByRole('tab', { name: new RegExp(`^${name}`) }).click();

export const doubleTextSize = (page: Page) =>
  page.evaluate("document.documentElement.style.fontSize = '200%'");

export const field = (page: Page, label: string) =>
  page.getByLabel(label, { exact: true }).filter({ visible: true });

export async function fill(page: Page, values: Record<string, string>) {
  for (const [label, value] of Object.entries(values)) await field(page, label).fill(value);
}

/** Chooses the option that has this text in it. */
export async function choose(page: Page, label: string, text: string) {
  const select = field(page, label);
  await select.selectOption(
    await select.locator('option', { hasText: text }).getAttribute('value'),
  );
}

/** Answers the open sheet, which must be accessible. */
export async function confirm(page: Page, answer: string) {
  const sheet = page.getByRole('dialog');
  await expect(sheet).toBeVisible();
  await expectAccessible(page);
  await sheet.getByRole('button', { name: answer, exact: true }).click();
  await expect(sheet).toBeHidden();
}

/** From Home or any admin list. */
export async function openSection(page: Page, name: string) {
  const way = button(page, 'Back').or(button(page, /^Administration/));
  const hub = page.getByRole('heading', { name: 'Administration' });
  while (!(await hub.isVisible())) await way.click();
  await button(page, new RegExp(`^${name}`)).click();
}
