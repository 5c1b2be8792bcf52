import {
  button,
  decide,
  doubleTextSize,
  expect,
  fillLeave,
  heading,
  openTab,
  shown,
  signIn,
  test,
} from './support';

const WIDTH = 320;
test.use({ viewport: { width: WIDTH, height: 640 } });

/** The box of each line that these words of a text are drawn on. */
function linesOf(text, words: RegExp) {
  return text.evaluate(async ({ firstChild, ownerDocument }, words) => {
    await ownerDocument.fonts.ready;
    const { index, 0: found } = words.exec(firstChild.data);
    const range = ownerDocument.createRange();
    range.setStart(firstChild, index);
    range.setEnd(firstChild, index + found.length);
    const boxes = [...range.getClientRects()];
    return [...new Map(boxes.map((box) => [box.top, box.toJSON()])).values()];
  }, words);
}

const boxOfTab = (page, name: string) => page.getByRole('tab', { name, exact: true }).boundingBox();

test("History's five tabs share one line", async ({ page, org }) => {
  await signIn(page, org.employee);
  await openTab(page, 'History');
  expect((await boxOfTab(page, 'Cancelled')).y).toBe((await boxOfTab(page, 'All')).y);
});

test('a range of dates moves to the next line whole', async ({ page, org }) => {
  const weeks = [org.week(0), org.week(1)];
  const week = weeks.find(({ startDate, endDate }) => endDate.startsWith(startDate.slice(0, 7)));
  const colleague = await org.addPerson({ fullName: 'Priya Nair' });
  await decide(org.superior, await org.requestLeave(colleague, week), true);
  await org.requestLeave(org.employee, week);
  await signIn(page, org.superior);
  await openTab(page, 'Approvals');
  expect(await linesOf(shown(page, /^Also away/), /\(\d+\s+–\s+\d+\s\w+/)).toHaveLength(1);
});

test('the widest date fits its half of the leave form', async ({ page, org }) => {
  const date = `${org.year + 1}-05-30`;
  await signIn(page, org.employee);
  await fillLeave(page, { startDate: date, endDate: date });
  const lines = await linesOf(shown(page, `30 May ${org.year + 1}`).first(), /.+/);
  const { x, width } = await page.getByLabel('Start date').boundingBox();
  expect(lines).toHaveLength(1);
  expect(lines[0].right).toBeLessThanOrEqual(x + width - 12);
});

test('at 200% text, a long word stays whole in a row and in the header', async ({ page, org }) => {
  await signIn(page, org.admin);
  await doubleTextSize(page);
  await expect.poll(() => linesOf(shown(page, 'Administration'), /.+/)).toHaveLength(1);
  await button(page, /^Administration/).click();
  const title = await linesOf(heading(page, 'Administration'), /.+/);
  expect(title).toHaveLength(1);
  expect(title[0].right).toBeLessThanOrEqual(WIDTH - 16);
});
