import { readFile } from 'node:fs/promises';

import { dayOfMonth, formatDayInMonth, formatMonth } from '@employee-leave/core/calendar-month';
import type { Page } from '@playwright/test';

import {
  button,
  choose,
  decide,
  doubleTextSize,
  expect,
  expectAccessible,
  heading,
  openApproval,
  openSection,
  openTab,
  shown,
  signIn,
  test,
  type TestOrg,
} from './support';
import { stored, untilSaved } from './support/device';

test.use({ viewport: { width: 320, height: 640 } });

/** On one day, Priya of the office is on approved leave, and Emil has asked and handed over to her. */
async function planADay(org: TestOrg) {
  const date = org.week().startDate;
  const day = { startDate: date, endDate: date, reason: 'Hospital visit' };
  const priya = await org.addPerson({ fullName: 'Priya Nair', department: 'Office' });
  await decide(org.superior, await org.requestLeave(priya, day), true, 'Get well');
  await org.requestLeave(org.employee, { ...day, handoverUserId: priya.id });
  return { date, priya };
}

async function chooseDay(page: Page, org: TestOrg, date: string, away: string) {
  await expect(heading(page, formatMonth(org.today))).toBeVisible();
  if (dayOfMonth(date) < dayOfMonth(org.today)) await button(page, 'Next month').click();
  await button(page, `${formatDayInMonth(date)}, ${away}`).click();
}

async function downloadedRows(page: Page) {
  const download = page.waitForEvent('download');
  await button(page, /^Download/).click();
  const text = await readFile(await (await download).path(), 'utf8');
  expect(text).toMatch(/^\ufeffEmployee number,/);
  return text.split('\r\n').slice(1, -1);
}

test('a superior reads the month, its people and an approval at 200% text', async ({
  page,
  org,
}) => {
  const { date, priya } = await planADay(org);
  await signIn(page, org.superior);
  await doubleTextSize(page);

  await openApproval(page, 'Emil Novak');
  await expect(shown(page, 'The handover colleague, Priya Nair, is away too.')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Back').click();
  await expect(heading(page, 'Approvals')).toBeVisible();
  await expectAccessible(page);

  await openTab(page, 'Calendar');
  await chooseDay(page, org, date, '2 away (1 pending)');
  await expect(button(page, /Emil Novak.*Pending/)).toBeVisible();
  await expectAccessible(page);
  for (const day of await button(page, /^\w+day \d+, /).all()) {
    const { x = 0, width = 0, height = 0 } = (await day.boundingBox()) ?? {};
    expect(Math.min(width, height)).toBeGreaterThanOrEqual(44);
    expect(x + width).toBeLessThanOrEqual(320);
  }
  expect(await downloadedRows(page)).toEqual([
    `${priya.employeeNo},Priya Nair,Office,Annual leave,${date},${date},1`,
  ]);
  await button(page, /Priya Nair.*Approved/).click();
  await expect(shown(page, 'Hospital visit')).toBeVisible();
  await button(page, 'Back').click();

  await openTab(page, 'People');
  await expect(button(page, /Priya Nair.*11 of 12 left/)).toBeVisible();
  await expectAccessible(page);
  await untilSaved(page, '/team/people');
  expect(await stored(page)).not.toMatch(/Hospital|Get well/);
  await page.getByLabel('Search').fill('nair');
  await expect(button(page, /Emil Novak/)).toBeHidden();
  await button(page, /Priya Nair/).click();
  await expect(heading(page, 'Priya Nair')).toBeVisible();
});

test("an admin narrows the organisation's month, and its file, to a department", async ({
  page,
  org,
}) => {
  const { date } = await planADay(org);
  await signIn(page, org.admin);
  await doubleTextSize(page);
  await openSection(page, 'Calendar');
  await chooseDay(page, org, date, '2 away (1 pending)');
  await expect(button(page, /Priya Nair.*Approved/)).toBeVisible();
  await expectAccessible(page);
  expect(await downloadedRows(page)).toHaveLength(1);

  await choose(page, 'Department', 'Security');
  await expect(shown(page, '1 away (1 pending)')).toBeVisible();
  await expect(button(page, /Emil Novak.*Pending/)).toBeVisible();
  await expect(button(page, /Priya Nair/)).toBeHidden();
  expect(await downloadedRows(page)).toEqual([]);
});

test('Waiting, Calendar and People each have the tabs at the top of their own card', async ({
  page,
  org,
}) => {
  await signIn(page, org.superior);
  await openTab(page, 'Approvals');
  const tabs = page.getByRole('tablist', { name: 'Your team' });
  const card = tabs.locator('..');
  const { y } = await tabs.boundingBox();
  for (const [view, content] of Object.entries({ Calendar: 'Next month', People: 'Search' })) {
    await openTab(page, view);
    await expect(card.getByLabel(content)).toBeVisible();
    expect(await tabs.boundingBox()).toMatchObject({ y });
  }
});
