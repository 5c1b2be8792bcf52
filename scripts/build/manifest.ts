import { writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { colors } from '../../mobile/constants/theme';

const icon = (file: string, size: number, purpose = 'any') => ({
  src: `/app/${file}.png`,
  sizes: `${size}x${size}`,
  type: 'image/png',
  purpose,
});

/** Writes what a browser needs to install the app on a home screen. */
export function writeManifest(folder: string): void {
  const manifest = {
    name: 'Employee Leave',
    short_name: 'Leave',
    description: 'Request, track and approve time off',
    lang: 'en-GB',
    // No slash at the end: Home's address has none, and would be outside the app.
    id: '/app',
    scope: '/app',
    start_url: '/app',
    display: 'standalone',
    theme_color: colors.navy,
    background_color: colors.navy,
    icons: [icon('icon-192', 192), icon('icon-512', 512), icon('icon-maskable', 512, 'maskable')],
  };
  writeFileSync(join(folder, 'manifest.webmanifest'), JSON.stringify(manifest));
}
