import { addDays } from '@employee-leave/core/calendar-date';
import { formatDate, formatDateRange } from '@employee-leave/core/format';
import { checkPlan, lastRepeatDate, repeatDates } from '@employee-leave/core/guard/shift-plan';
import { calendarDate } from '@employee-leave/core/schemas/fields';
import { newGuardShift } from '@employee-leave/core/schemas/guard';
import { instantOf, type WallTime } from '@employee-leave/core/zoned-time';
import { z } from 'zod';

/** `startsAt` and `endsAt` hold `HH:mm`, and are named so that refusals find their field. */
export const emptyShift = {
  userId: '',
  post: '',
  startDate: '',
  startsAt: '',
  /** "" until the admin picks one. */
  endDate: '',
  endsAt: '',
  /** None for a single shift. */
  weekdays: [] as number[],
  until: '',
};

// A browser lets this be typed, and the day after it cannot be written as a date.
const LAST_DATE = '9999-12-31';

/** Unless one was picked, the first date on which the end time comes after the start. */
export function endDateOf({ startDate, startsAt, endDate, endsAt }: typeof emptyShift): string {
  if (endDate || !startDate) return endDate;
  const overnight = endsAt !== '' && endsAt <= startsAt;
  return overnight && startDate < LAST_DATE ? addDays(startDate, 1) : startDate;
}

/** "Adds 20 shifts, Mon 8 Mar – Fri 2 Apr 2027", once the form says enough. */
export function describeRepeats(values: typeof emptyShift, today: string): string | undefined {
  const { startDate, until } = values;
  // Outside these dates the form refuses, and a mistyped year would take long to count through.
  if (startDate < addDays(today, -7) || until > lastRepeatDate(today)) return undefined;
  const dates = repeatDates(startDate, values);
  const [first, last] = [dates[0], dates.at(-1)];
  if (!first || !last) return undefined;
  const when = formatDateRange({ startDate: first, endDate: last }, { weekday: true });
  return `Adds ${dates.length} ${dates.length === 1 ? 'shift' : 'shifts'}: ${when}`;
}

const timeOfDay = (label: string) => z.iso.time(`${label} is required`);

/** Reads the form on the organisation's clock. */
export function shiftForm(timeZone: string, now: () => number) {
  return z
    .object({
      userId: newGuardShift.shape.userId,
      post: newGuardShift.shape.post,
      startDate: calendarDate('Start date'),
      startsAt: timeOfDay('Start time'),
      endDate: z.string(),
      endsAt: timeOfDay('End time'),
      weekdays: z.array(z.number()),
      until: z.string(),
    })
    .refine(
      ({ weekdays, until }) => weekdays.length === 0 || z.iso.date().safeParse(until).success,
      {
        error: 'Choose the last date',
        path: ['until'],
      },
    )
    .transform((values, context): z.input<typeof newGuardShift> => {
      function read(field: 'startsAt' | 'endsAt', { date, time }: WallTime): string {
        const instant = instantOf({ date, time }, timeZone);
        if (instant) return instant;
        const message = `The clocks skip ${time} on ${formatDate(date)}. Choose another time`;
        context.addIssue({ code: 'custom', path: [field], message });
        return z.NEVER;
      }
      const { weekdays, until } = values;
      return {
        userId: values.userId,
        post: values.post,
        startsAt: read('startsAt', { date: values.startDate, time: values.startsAt }),
        endsAt: read('endsAt', { date: endDateOf(values), time: values.endsAt }),
        repeat: weekdays.length > 0 ? { weekdays, until } : undefined,
      };
    })
    .pipe(newGuardShift)
    .transform((plan, context) => {
      const problem = checkPlan(plan, { now: new Date(now()).toISOString(), timeZone });
      if (!problem) return plan;
      const path = problem.field?.split('.').slice(-1);
      context.addIssue({ code: 'custom', path, message: problem.message });
      return z.NEVER;
    });
}
