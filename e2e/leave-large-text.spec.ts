import {
  button,
  decide,
  doubleTextSize,
  expect,
  expectAccessible,
  fillLeave,
  openBalance,
  openPerson,
  shown,
  signIn,
  test,
} from './support';

const WIDTH = 320;
test.use({ viewport: { width: WIDTH, height: 640 } });

async function signInWithLargeText(page, person) {
  await signIn(page, person);
  await doubleTextSize(page);
}

/** The screen is accessible, and these words are whole within its width. */
async function expectReadable(page, words: string | RegExp) {
  const text = shown(page, words).last();
  await expect(text).toBeVisible();
  const { x, width } = await text.boundingBox();
  expect(x).toBeGreaterThanOrEqual(0);
  expect(x + width).toBeLessThanOrEqual(WIDTH);
  await expectAccessible(page);
}

test('Home, Balance and the leave form reflow at 200% text', async ({ page, org }) => {
  await decide(org.superior, await org.requestLeave(org.employee, org.week()), true);
  await signInWithLargeText(page, org.employee);
  await expectReadable(page, /^Approved \w+ by Sofia Marin$/);
  await openBalance(page);
  await expectReadable(page, 'Reserved by pending requests');
  await button(page, 'Back').click();
  await fillLeave(page, org.week(1).days(3, 6));
  await expectReadable(page, /: days off$/);
  await button(page, 'See the holidays').click();
  await expectReadable(page, `No holidays in ${org.year}`);
});

test("a person's page and giving days back reflow at 200% text", async ({ page, org }) => {
  await decide(org.superior, await org.requestLeave(org.employee, org.week()), true);
  await signInWithLargeText(page, org.superior);
  await openPerson(page, 'Emil Novak');
  await expectReadable(page, /Works Mon – Fri$/);
  await button(page, /^Annual leave.*Approved$/).click();
  await button(page, 'Give days back').click();
  await expectReadable(page, 'days still counted');
});
