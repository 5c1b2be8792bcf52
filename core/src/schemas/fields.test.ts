import { expect, test, vi } from 'vitest';

import { calendarDate, email, identifier, newPassword, oneTimeCode, requiredNote } from './fields';
import { fullName, peopleQuery, profileChanges } from './people';

const messagesOf = (schema, typed) =>
  schema.safeParse(typed).error?.issues.map(({ message }) => message);

test('a name is cleaned first, and then may have 100 characters of any kind', () => {
  expect(fullName.parse(` ${'e\u0301'.repeat(100)} `)).toBe('é'.repeat(100));
  expect(fullName.parse('😀'.repeat(100))).toBe('😀'.repeat(100));
});

test.each([
  [undefined, 'Name is required'],
  ['  ', 'Name is required'],
  ['\u200b\u2060', 'Name is required'],
  [7, 'Name must be text'],
  ['Kim\ud83d', 'Name contains a broken character'],
  ['k'.repeat(101), 'Name can have at most 100 characters'],
])('the name %j is refused with its cause', (typed, message) => {
  expect(messagesOf(fullName, typed)).toEqual([message]);
});

test('a reason holds 1 to 500 characters, and a Windows line break is one', () => {
  const reason = requiredNote('Reason');
  expect(reason.parse(`a\r\n${'😀'.repeat(498)}`)).toBe(`a\n${'😀'.repeat(498)}`);
  expect(messagesOf(reason, 'a'.repeat(501))).toEqual(['Reason can have at most 500 characters']);
  expect(messagesOf(reason, ' \n')).toEqual(['Reason is required']);
});

test.each([
  [' Kim@Example.ORG ', 'kim@example.org'],
  ['ｋｉｍ＠ｅｘａｍｐｌｅ．ｏｒｇ', 'kim@example.org'],
  ['\u202akim\u2060@example.org\u200d\u202c', 'kim@example.org'],
  ['mailto:kim@example.org', 'kim@example.org'],
  ['İpek@example.org', 'ipek@example.org'],
  ['o’dara@example.org', "o'dara@example.org"],
  ['ann\u2011lee@north–gate.org', 'ann-lee@north-gate.org'],
  ['guard١٢@example.org', 'guard12@example.org'],
  ['josé.l+leave@münchen.example.de', 'josé.l+leave@münchen.example.de'],
])('the e-mail %j is %s', (typed, stored) => {
  expect(email.parse(typed)).toBe(stored);
});

test.each([
  'kim',
  'kim@example',
  'kim lee@example.org',
  'a@example.org, b@example.org',
  'kim..lee@example.org',
  '"kim@example.org"',
  "'kim@example.org'",
  '(kim@example.org)',
  'e-mail:kim@example.org',
  'kim@example.org/',
  'kim@example.org?subject=Leave',
])('%j is no e-mail', (typed) => {
  expect(messagesOf(email, typed)).toEqual(['Enter an e-mail like name@example.org']);
});

test('a password keeps its spaces, and is the same however its accents were composed', () => {
  expect(newPassword.parse(' cafe\u0301 noir ')).toBe(' café noir ');
  expect(messagesOf(newPassword, '😀'.repeat(7))).toEqual(['Password needs at least 8 characters']);
  expect(messagesOf(newPassword, 'a'.repeat(129))).toEqual([
    'Password can have at most 128 characters',
  ]);
});

test.each([
  ['2027-02-29', 'is not a real date'],
  ['2027-04-31', 'is not a real date'],
  ['2027-3-8', 'must be written as YYYY-MM-DD'],
  ['08/03/2027', 'must be written as YYYY-MM-DD'],
  ['2027-03-08T00:00:00Z', 'must be written as YYYY-MM-DD'],
])('the date %s %s', (typed, cause) => {
  expect(messagesOf(calendarDate('Start date'), typed)).toEqual([`Start date ${cause}`]);
});

test.each([
  ['Name', fullName],
  ['Phone', profileChanges.shape.phone],
  ['Search', peopleQuery.shape.q],
  ['E-mail', email],
  ['Password', newPassword],
  ['Code', oneTimeCode('Code')],
  ['Number', identifier('Number')],
  ['Reason', requiredNote('Reason')],
])('%s refuses 60 KB of combining marks by length, before any cleaning', (label, schema) => {
  const normalize = vi.spyOn(String.prototype, 'normalize');
  const messages = messagesOf(schema, `a${'\u0301\u0323'.repeat(15_000)}`);
  const cleanings = normalize.mock.calls.length;
  normalize.mockRestore();
  expect(messages).toEqual([expect.stringMatching(`^${label} can have at most`)]);
  expect(cleanings).toBe(0);
});
