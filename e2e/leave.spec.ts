import {
  anySpaces,
  approve,
  button,
  decide,
  expect,
  expectAccessible,
  fillLeave,
  openApproval,
  openTab,
  shown,
  signIn,
  submitLeave,
  test,
} from './support';

test('acceptance 1: Monday to Friday is pending with 5 days, which Home shows as reserved', async ({
  page,
  org,
}) => {
  await signIn(page, org.employee);
  await expectAccessible(page);
  await fillLeave(page, org.week());
  await expect(page.getByText(/^5\s*working days$/)).toBeVisible();
  await expect(page.getByText(/^7\s*days left after this$/)).toBeVisible();
  await page.getByLabel('Handover colleague').selectOption({ label: 'Amara Okafor · 1' });
  await expectAccessible(page);
  await submitLeave(page);

  await expect(shown(page, 'Pending')).toBeVisible();
  await expect(page.getByText(/^Working days\s*5$/)).toBeVisible();
  await expect(shown(page, /^Handover\s*Amara Okafor · 1$/)).toBeVisible();
  await expect(shown(page, 'Submitted by Emil Novak')).toBeVisible();
  await expectAccessible(page);

  await button(page, 'Back').click();
  await expect(shown(page, '12 days remaining')).toBeVisible();
  await expect(shown(page, '7 available · 5 reserved · 0 used')).toBeVisible();
});

test('acceptance 2: approval leaves 7 remaining and none reserved', async ({
  page,
  org,
  newDevice,
}) => {
  const teammate = await org.addPerson({ fullName: 'Priya Nair' });
  await decide(org.superior, await org.requestLeave(teammate, org.week().days(2, 3)), true);
  await org.requestLeave(org.employee, org.week());
  await signIn(page, org.employee);
  await openTab(page, 'History');

  const superior = await newDevice();
  await signIn(superior, org.superior);
  await superior.getByRole('tab', { name: 'Approvals, 1 waiting' }).click();
  const item = superior.getByRole('button', { name: 'Emil Novak' });
  await expect(item).toContainText(`12 days remaining in ${org.year}`);
  await expect(item).toContainText('Also away: Priya Nair');
  await expectAccessible(superior);
  await item.click();
  await expect(shown(superior, '12 → 7')).toBeVisible();
  await expectAccessible(superior);
  await approve(superior);
  await expect(shown(superior, 'Nothing to decide')).toBeVisible();
  await expect(superior.getByRole('tab', { name: 'Approvals', exact: true })).toBeVisible();

  await openTab(page, 'Home');
  await expect(shown(page, '7 days remaining')).toBeVisible();
  await expect(shown(page, '7 available · 0 reserved · 5 used')).toBeVisible();
  await openTab(page, 'History');
  await page.getByRole('button', { name: /Annual leave.*Approved/ }).click();
  await expect(shown(page, 'Approved by Sofia Marin')).toBeVisible();
  await expect(button(page, 'Cancel request')).toBeHidden();
});

test('acceptance 3: rejecting needs a note, which the employee then reads', async ({
  page,
  org,
  newDevice,
}) => {
  const request = await org.requestLeave(org.employee, org.week());
  // So small that the note starts out of sight.
  await page.setViewportSize({ width: 320, height: 480 });
  await signIn(page, org.superior);
  await openApproval(page, 'Emil Novak');
  await button(page, 'Reject').click();
  await expect(shown(page, 'Note required')).toBeInViewport();
  expect(await org.employee.api.get(`/leave-requests/${request.id}`)).toMatchObject({
    status: 'Pending',
  });

  await page.getByLabel('Note').fill('<b>Short-staffed</b>');
  await expect(shown(page, 'Note required')).toBeHidden();
  await button(page, 'Reject').click();
  await button(page, 'Yes, reject').click();
  await expect(shown(page, 'Nothing to decide')).toBeVisible();

  const employee = await newDevice();
  await signIn(employee, org.employee);
  await openTab(employee, 'History');
  await employee.getByRole('button', { name: /Annual leave.*Rejected/ }).click();
  await expect(shown(employee, 'Rejected by Sofia Marin')).toBeVisible();
  await expect(shown(employee, '<b>Short-staffed</b>')).toBeVisible();
});

test('acceptance 4: 3 days are refused when 2 remain, and the form keeps what was typed', async ({
  page,
  org,
}) => {
  await org.setAllowance(org.employee, org.year, 2);
  await signIn(page, org.employee);
  await fillLeave(page, org.week().days(0, 2), 'Moving house');
  const answer = page.waitForResponse((response) => response.request().method() === 'POST');
  await button(page, 'Submit request').click();
  expect((await answer).status()).toBe(422);
  await expect(
    shown(
      page,
      `Insufficient balance: this needs 3 days in ${org.year} and you have 2 days available`,
    ),
  ).toBeInViewport();
  await expect(page.getByLabel('Reason')).toHaveValue('Moving house');

  await page.getByLabel('End date').fill(org.week().day(1));
  await expect(page.getByRole('alert')).toHaveCount(0);
  await submitLeave(page);
});

test('acceptance 5: a day inside approved leave is refused as overlapping', async ({
  page,
  org,
}) => {
  await decide(org.superior, await org.requestLeave(org.employee, org.week().days(2, 4)), true);
  await signIn(page, org.employee);
  await fillLeave(page, org.week().days(3, 3));
  await button(page, 'Submit request').click();
  await expect(
    shown(page, /^These dates overlap your approved request.* Ask Sofia Marin /),
  ).toBeInViewport();
});

test('acceptance 6: cancelling asks first, then releases the reserved days', async ({
  page,
  org,
}) => {
  await org.requestLeave(org.employee, org.week());
  await signIn(page, org.employee);
  await expect(shown(page, '7 available · 5 reserved · 0 used')).toBeVisible();
  await openTab(page, 'History');
  await page.getByRole('button', { name: /Annual leave.*Pending/ }).click();
  await button(page, 'Cancel request').click();
  await button(page, 'Keep request').click();
  await expect(button(page, /^Keep /)).toBeHidden();
  await expect(shown(page, 'Pending')).toBeVisible();

  await button(page, 'Cancel request').click();
  await expect(page.getByRole('dialog')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Yes, cancel it').click();
  await expect(shown(page, 'Cancelled by Emil Novak')).toBeVisible();
  await button(page, 'Back').click();
  expect(await shown(page, 'Request cancelled').count()).toBe(0);
  await expect(page.getByRole('button', { name: /Annual leave.*Cancelled/ })).toBeVisible();
  await openTab(page, 'Home');
  await expect(shown(page, '12 available · 0 reserved · 0 used')).toBeVisible();
});

test("acceptance 10: a new user's History is empty and offers New leave", async ({ page, org }) => {
  await signIn(page, org.employee);
  await openTab(page, 'History');
  await expect(shown(page, 'No leave requests yet')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'New leave').click();
  await expect(page.getByRole('heading', { name: 'New leave request' })).toBeVisible();
});

test('History filters by status and by the year of the leave', async ({ page, org }) => {
  await decide(org.superior, await org.requestLeave(org.employee, org.week().days(0, 1)), true);
  await org.requestLeave(org.employee, {
    startDate: `${org.year + 1}-03-01`,
    endDate: `${org.year + 1}-03-07`,
  });
  await signIn(page, org.employee);
  await openTab(page, 'History');
  const rows = page.getByRole('button', { name: /Annual leave.* · \d days/ });
  await expect(rows).toHaveText([/5 days.*Pending/, /2 days.*Approved/].map(anySpaces));

  await openTab(page, 'Approved');
  await expect(rows).toHaveText([/Approved/]);
  await button(page, 'Year: All years').click();
  await button(page, String(org.year + 1)).click();
  await expect(shown(page, 'No requests match')).toBeVisible();
  await openTab(page, 'All');
  await expect(rows).toHaveText([/Pending/]);
});

test('a decision that comes after a cancel says so', async ({ page, org }) => {
  const request = await org.requestLeave(org.employee, org.week());
  await signIn(page, org.superior);
  const loaded = page.waitForResponse(`**/approvals/${request.id}`);
  await openApproval(page, 'Emil Novak');
  await loaded;
  await org.employee.api.post(`/leave-requests/${request.id}/cancel`);
  await approve(page);
  await expect(shown(page, 'This request is already cancelled')).toBeVisible();
  await expect(button(page, 'Approve')).toBeHidden();
});
