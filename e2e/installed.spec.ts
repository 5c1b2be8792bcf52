import { expect, heading, signIn, test, unlock } from './support';
import { clockScript } from './support/clock';
import { watch } from './support/watch';

/** Starts a browser that keeps its data, as installing needs. With a path, in an app's own window. */
const installedTest = test.extend({
  serviceWorkers: 'allow',
  async launch({ playwright, launchOptions, server, guard }, use, testInfo) {
    let context;
    await use(async (path) => {
      await context?.close();
      context = await playwright.chromium.launchPersistentContext(testInfo.outputPath('profile'), {
        ...launchOptions,
        args: [...launchOptions.args, ...(path ? [`--app=${server.url}${path}`] : [])],
      });
      watch(context, guard);
      await context.addInitScript(clockScript());
      return context.pages()[0];
    });
    await context?.close();
  },
});

installedTest('Chromium can install the app, and finds Home inside it', async ({ launch, org }) => {
  const page = await launch();
  await signIn(page, org.employee);
  const devTools = await page.context().newCDPSession(page);
  expect(await devTools.send('Page.getInstallabilityErrors')).toEqual({ installabilityErrors: [] });

  const { errors, data, manifest } = await devTools.send('Page.getAppManifest');
  expect(errors).toEqual([]);
  expect(page.url().startsWith(manifest.scope)).toBe(true);
  const { display, theme_color, icons } = JSON.parse(data);
  expect(display).toBe('standalone');
  await expect(page.locator('meta[name=theme-color]')).toHaveAttribute('content', theme_color);
  const appleIcon = await page.locator('link[rel=apple-touch-icon]').getAttribute('href');
  for (const path of [appleIcon, ...icons.map(({ src }) => src)]) {
    expect((await page.request.get(path)).headers()['content-type']).toBe('image/png');
  }

  await page.goto('/health');
  const notTheApp = await devTools.send('Page.getInstallabilityErrors');
  expect(notTheApp.installabilityErrors).not.toEqual([]);
});

installedTest('Back stays in an installed app that a link opened', async ({ launch, org }) => {
  const request = await org.requestLeave(org.employee, org.week().days(0, 4));
  await signIn(await launch(), org.employee);

  const page = await launch(`/app/requests/${request.id}`);
  await unlock(page);
  await expect(heading(page, 'Leave request')).toBeVisible();
  await page.goBack();
  await expect(page.getByText(/days? remaining$/)).toBeVisible();
});

test("Android's Back closes a sheet, and leaves the screen open", async ({ page, org }) => {
  // A desktop has no such button, so the test asks the page's watcher as Android would.
  await page.addInitScript(() => {
    window.CloseWatcher = class extends window.CloseWatcher {
      constructor() {
        super();
        window.pressBack = () => this.requestClose();
      }
    };
  });
  await signIn(page, org.employee);
  await page.getByRole('tab', { name: 'History' }).click();
  await page.getByRole('button', { name: /^Year/ }).click();
  await expect(page.getByRole('dialog')).toBeVisible();
  await page.evaluate(() => window.pressBack());
  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(heading(page, 'History')).toBeVisible();
});

test('the header and the tab bar keep clear of a notch and a home bar', async ({ page, org }) => {
  const insets = { top: 59, bottom: 34 };
  const devTools = await page.context().newCDPSession(page);
  await devTools.send('Emulation.setSafeAreaInsetsOverride', { insets });
  await signIn(page, org.employee);
  await expect(page.locator('meta[name=viewport]')).toHaveAttribute(
    'content',
    /viewport-fit=cover/,
  );
  await page.getByRole('tab', { name: 'History' }).click();

  expect((await heading(page, 'History').boundingBox()).y).toBeGreaterThan(insets.top);
  const bar = await page.getByRole('tablist', { name: 'Sections' }).boundingBox();
  expect(bar.y + bar.height).toBeLessThanOrEqual(page.viewportSize().height - insets.bottom);
});
