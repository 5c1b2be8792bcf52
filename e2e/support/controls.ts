import { expect, type Page } from '@playwright/test';

import { expectAccessible } from './axe';
import { button } from './leave-screens';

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
