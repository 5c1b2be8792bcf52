// Days are reckoned and stored in whole tenths, since 16.8 − 0.5 is not 16.3 in floating point.

export const toTenths = (days: number) => Math.round(days * 10);
export const fromTenths = (tenths: number) => tenths / 10;

/** Adds days exactly. To subtract a figure, negate it. */
export function sumDays(...figures: number[]): number {
  return fromTenths(figures.reduce((sum, days) => sum + toTenths(days), 0));
}
