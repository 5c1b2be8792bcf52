// Columns hold only text, integers and bytes, which SQLite and PostgreSQL treat alike.

export type Flag = 0 | 1;

export const toFlag = (value: boolean): Flag => (value ? 1 : 0);

/** A weekend is stored as its digits: "60" is Saturday and Sunday. */
export const toWeekendText = (weekendDays: readonly number[]) => weekendDays.join('');
export const toWeekendDays = (text: string) => Array.from(text, Number);

export function toWorkWeek(row: { weekendDays: string; worksHolidays: Flag }) {
  return { weekendDays: toWeekendDays(row.weekendDays), worksHolidays: row.worksHolidays === 1 };
}

/** The days are stored in the order that they were sent. */
export function isSameWeekend(some: readonly number[], others: readonly number[]): boolean {
  return some.length === others.length && some.every((day) => others.includes(day));
}
