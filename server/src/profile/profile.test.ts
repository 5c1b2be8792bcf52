import { expect, test } from 'vitest';

import { startTeam } from '../testing/organisation';
import { ok, outcome, outcomeOf } from '../testing/server';

test('names in any script are stored clean', async () => {
  const { employee } = await startTeam();
  const unchanged = ["Tam O'Shea-Bell", 'Tam O’Shea', 'Suharti', '李', 'سارة', '<i>Bo</i>'];
  const names = [
    ...[...unchanged, 'محمد\u200cرضا', '😀'.repeat(100)].map((name) => [name, name]),
    ['  Bo \u00a0Berg ', 'Bo Berg'],
    ['Rene\u0301e', 'Renée'],
    ['\u202aBo Berg\u202c', 'Bo Berg'],
    ['Bo\nBerg\0', 'Bo Berg'],
  ];
  for (const [typed, stored] of names) {
    await ok(employee.patch('/me', { fullName: typed }));
    expect((await employee.read('/me')).fullName).toBe(stored);
  }
});

test('a name that looks empty, is too long or is broken is refused', async () => {
  const { employee } = await startTeam();
  for (const [fullName, cause] of [
    ['   ', /required/],
    ['\u200b\u2060', /required/],
    ['n'.repeat(101), /at most 100/],
    ['Bo\ud83d', /broken/],
    [null, /must be text/],
  ]) {
    const refused = await employee.patch('/me', { fullName });
    expect(outcomeOf(refused)).toBe('400 invalid fullName');
    expect(refused.body.message).toMatch(cause);
  }
  expect((await employee.read('/me')).fullName).toBe('Eve Employee');
});

test("a phone is read as typed, in the organisation's country, and stored as E.164", async () => {
  const { employee, admin } = await startTeam();
  const london = '+442079460123';
  for (const [country, typed, stored] of [
    ['GB', '020 7946 0123', london],
    ['US', london, london],
    ['GB', '0044 20 7946 0123', london],
    ['GB', '+44 (0)20 7946 0123', london],
    ['GB', '\u202d+44 20 7946 0123\u202c', london],
    ['GB', 'tel:+44-20-7946-0123', london],
    ['GB', '+٤٤ ٢٠ ٧٩٤٦ ٠١٢٣', london],
    ['GB', '＋４４ ２０ ７９４６ ０１２３', london],
    ['IN', '+४४ २० ७९४६ ०१२३', london],
    ['US', '202.555.0177', '+12025550177'],
    ['ID', '62812 3456 700', '+628123456700'],
    ['GB', '', null],
    ['GB', london, london],
    ['GB', null, null],
  ]) {
    await ok(admin.patch('/admin/org', { country }));
    expect((await ok(employee.patch('/me', { phone: typed }))).phone, typed).toBe(stored);
  }
});

test('a bad phone is refused by cause, and the name sent with it is not saved', async () => {
  const { employee } = await startTeam();
  for (const [phone, cause] of [
    ['020 7946 01', /too short|not a valid/],
    ['020', /too short/],
    ['+999 123456789', /country code/],
    ['020 7946 0123 / 020 7946 0124', /too long|one number/],
    ['+1 202 555 0177 ext. 4', /extension/],
    ['at the desk', /digits/],
  ]) {
    const refused = await employee.patch('/me', { phone, fullName: 'Changed' });
    expect(outcomeOf(refused)).toBe('400 invalid phone');
    expect(refused.body.message).toMatch(cause);
  }
  expect(await employee.read('/me')).toMatchObject({ fullName: 'Eve Employee', phone: null });
});

test('a phone with two readings is refused with both, and either can then be saved', async () => {
  const { employee, admin } = await startTeam();
  await ok(admin.patch('/admin/org', { country: 'DE' }));
  const refused = await employee.patch('/me', { phone: '49 171 2345678' });
  expect(outcomeOf(refused)).toBe('400 invalid phone');
  expect(refused.body).toMatchObject({
    message: 'This could be +49 171 2345678 or +49 491 712345678. Which one is yours?',
    readings: ['+491712345678', '+49491712345678'],
  });
  for (const phone of refused.body.readings) {
    expect(await ok(employee.patch('/me', { phone }))).toMatchObject({ phone });
  }
});

test('a name and a phone changed at once from two devices both survive', async () => {
  const { employee, colleague } = await startTeam();
  await Promise.all([
    ok(employee.patch('/me', { fullName: 'Zed Zephyr' })),
    ok(employee.patch('/me', { phone: '020 7946 0123' })),
    ok(employee.patch('/me', {})),
  ]);
  expect(await employee.read('/me')).toMatchObject({
    fullName: 'Zed Zephyr',
    phone: '+442079460123',
  });
  expect((await colleague.read('/colleagues?q=zephyr')).items).toMatchObject([{ id: employee.id }]);
});

test('no other field of the user can be changed', async () => {
  const { employee } = await startTeam();
  const before = await employee.read('/me');
  const others = Object.keys(before).filter((key) => key !== 'fullName' && key !== 'phone');
  expect(others).toEqual(expect.arrayContaining(['role', 'superiorId', 'email', 'photoUrl']));
  for (const field of [...others, 'passwordHash']) {
    const refused = employee.patch('/me', { fullName: 'Changed', [field]: 'admin' });
    expect(await outcome(refused)).toBe(`400 invalid ${field}`);
  }
  expect(await employee.read('/me')).toEqual(before);
});
