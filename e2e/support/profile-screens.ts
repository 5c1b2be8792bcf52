import { randomBytes, randomUUID } from 'node:crypto';

import type { User } from '@employee-leave/core/schemas/people';
import { expect, type Page } from '@playwright/test';
import sharp from 'sharp';

import type { Member } from '../../scripts/lib/organisation';
import { button, openTab, shown, signIn } from '.';

export const savedProfile = (member: Member) => member.api.get<User>('/me');

export async function openEditor(page: Page, member: Member) {
  await signIn(page, member);
  await openTab(page, 'Profile');
  await button(page, 'Edit profile').click();
}

/** Chooses a file in the browser's dialog. Its name and type say JPEG, whatever it holds. */
export async function chooseFile(page: Page, buffer: Buffer, mimeType = 'image/jpeg') {
  await button(page, /^(Add|Change) photo$/).click();
  const dialog = page.waitForEvent('filechooser');
  await button(page, 'Choose from library').click();
  await (await dialog).setFiles({ name: 'photo.jpg', mimeType, buffer });
}

/** Looks for the toast first, since it may be gone by the time the screen has closed. */
export async function confirmPhoto(page: Page, toast?: string) {
  await button(page, 'Next').click();
  await button(page, 'Use photo').click();
  if (toast) await expect(shown(page, toast)).toBeVisible();
  await expect(page.getByRole('heading', { name: 'New photo' })).toBeHidden();
}

const palette = {
  red: [255, 0, 0],
  green: [0, 255, 0],
  blue: [0, 0, 255],
  yellow: [255, 255, 0],
  white: [255, 255, 255],
  black: [0, 0, 0],
};
export const UPRIGHT = ['red', 'green', 'blue', 'yellow'] as const;

/** Red and green above blue and yellow. Grain makes it as hard to compress as a real photo. */
export function quarters(width = 600, height = 400, grain = 0) {
  const pixels = randomBytes(width * height * 3);
  for (let at = 0; at < pixels.length; at += 1) {
    const index = Math.floor(at / 3);
    const quarter = (index % width < width / 2 ? 0 : 1) + (index < (width * height) / 2 ? 0 : 2);
    const level = palette[UPRIGHT[quarter] ?? 'black'][at % 3] ?? 0;
    pixels[at] = Math.abs(level - Math.round(((pixels[at] ?? 0) / 255) * grain));
  }
  return sharp(pixels, { raw: { width, height, channels: 3 } });
}

/** The nearest named colour in the middle of each quarter, in reading order. */
export async function coloursOf(picture: Buffer): Promise<(string | undefined)[]> {
  const pixels = await sharp(picture).resize(8, 8).removeAlpha().raw().toBuffer();
  return [9, 14, 49, 54].map((index) => {
    const distance = (levels: number[]) =>
      Math.hypot(...levels.map((level, channel) => level - (pixels[index * 3 + channel] ?? 0)));
    return Object.entries(palette).sort(([, a], [, b]) => distance(a) - distance(b))[0]?.[0];
  });
}

export async function storedPhoto(page: Page, member: Member): Promise<Buffer> {
  const { photoUrl } = await savedProfile(member);
  const headers = { authorization: `Bearer ${member.token}` };
  const response = await page.request.get(String(photoUrl), { headers });
  await expect(response).toBeOK();
  return response.body();
}

export function postPhoto(page: Page, member: Member, buffer: Buffer, key: string = randomUUID()) {
  return page.request.post('/me/photo', {
    headers: { authorization: `Bearer ${member.token}`, 'idempotency-key': key },
    multipart: { photo: { name: 'photo.jpg', mimeType: 'image/jpeg', buffer } },
  });
}

export async function givePhoto(page: Page, member: Member, buffer: Buffer) {
  await expect(await postPhoto(page, member, buffer)).toBeOK();
}
