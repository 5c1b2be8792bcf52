import sharp from 'sharp';

import { button, expect, expectAccessible, shown, test } from './support';
import {
  chooseFile,
  coloursOf,
  confirmPhoto,
  givePhoto,
  openEditor,
  quarters,
  savedProfile,
  storedPhoto,
  UPRIGHT,
} from './support/profile-screens';

test('a 12 megapixel photo is shrunk on the device, and leaves typing alone', async ({
  page,
  org,
}) => {
  const original = await quarters(4000, 3000, 60)
    .withExif({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '51/1 30/1 0/1' } })
    .jpeg({ quality: 90 })
    .toBuffer();
  expect(original.length).toBeGreaterThan(2_097_152);
  await openEditor(page, org.employee);
  await page.getByLabel('Display name').fill('Emil Kovac');

  await chooseFile(page, original);
  await expect(button(page, 'Next')).toBeEnabled();
  await expectAccessible(page);
  await button(page, 'Next').click();
  await expect(page.getByRole('img', { name: 'Preview of your new photo' })).toBeVisible();
  await expectAccessible(page);
  const upload = page.waitForResponse('**/me/photo');
  await button(page, 'Use photo').click();
  const length = await (await upload).request().headerValue('content-length');
  expect(Number(length ?? Infinity)).toBeLessThanOrEqual(300_000);

  await expect(shown(page, 'Photo updated')).toBeVisible();
  await expect(page.getByLabel('Display name')).toHaveValue('Emil Kovac');
  const stored = await storedPhoto(page, org.employee);
  expect(await coloursOf(stored)).toEqual(UPRIGHT);
  expect((await sharp(stored).metadata()).exif).toBeUndefined();
});

for (const format of ['jpeg', 'webp'] as const) {
  test(`all eight orientations of a ${format} end upright`, async ({ page, org }) => {
    // How a camera stores an upright scene under each EXIF value: mirrored or not, then turned.
    const turns = [0, 0, 180, 180, 270, 270, 90, 90];
    await openEditor(page, org.employee);
    for (const [index, angle] of turns.entries()) {
      const orientation = index + 1;
      const scene = await quarters().flop([2, 4, 5, 7].includes(orientation)).png().toBuffer();
      const file = sharp(scene).rotate(angle).withMetadata({ orientation }).toFormat(format);
      await chooseFile(page, await file.toBuffer());
      const upload = page.waitForResponse('**/me/photo');
      await confirmPhoto(page);
      await upload;
      expect(await coloursOf(await storedPhoto(page, org.employee)), `${orientation}`).toEqual(
        UPRIGHT,
      );
    }
  });
}

test('a photo that lies on its side can be rotated', async ({ page, org }) => {
  await openEditor(page, org.employee);
  await chooseFile(page, await quarters().rotate(270).jpeg().toBuffer());
  await button(page, 'Rotate').click();
  await confirmPhoto(page, 'Photo updated');
  expect(await coloursOf(await storedPhoto(page, org.employee))).toEqual(UPRIGHT);
});

test('the crop moves and zooms by keyboard, and keeps its place when adjusted and rotated', async ({
  page,
  org,
}) => {
  await openEditor(page, org.employee);
  await chooseFile(page, await quarters().webp().toBuffer());
  await page.getByLabel('Zoom').press('End');
  await page.keyboard.press('Shift+Tab');
  for (let step = 0; step < 30; step += 1) {
    await page.keyboard.press('ArrowLeft');
    await page.keyboard.press('ArrowDown');
  }
  await button(page, 'Next').click();
  await button(page, 'Adjust').click();
  await expect(page.getByLabel('Zoom')).toHaveValue('5');
  await button(page, 'Rotate').click();
  await confirmPhoto(page, 'Photo updated');
  expect(await coloursOf(await storedPhoto(page, org.employee))).toEqual(Array(4).fill('green'));
});

test('transparency ends on white', async ({ page, org }) => {
  const clear = { width: 99, height: 99, channels: 4, background: '#0000' } as const;
  await openEditor(page, org.employee);
  await chooseFile(page, await sharp({ create: clear }).png().toBuffer());
  await confirmPhoto(page, 'Photo updated');
  expect(await coloursOf(await storedPhoto(page, org.employee))).toEqual(Array(4).fill('white'));
});

test('an unusable file is refused by cause, and the old photo stays', async ({ page, org }) => {
  const whole = await quarters(600, 400, 60).jpeg().toBuffer();
  const png = await quarters(600, 400, 60).png().toBuffer();
  const heic = Buffer.from('\0\0\0\x18ftypheic\0\0\0\0mif1heic');
  await givePhoto(page, org.employee, whole);
  const { photoUrl } = await savedProfile(org.employee);
  await openEditor(page, org.employee);

  for (const [file, cause, type] of [
    [whole.subarray(0, whole.length / 2), /damaged or incomplete/],
    [Buffer.from('a shopping list'), /not a readable JPEG/],
    [heic, /HEIC photos cannot be read here/],
    [png.subarray(0, png.length / 2), /not a readable JPEG/],
    [Buffer.alloc(0), /This file is empty/],
    [heic, /Save a HEIC photo as a JPEG/, 'application/octet-stream'],
  ] as const) {
    await chooseFile(page, file, type);
    await expect(page.getByRole('alert')).toHaveText(cause);
  }
  expect(await savedProfile(org.employee)).toMatchObject({ photoUrl });
});
