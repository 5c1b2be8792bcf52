import { button, expect, openTab, signIn, test } from './support';

test('back from another tab, a long History starts at its top and loads no old pages', async ({
  page,
  org,
}) => {
  test.slow();
  const { employee, leaveTypes } = org;
  const oldest = await org.requestLeave(employee, {
    ...org.week(),
    leaveTypeId: leaveTypes.sick.id,
  });
  await employee.api.post(`/leave-requests/${oldest.id}/cancel`);
  for (let count = 0; count < 250; count += 1) {
    const { id } = await org.requestLeave(employee, org.week());
    await employee.api.post(`/leave-requests/${id}/cancel`);
  }
  await org.requestLeave(employee, org.week());

  await signIn(page, employee);
  await openTab(page, 'History');
  const newest = button(page, /^Annual leave.*Pending/);
  await newest.hover();
  await expect(async () => {
    await page.mouse.wheel(0, 4000);
    await expect(button(page, /^Sick leave/)).toBeVisible({ timeout: 200 });
  }).toPass({ intervals: [100] });

  await openTab(page, 'Profile');
  const pagesFetched = [];
  page.on('request', (call) => call.url().includes('/leave-requests') && pagesFetched.push(call));
  await openTab(page, 'History');
  await expect(newest).toBeInViewport();
  await expect.poll(() => pagesFetched.length).toBe(2);
});
