import { join } from 'node:path';

import sharp from 'sharp';

import { colors } from '../../mobile/constants/theme';
import { mobileDir } from '../lib/paths';

// Everything is drawn on a square of 100, about its centre.
const calendar = `
  <mask id="cut">
    <rect x="-50" y="-50" width="100" height="100" fill="white"/>
    <g fill="none" stroke="black" stroke-linecap="round" stroke-linejoin="round">
      <path d="M-30-10H30" stroke-width="3"/>
      <path d="M-11 8l8 8L12 1" stroke-width="6"/>
    </g>
  </mask>
  <g fill="${colors.white}">
    <rect x="-27" y="-24" width="54" height="52" rx="9" mask="url(#cut)"/>
    <rect x="-16" y="-31" width="6" height="12" rx="3"/>
    <rect x="10" y="-31" width="6" height="12" rx="3"/>
  </g>`;

const ground = (radius: number) => `
  <linearGradient id="ground" x1="1" y1="0" x2="0" y2="1">
    <stop stop-color="${colors.blue.bright}"/>
    <stop offset="1" stop-color="${colors.navy}"/>
  </linearGradient>
  <rect x="-50" y="-50" width="100" height="100" rx="${radius}" fill="url(#ground)"/>`;

const scaled = (factor: number) => `<g transform="scale(${factor})">${calendar}</g>`;

function draw(size: number, shapes: string) {
  const box = `width="${size}" height="${size}" viewBox="-50 -50 100 100"`;
  return sharp(Buffer.from(`<svg xmlns="http://www.w3.org/2000/svg" ${box}>${shapes}</svg>`));
}

/** Draws the pictures in mobile/assets and mobile/public again, for when the theme or the drawing changes. */
export async function icons(): Promise<void> {
  const pictures = {
    // The App Store refuses an icon with an alpha channel.
    'assets/icon': draw(1024, ground(0) + calendar).removeAlpha(),
    // Android's launchers crop to any shape outside the middle 61%, and its splash to a circle.
    'assets/icon-foreground': draw(1024, scaled(0.68)),
    'assets/icon-background': draw(432, ground(0)),
    'assets/splash': draw(1024, calendar),
    'assets/favicon': draw(96, ground(22) + scaled(1.15)),
    // For a home screen. iOS rounds the corners itself, and Android crops outside the middle 80%.
    'public/icon-192': draw(192, ground(22) + calendar),
    'public/icon-512': draw(512, ground(22) + calendar),
    'public/icon-maskable': draw(512, ground(0) + scaled(0.88)),
    'public/apple-touch-icon': draw(180, ground(0) + calendar).removeAlpha(),
  };
  for (const [name, picture] of Object.entries(pictures)) {
    await picture.png({ compressionLevel: 9 }).toFile(join(mobileDir, `${name}.png`));
  }
}
