import { expect, type Page } from '@playwright/test';

import { button } from './controls';

/** Chooses in a person field, by name or by a row such as "Nobody". */
export async function choosePerson(page: Page, label: string, name: string) {
  await button(page, new RegExp(`^${label}:`)).click();
  const sheet = page.getByRole('dialog');
  await sheet.getByRole('button', { name }).click();
  await expect(sheet).toBeHidden();
}
