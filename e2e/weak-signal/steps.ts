import type { Page } from '@playwright/test';

import { button, signIn, unlock, type Member } from '../support';

/** Signs in, and opens a screen by its address. */
export async function openAs(page: Page, member: Member, path: string) {
  await signIn(page, member);
  await page.goto(`/app/${path}`);
  await unlock(page);
}

/** Taps a form's button, which says Retry after a loss. */
export const submits = (label: string) => (page: Page) =>
  button(page, label).or(button(page, 'Retry')).click();

/** Taps a button, and answers its question. */
export const confirms = (label: string | RegExp, answer: string) => async (page: Page) => {
  await button(page, label).click();
  await page.getByRole('dialog').getByRole('button', { name: answer, exact: true }).click();
};

/** Counts the items of a list that pass a test. */
export const counts =
  (member: Member, url: string, isCounted: (item) => unknown = Boolean) =>
  async () =>
    (await member.api.get<{ items: unknown[] }>(url)).items.filter(isCounted).length;

/** Counts 1 if a record passes a test. */
export const holds = (member: Member, url: string, isChanged: (record) => unknown) => async () =>
  Number(!!isChanged(await member.api.get(url)));
