import { keepTogether } from './keep-together';

/** What stays on one line: a line may end at a space, or after a dash without a joiner. */
const pieces = (text, room) =>
  keepTogether(text, room)
    .split(/ |(?<=–)(?=\u00a0)/)
    .map((piece) => piece.replace(/\s+/g, ' '));

test.each([
  ['8 – 12 Feb · 5 days', ['8 – 12 Feb ·', '5 days']],
  ['2 Feb · ½ day', ['2 Feb ·', '½ day']],
  ['3 days, 2 given back', ['3 days,', '2 given back']],
  ['Priya Nair (10 – 12 Feb)', ['Priya', 'Nair', '(10 – 12 Feb)']],
  ['22 – 24 Dec 2026', ['22 – 24 Dec 2026']],
  ['30 Nov – 4 Dec 2026', ['30 Nov –', '4 Dec 2026']],
  ['Mon 8 – Fri 12 Feb 2027', ['Mon 8 –', 'Fri 12 Feb 2027']],
  ['Mon 8 Mar, 06:00 – 14:00', ['Mon 8 Mar,', '06:00 – 14:00']],
  ['Gate 3 Market Street', ['Gate', '3', 'Market', 'Street']],
])('"%s" breaks only between its parts', (text, expected) => {
  expect(pieces(text, 16)).toEqual(expected);
});

test('a range too long for its line may break at the dash', () => {
  expect(pieces('22 – 24 Dec 2026', 13)).toEqual(['22 –', '24 Dec 2026']);
});
