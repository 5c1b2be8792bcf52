import { dateInZone } from '@employee-leave/core/zoned-time';

import { decide, expect, expectAccessible, test } from '.';

test('a test organisation is ready to request and approve leave', async ({ org }) => {
  const request = await org.requestLeave(org.employee, org.week().days(0, 4));
  await decide(org.superior, request, true);
  expect(await org.employee.api.get('/balance')).toMatchObject({ year: org.year, remaining: 7 });
});

test('the test, the server and the page agree on the date', async ({ org, page }) => {
  await page.goto('/health');
  const pageNow = await page.evaluate(() => new Date().getTime());
  expect(Math.abs(pageNow - Date.now())).toBeLessThan(3_600_000);
  expect(dateInZone(Date.parse(org.createdAt), org.timeZone)).toBe(org.today);
  expect(Math.abs(Date.parse(org.createdAt) - Date.now())).toBeLessThan(3_600_000);
});

test('the guard sees uncaught errors and other hosts', async ({ newDevice, guard, server }) => {
  const page = await newDevice();
  const sameServerByName = `${server.url.replace('127.0.0.1', 'localhost')}/health`;
  await page.setContent(`<img src="${sameServerByName}"><script>throw new Error('oops')</script>`);
  await expect.poll(() => guard.faults.join()).toContain('oops');
  await expect.poll(() => guard.faults.join()).toContain(sameServerByName);
  guard.faults.length = 0;
});

test('axe runs under the content security policy and finds a violation', async ({ page }) => {
  await page.goto('/app/');
  await page.evaluate(() => document.body.append(document.createElement('button')));
  await expect(expectAccessible(page)).rejects.toThrow('button-name');
});

test('another device is a phone too', async ({ newDevice, server }) => {
  const page = await newDevice();
  await page.goto('/health');
  expect(page.url()).toBe(`${server.url}/health`);
  expect(page.viewportSize()).toEqual({ width: 390, height: 844 });
});
