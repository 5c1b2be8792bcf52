import {
  approve,
  button,
  choose,
  confirm,
  decide,
  expect,
  expectAccessible,
  field,
  fill,
  openApproval,
  openTab,
  shown,
  signIn,
  test,
  unlock,
} from './support';
import { choosePerson } from './support/choose-person';
import { addShift, addShiftPair, cutOffServer } from './support/guard-duty';

const NIGHT = /Mon \d+ \w+, 22:00 – Tue \d+ \w+, 06:00/.source;
const DAY = /Wed \d+ \w+, 06:00 – 14:00/.source;
const line = (page, label, text) => shown(page, new RegExp(`^${label}${text}$`));
const tab = (page, name) => page.getByRole('tab', { name, exact: true });

async function fillExchange(page, colleague) {
  await button(page, 'Guard exchange').click();
  await choose(page, 'Your shift', 'Main gate');
  await choosePerson(page, 'Colleague', colleague.fullName);
  await choose(page, 'Their shift', 'North quay');
  await fill(page, { 'Note (optional)': 'A wedding' });
}

test.describe('on devices far from the organisation', () => {
  test.use({ orgTimeZone: 'Asia/Tokyo', timezoneId: 'America/Los_Angeles' });

  test('acceptance check 7: an accepted and approved exchange swaps the two shifts', async ({
    page,
    org,
    newDevice,
  }) => {
    test.slow();
    const colleague = await org.addPerson({ fullName: 'Yara Haddad' });
    const { given, taken } = await addShiftPair(org, org.employee, colleague);

    await signIn(page, org.employee);
    await fillExchange(page, colleague);
    await expectAccessible(page);
    await button(page, 'Request exchange').click();
    await expect(shown(page, 'Awaiting colleague')).toBeVisible();
    await expect(line(page, 'You give', `${NIGHT}Main gate`)).toBeVisible();
    await expect(line(page, 'You take', `${DAY}North quay`)).toBeVisible();
    await expectAccessible(page);

    const theirs = await newDevice();
    await signIn(theirs, colleague);
    await tab(theirs, 'Guard, 1 waiting').click();
    await expect(shown(theirs, 'Awaiting you')).toBeVisible();
    await expect(line(theirs, 'You give', `${DAY}North quay`)).toBeVisible();
    await expect(line(theirs, 'You take', `${NIGHT}Main gate`)).toBeVisible();
    await expect(shown(theirs, 'A wedding')).toBeVisible();
    await expectAccessible(theirs);
    await button(theirs, 'Accept').click();
    await confirm(theirs, 'Yes, accept');
    await expect(tab(theirs, 'Guard')).toBeVisible();
    await expect(shown(theirs, 'Awaiting approval')).toBeVisible();

    const superiors = await newDevice();
    await signIn(superiors, org.superior);
    await openApproval(superiors, 'Emil Novak');
    await expect(shown(superiors, new RegExp(`^${NIGHT} · Main gate$`))).toBeVisible();
    await expect(shown(superiors, new RegExp(`^${DAY} · North quay$`))).toBeVisible();
    await approve(superiors);
    await expect(shown(superiors, 'Nothing to decide')).toBeVisible();

    await openTab(page, 'Home');
    await openTab(page, 'Guard');
    await expect(line(page, 'You take', `${DAY}North quay`)).toBeVisible();
    await expect(shown(page, /^Yara Haddad.*Approved$/)).toBeVisible();
    await expect(page.getByRole('img', { name: 'New' })).toBeVisible();
    await expect(tab(page, 'Guard')).toBeVisible();
    await expect(button(page, 'Cancel exchange')).toBeHidden();
    await tab(page, 'My shifts').click();
    await expectAccessible(page);
    await button(page, /North quay/).click();
    await expect(field(page, 'Your shift').locator('option')).toHaveText(['Choose', /North quay$/]);
    await expect(field(page, 'Your shift')).toHaveValue(taken.id);
    expect((await org.admin.api.get('/admin/guard-shifts')).items).toMatchObject([
      { id: given.id, userId: colleague.id },
      { id: taken.id, userId: org.employee.id },
    ]);
  });
});

test('the colleague declines one exchange and is told why they cannot accept another', async ({
  page,
  org,
}) => {
  const requester = await org.addPerson();
  await (await addShiftPair(org, requester, org.employee)).ask();
  await signIn(page, org.employee);
  await tab(page, 'Guard, 1 waiting').click();
  await button(page, 'Decline').click();
  await confirm(page, 'Yes, decline');
  await expect(shown(page, 'Declined')).toBeVisible();
  await expect(tab(page, 'Guard')).toBeVisible();

  await (await addShiftPair(org, requester, org.employee, 1)).ask();
  await decide(org.superior, await org.requestLeave(org.employee, org.week(1).days(0, 0)), true);
  await openTab(page, 'Home');
  await tab(page, 'Guard, 1 waiting').click();
  await button(page, 'Accept').click();
  await confirm(page, 'Yes, accept');
  await expect(shown(page, /^You have approved leave during the shift on/)).toBeVisible();
  await expect(button(page, 'Decline')).toBeEnabled();
});

test('the requester cancels, and reads why other exchanges ended', async ({ page, org }) => {
  const colleague = await org.addPerson();
  const pairs = await Promise.all(
    [0, 1, 2].map((week) => addShiftPair(org, org.employee, colleague, week)),
  );
  const [rejected, , accepted] = await Promise.all(pairs.map((pair) => pair.ask()));
  for (const { id } of [rejected, accepted]) {
    await colleague.api.post(`/guard-exchanges/${id}/respond`, { accept: true });
  }
  await decide(org.superior, rejected, false, 'We need you that night');
  await org.admin.api.delete(`/admin/guard-shifts/${pairs[1].taken.id}`);

  await signIn(page, org.employee);
  await openTab(page, 'Guard');
  await expect(line(page, "Approver's note", 'We need you that night')).toBeVisible();
  await expect(line(page, 'Reason', '.*deleted.*')).toBeVisible();
  await button(page, 'Cancel exchange').click();
  await confirm(page, 'Keep exchange');
  await expect(shown(page, 'Awaiting approval')).toBeVisible();
  await button(page, 'Cancel exchange').click();
  await confirm(page, 'Yes, cancel it');
  await expect(shown(page, 'Cancelled')).toHaveCount(2);
  expect((await org.superior.api.get('/approvals')).total).toBe(0);
});

test('a refused request names its cause and keeps the form', async ({ page, org }) => {
  const colleague = await org.addPerson();
  const { ask } = await addShiftPair(org, org.employee, colleague);
  await signIn(page, org.employee);
  await fillExchange(page, colleague);

  await choosePerson(page, 'Colleague', 'Sofia Marin');
  await expect(shown(page, /^They have no upcoming shifts/)).toBeVisible();
  await choosePerson(page, 'Colleague', colleague.fullName);
  await button(page, 'Request exchange').click();
  await expect(shown(page, "Choose one of your colleague's shifts")).toBeVisible();
  await choose(page, 'Their shift', 'North quay');

  const clash = await addShift(org, org.employee, org.week().day(2), 'Car park');
  await button(page, 'Request exchange').click();
  await expect(shown(page, /^You have another shift during the shift on/)).toBeVisible();

  await org.admin.api.delete(`/admin/guard-shifts/${clash.id}`);
  await ask();
  await button(page, 'Request exchange').click();
  await expect(shown(page, 'This shift is already part of an open exchange')).toBeVisible();
  await expect(field(page, 'Note (optional)')).toHaveValue('A wedding');
  await expectAccessible(page);
});

test('having no shift or no approver is explained', async ({ page, org }) => {
  const loner = await org.addPerson({ superiorId: null });
  await signIn(page, loner);
  await openTab(page, 'Guard');
  await expect(shown(page, 'No upcoming shifts')).toBeVisible();
  await button(page, 'New exchange').click();
  await expect(shown(page, 'You have no upcoming shifts')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Close').click();

  await addShift(org, loner, org.week().day(0), 'Main gate');
  await button(page, 'New exchange').click();
  await expect(shown(page, 'No approver assigned, contact your administrator')).toBeVisible();
  await expect(button(page, 'Request exchange')).toBeDisabled();
});

test('offline after a cold start, shifts and both boxes show and nothing can be sent', async ({
  page,
  org,
}) => {
  const colleague = await org.addPerson();
  await (await addShiftPair(org, org.employee, colleague)).ask();
  await (await addShiftPair(org, colleague, org.employee, 1)).ask();
  await addShift(org, org.employee, org.week(2).day(0), 'Car park');
  await signIn(page, org.employee);
  await openTab(page, 'Guard');
  await expect
    .poll(() => page.evaluate("localStorage['saved-data']"))
    .toMatch(/^(?=.*"box":"sent")(?=.*\["shifts",)(?=.*my-shifts)/);

  const reconnect = await cutOffServer(page);
  await page.reload();
  await unlock(page);
  await expect(shown(page, 'Offline, showing saved data')).toBeVisible();
  await expect(button(page, 'Accept')).toBeDisabled();
  await expect(button(page, 'Decline')).toBeDisabled();
  await tab(page, 'Sent').click();
  await expect(button(page, 'Cancel exchange')).toBeDisabled();
  await tab(page, 'My shifts').click();
  await button(page, /Car park/).click();
  await expect(field(page, 'Your shift').locator('option')).toHaveText(['Choose', /Car park$/]);
  await expect(button(page, 'Request exchange')).toBeDisabled();
  await reconnect();
  await expect(button(page, 'Request exchange')).toBeEnabled();
});
