import { addDays } from '@employee-leave/core/calendar-date';
import { formatDate } from '@employee-leave/core/format';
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
};

// A browser lets this be typed, and the day after it cannot be written as a date.
const LAST_DATE = '9999-12-31';

/** Unless one was picked, the first date on which the end time comes after the start. */
export function endDateOf({ startDate, startsAt, endDate, endsAt }: typeof emptyShift): string {
  if (endDate || !startDate) return endDate;
  const overnight = endsAt !== '' && endsAt <= startsAt;
  return overnight && startDate < LAST_DATE ? addDays(startDate, 1) : startDate;
}

const timeOfDay = (label: string) => z.iso.time(`${label} is required`);

/** Reads the form on the organisation's clock. */
export function shiftForm(timeZone: string, now: () => number) {
  return z
    .object({
      ...newGuardShift.shape,
      startDate: calendarDate('Start date'),
      startsAt: timeOfDay('Start time'),
      endDate: z.string(),
      endsAt: timeOfDay('End time'),
    })
    .transform((values, context) => {
      function read(field: 'startsAt' | 'endsAt', { date, time }: WallTime): string {
        const instant = instantOf({ date, time }, timeZone);
        if (instant) return instant;
        const message = `The clocks skip ${time} on ${formatDate(date)}. Choose another time`;
        context.addIssue({ code: 'custom', path: [field], message });
        return z.NEVER;
      }
      return {
        userId: values.userId,
        post: values.post,
        startsAt: read('startsAt', { date: values.startDate, time: values.startsAt }),
        endsAt: read('endsAt', { date: endDateOf(values), time: values.endsAt }),
      };
    })
    .pipe(
      // The list holds no past shifts, so one with a mistyped date could never be deleted.
      newGuardShift.refine(({ endsAt }) => Date.parse(endsAt) > now(), {
        error: 'This shift is already over',
        path: ['endsAt'],
      }),
    );
}
