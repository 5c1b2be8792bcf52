import { expect, type Page } from '@playwright/test';

import { enterPin } from './sign-in';

declare const document: EventTarget;
declare const localStorage: Record<string, string>;

/** All that the app keeps in this browser's local storage, as text. */
export const stored = (page: Page) => page.evaluate(() => JSON.stringify({ ...localStorage }));

export const untilSaved = (page: Page, text: string) =>
  expect.poll(() => stored(page)).toContain(text);

export async function enterWrongPins(page: Page, count: number, title = 'Enter your PIN') {
  for (let done = 0; done < count; done += 1) await enterPin(page, title, '000000');
}

/** Hides the page, moves its clock, and shows it again. */
export async function goAway(page: Page, minutes: number) {
  await page.evaluate((minutes) => {
    const earlierNow = Date.now;
    for (const value of ['hidden', 'visible']) {
      Object.defineProperty(document, 'visibilityState', { value, configurable: true });
      document.dispatchEvent(new Event('visibilitychange', { bubbles: true }));
      Date.now = () => earlierNow() + minutes * 60_000;
    }
  }, minutes);
}
