import { formatDayCount } from '@employee-leave/core/format';
import { sumDays } from '@employee-leave/core/leave/days';
import {
  allowanceInput,
  typedAllowanceDays,
  type LeaveAllowance,
} from '@employee-leave/core/schemas/allowance';
import { z } from 'zod';

import { changedFields } from '../changed-fields';
import { daysOrEmpty } from '../components/DaysField';

/** An empty field is null: the figure then follows by itself. */
export const allowanceFigures = z.object({
  entitledDays: typedAllowanceDays,
  laterYearsDays: daysOrEmpty,
  carriedDays: daysOrEmpty,
});
type Figures = z.infer<typeof allowanceFigures>;

function figuresOf(allowance: LeaveAllowance): Figures {
  return {
    entitledDays: allowance.entitledDays,
    laterYearsDays: allowance.laterYearsIsSet ? allowance.laterYearsDays : null,
    carriedDays: allowance.carriedIsTyped ? allowance.carriedDays : null,
  };
}

export function valuesOf(allowance: LeaveAllowance) {
  const { entitledDays, laterYearsDays, carriedDays } = figuresOf(allowance);
  return {
    entitledDays: String(entitledDays),
    laterYearsDays: String(laterYearsDays ?? ''),
    carriedDays: String(carriedDays ?? ''),
    note: '',
  };
}

export const changedFigures = (opened: LeaveAllowance, figures: Figures) =>
  changedFields(figuresOf(opened), figures);

/** Turns the form into what it changed, so that another admin's figures survive the save. */
export const allowanceForm = (opened: LeaveAllowance) =>
  allowanceFigures
    .extend({ note: allowanceInput.shape.note })
    .transform(({ note, ...figures }) => ({
      ...changedFigures(opened, figures),
      note: note || undefined,
    }));

export function remainingWith(allowance: LeaveAllowance, figures: Figures): number {
  const used = sumDays(allowance.entitledDays, allowance.carriedDays, -allowance.remaining);
  const carried = figures.carriedDays ?? allowance.automaticCarriedDays;
  return sumDays(figures.entitledDays, carried, -used);
}

/** How the automatic carry into `year` comes about. The limit may not be known yet. */
export function describeCarry(year: number, thisYear: number, limit?: number): string {
  if (limit === 0) return `The carry limit for ${year} is 0. Type a figure to carry days anyway.`;
  const upTo = limit === undefined ? 'the carry limit' : formatDayCount(limit);
  const rule =
    year > thisYear
      ? `What ${year - 1} leaves when it ends, up to ${upTo}.`
      : `What ${year - 1} left, up to ${upTo}.`;
  return `${rule} Type a figure to fix it.`;
}
