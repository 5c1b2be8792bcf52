import { expect, type Page } from '@playwright/test';

export const PIN = '135790';

/** Types a PIN once the keypad with this title is showing. */
export async function enterPin(page: Page, title: string, pin = PIN) {
  await expect(page.getByRole('heading', { name: title })).toBeVisible();
  await expect(page.getByRole('img', { name: '0 of 6 digits entered' })).toBeVisible();
  await page.keyboard.type(pin);
}

export async function choosePin(page: Page, pin = PIN) {
  await enterPin(page, 'Choose a PIN', pin);
  await enterPin(page, 'Confirm your PIN', pin);
}

/** Passes the lock, as after a reload. */
export async function unlock(page: Page, pin = PIN) {
  await enterPin(page, 'Enter your PIN', pin);
  await expect(page.getByRole('heading', { name: 'Enter your PIN' })).toBeHidden();
}

export async function enterPassword(page: Page, person: { email: string; password: string }) {
  await page.getByLabel('E-mail', { exact: true }).fill(person.email);
  await page.getByLabel('Password', { exact: true }).fill(person.password);
  await page.getByRole('button', { name: 'Sign in', exact: true }).click();
}

/** Opens the app on a device that this person has not used, signs in, and ends on Home. */
export async function signIn(page: Page, person: { email: string; password: string }) {
  await page.goto('/app/');
  await enterPassword(page, person);
  await choosePin(page);
  await expect(page.getByText(/days? remaining$/)).toBeVisible();
}
