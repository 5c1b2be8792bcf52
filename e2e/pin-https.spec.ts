import { findChromium } from '../scripts/lib/chromium';
import { expect, expectAccessible, test } from './support';

const OTHER_MACHINE = 'leave.test';

test.use({
  launchOptions: {
    executablePath: findChromium(),
    args: [
      '--no-proxy-server',
      `--host-resolver-rules=MAP ${OTHER_MACHINE} 127.0.0.1, MAP * ~NOTFOUND`,
    ],
  },
});

test('over plain HTTP from another machine, the page asks for HTTPS', async ({
  page,
  server,
  guard,
}) => {
  const origin = server.url.replace('127.0.0.1', OTHER_MACHINE);
  guard.origins.add(origin);
  await page.goto(`${origin}/app/`);
  await expect(page.getByRole('heading', { name: 'This page needs HTTPS' })).toBeVisible();
  await expect(page.getByRole('textbox')).toHaveCount(0);
  await expectAccessible(page);
});
