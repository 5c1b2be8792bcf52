import { DAY_MS, type DateRange } from '@employee-leave/core/calendar-date';
import { spansOverlap } from '@employee-leave/core/guard/clash';
import { datesOfSpan, type TimeSpan } from '@employee-leave/core/zoned-time';

import type { Db } from '../db/tables';
import { findShiftsDuring } from '../guard/shifts';
import type { StoredRequest } from '../leave/requests';
import { instant } from '../services';
import { enclosing, shareADate } from './overlaps';

/** A span that holds these dates in every time zone. */
function spanAround({ startDate, endDate }: DateRange): TimeSpan {
  return {
    startsAt: instant(Date.parse(startDate) - DAY_MS),
    endsAt: instant(Date.parse(endDate) + 2 * DAY_MS),
  };
}

/** Loads, in one query, the requesters' own shifts on the dates that their requests hold. */
export async function loadShiftsDuringLeave(db: Db, requests: StoredRequest[], timeZone: string) {
  const userIds = requests.map(({ userId }) => userId);
  const shifts =
    requests.length > 0
      ? await findShiftsDuring(db, { ...spanAround(enclosing(requests)), userIds })
      : [];
  return (request: StoredRequest, held: DateRange[]) => {
    const own = shifts.filter(({ userId }) => userId === request.userId);
    if (own.length === 0) return own;
    // The exact test needs the time zone and is slow, so it sees only the shifts nearby.
    const nearby = spanAround(request);
    return own.filter(
      (shift) => spansOverlap(shift, nearby) && shareADate([datesOfSpan(shift, timeZone)], held),
    );
  };
}
