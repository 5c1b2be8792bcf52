import { allowanceForm, describeCarry, remainingWith, valuesOf } from './allowance-form';

const stored = {
  year: 2027,
  entitledDays: 12.5,
  laterYearsDays: 25,
  laterYearsIsSet: true,
  carriedDays: 3,
  carriedIsTyped: false,
  automaticCarriedDays: 3,
  remaining: 15,
};

const sent = (allowance, typed) =>
  allowanceForm(allowance).parse({ ...valuesOf(allowance), ...typed });

test('only the figures that differ are sent, however they were typed', () => {
  expect(sent(stored, { entitledDays: '12,5', laterYearsDays: ' 25.0' })).toEqual({});
  expect(sent(stored, { entitledDays: '16,8', note: ' Part-time ' })).toEqual({
    entitledDays: 16.8,
    note: 'Part-time',
  });
});

test('a typed figure fixes the carry even at the automatic one, and an empty field frees it', () => {
  expect(valuesOf(stored).carriedDays).toBe('');
  expect(sent(stored, { carriedDays: '3' })).toEqual({ carriedDays: 3 });
  expect(sent(stored, { carriedDays: '0' })).toEqual({ carriedDays: 0 });
  const typed = { ...stored, carriedIsTyped: true };
  expect(sent(typed, { carriedDays: ' ', laterYearsDays: '' })).toEqual({
    carriedDays: null,
    laterYearsDays: null,
  });
});

test('the days remaining are exact', () => {
  expect(remainingWith(stored, { entitledDays: 16.8, carriedDays: 0 })).toBe(16.3);
  expect(remainingWith(stored, { entitledDays: 0.1, carriedDays: null })).toBe(2.6);
});

test('the hint says when and how much is carried', () => {
  expect(describeCarry(2027, 2027, 5)).toBe('What 2026 left, up to 5. Type a figure to fix it.');
  expect(describeCarry(2028, 2027, 5)).toMatch(/^What 2027 leaves when it ends, up to 5/);
  expect(describeCarry(2027, 2027, 0)).toMatch(/^The carry limit for 2027 is 0/);
});
