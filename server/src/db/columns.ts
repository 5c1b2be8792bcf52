// Columns hold only text, integers and bytes, which SQLite and PostgreSQL treat alike.

export type Flag = 0 | 1;

export const toFlag = (value: boolean): Flag => (value ? 1 : 0);

export const toHalves = (days: number) => days * 2;
export const toDays = (halves: number) => halves / 2;

/** A weekend is stored as its digits: "60" is Saturday and Sunday. */
export const toWeekendText = (weekendDays: readonly number[]) => weekendDays.join('');
export const toWeekendDays = (text: string) => Array.from(text, Number);
