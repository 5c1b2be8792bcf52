import { expect, type Page } from '@playwright/test';

/** Opens the app and signs in through its screen. */
export async function signIn(page: Page, person: { email: string; password: string }) {
  const button = page.getByRole('button', { name: 'Sign in', exact: true });
  await page.goto('/app/');
  await page.getByLabel('E-mail', { exact: true }).fill(person.email);
  await page.getByLabel('Password', { exact: true }).fill(person.password);
  await button.click();
  await expect(page.getByLabel('E-mail', { exact: true })).toBeHidden();
}
