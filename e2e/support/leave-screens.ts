import { expect, type Page } from '@playwright/test';

import { button, heading, openTab, shown } from './controls';

/** Home's "As of". The other tabs stay in the page, and have their own. */
export const balanceAge = (page: Page) => page.getByText(/^Annual leave \d{4}As of/);

/** Opens the leave form from Home or an empty History, and fills it in. */
export async function fillLeave(
  page: Page,
  dates: { startDate: string; endDate: string },
  reason = 'Family visit',
) {
  await button(page, 'New leave').click();
  await page.getByLabel('Start date').fill(dates.startDate);
  await page.getByLabel('End date').fill(dates.endDate);
  await page.getByLabel('Reason').fill(reason);
}

export async function submitLeave(page: Page) {
  await button(page, 'Submit request').click();
  await expect(heading(page, 'Leave request')).toBeVisible();
}

/** Opens the requester's item in the inbox. */
export async function openApproval(page: Page, requester: string) {
  await openTab(page, 'Approvals');
  await page.getByRole('button', { name: requester }).click();
}

export async function approve(page: Page) {
  await button(page, 'Approve').click();
  await button(page, 'Yes, approve').click();
}

/** From Home. */
export const openBalance = (page: Page) => button(page, /^Annual leave \d{4}/).click();

/** Opens a report's page, as their superior. */
export async function openPerson(page: Page, name: string) {
  await openTab(page, 'Approvals');
  await openTab(page, 'People');
  await page.getByRole('button', { name }).click();
  await expect(heading(page, name)).toBeVisible();
}

/** Expects a row for each label, with its value. */
export async function expectFacts(page: Page, facts: Record<string, string>) {
  for (const [label, value] of Object.entries(facts)) {
    await expect(shown(page, label + value)).toBeVisible();
  }
}
