import fc from 'fast-check';

/** Checks a property on the same inputs in every run. */
export function holds<Inputs>(property: fc.IProperty<Inputs>): void {
  fc.assert(property, { seed: 2027, numRuns: 300 });
}

/** The date that lies `offset` days after 1 January 2026. */
export const dayNumber = (offset: number) =>
  new Date(Date.UTC(2026, 0, 1 + offset)).toISOString().slice(0, 10);

export const anyDate = fc.nat(1500).map(dayNumber);

/** A range within `window` days, with each of its dates listed. */
export function anyRange(window: number, maxLength: number) {
  return fc.tuple(fc.nat(window), fc.nat(maxLength - 1)).map(([first, more]) => ({
    startDate: dayNumber(first),
    endDate: dayNumber(first + more),
    dates: Array.from({ length: more + 1 }, (_, index) => dayNumber(first + index)),
  }));
}

export const anyCalendar = fc.record({
  weekendDays: fc.subarray([0, 1, 2, 3, 4, 5, 6], { maxLength: 6 }),
  holidays: fc.array(anyDate, { maxLength: 80, size: 'max' }).map((dates) => new Set(dates)),
});

/** Any characters, thick with the ones that arrive unseen. */
export const anyTypedText = fc.string({
  maxLength: 30,
  unit: fc.oneof(
    fc.string({ unit: 'binary', minLength: 1, maxLength: 1 }),
    fc.constantFrom(...'ae \t\r\n\v\0\u0085\u00a0\u00ad\u0301\u200b\u200c\u200f\u202e\u2060\ufeff'),
  ),
});
