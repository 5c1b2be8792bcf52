import { addDays, datesIn, daysBetween, weekdayOf, type CalendarDate } from '../calendar-date';
import { formatDate } from '../format';
import type { Outcome, Problem, ProblemCode } from '../problem';
import { instantOf, wallTimeOf, type TimeSpan } from '../zoned-time';

export const LONGEST_SHIFT_HOURS = 72;
const REPEAT_DAYS_AHEAD = 366;
const MOST_DATES_NAMED = 10;
const HOUR_MS = 3_600_000;

export interface Repeat {
  /** 0 is Sunday. */
  weekdays: readonly number[];
  until: CalendarDate;
}

/** One shift, or with `repeat` the pattern for the chosen weekdays from its date on. */
export interface ShiftPlan extends TimeSpan {
  repeat?: Repeat | null;
}

export interface OrgClock {
  now: string;
  timeZone: string;
}

export const lastRepeatDate = (today: CalendarDate) => addDays(today, REPEAT_DAYS_AHEAD);

export function repeatDates(from: CalendarDate, { weekdays, until }: Repeat): CalendarDate[] {
  const dates = datesIn({ startDate: from, endDate: until });
  return dates.filter((date) => weekdays.includes(weekdayOf(date)));
}

/** "8 Mar 2027, 9 Mar 2027", cut short after ten. */
export function nameDates(dates: CalendarDate[]): string {
  const named = dates.slice(0, MOST_DATES_NAMED).map((date) => formatDate(date));
  const rest = dates.length - named.length;
  return named.join(', ') + (rest > 0 ? ` and ${rest} more` : '');
}

const refusal = (code: ProblemCode, field: string, message: string) => ({ code, field, message });

/** The checks that are quick enough for a form to make while it is filled in. */
export function checkPlan(plan: ShiftPlan, { now, timeZone }: OrgClock): Problem | undefined {
  const { startsAt, endsAt, repeat } = plan;
  if (Date.parse(endsAt) - Date.parse(startsAt) > LONGEST_SHIFT_HOURS * HOUR_MS) {
    return refusal('invalid', 'endsAt', `A shift can last at most ${LONGEST_SHIFT_HOURS} hours`);
  }
  if (endsAt <= now) return refusal('date_out_of_range', 'endsAt', 'This shift is already over');
  if (!repeat) return undefined;

  const last = lastRepeatDate(wallTimeOf(now, timeZone).date);
  if (repeat.until > last) {
    const message = `A shift can repeat until ${formatDate(last)} at the latest`;
    return refusal('date_out_of_range', 'repeat.until', message);
  }
  if (repeatDates(wallTimeOf(startsAt, timeZone).date, repeat).length === 0) {
    const message = 'None of these weekdays falls between the start date and this one';
    return refusal('invalid', 'repeat.until', message);
  }
  return undefined;
}

/** The shifts of a plan, soonest first. Repeats keep their clock times when the clocks change. */
export function expandPlan(plan: ShiftPlan, clock: OrgClock): Outcome<TimeSpan[]> {
  const problem = checkPlan(plan, clock);
  if (problem) return { problem };
  if (!plan.repeat) return { value: [{ startsAt: plan.startsAt, endsAt: plan.endsAt }] };

  const start = wallTimeOf(plan.startsAt, clock.timeZone);
  const end = wallTimeOf(plan.endsAt, clock.timeZone);
  const nights = daysBetween(start.date, end.date);
  const shifts: TimeSpan[] = [];
  const skipped: CalendarDate[] = [];
  const overlapping: CalendarDate[] = [];
  for (const date of repeatDates(start.date, plan.repeat)) {
    const startsAt = instantOf({ date, time: start.time }, clock.timeZone);
    const endsAt = instantOf({ date: addDays(date, nights), time: end.time }, clock.timeZone);
    if (!startsAt || !endsAt || endsAt <= startsAt) skipped.push(date);
    else if (startsAt < (shifts.at(-1)?.endsAt ?? '')) overlapping.push(date);
    else shifts.push({ startsAt, endsAt });
  }

  if (skipped.length > 0) {
    const message = `The clocks skip the start or end of the shift on ${nameDates(skipped)}`;
    return { problem: refusal('invalid', 'repeat.until', message) };
  }
  if (overlapping.length > 0) {
    const message = `The shift before would still be running on ${nameDates(overlapping)}`;
    return { problem: refusal('shift_clash', 'repeat.weekdays', message) };
  }
  return { value: shifts };
}
