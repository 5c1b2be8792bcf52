import { formatDayCount } from '../format';
import type { AllowanceChange } from '../schemas/allowance';

const wording = {
  entitledDays: { subject: 'Entitled days for', unset: 'not set' },
  laterYearsDays: { subject: 'Days for the years after', unset: 'as entitled' },
  carriedDays: { subject: 'Days carried into', unset: 'automatic' },
  carryLimit: { subject: 'Carry limit for', unset: 'not set' },
};

/** "Entitled days for 2027: 25 → 20". */
export function describeAllowanceChange({ field, year, from, to }: AllowanceChange): string {
  const { subject, unset } = wording[field];
  const figure = (days: number | null) => (days === null ? unset : formatDayCount(days));
  return `${subject} ${year}: ${figure(from)} → ${figure(to)}`;
}
