import type { CalendarDate, DateRange } from '@employee-leave/core/calendar-date';
import type { Page } from '@employee-leave/core/schemas/lists';
import type {
  Department,
  Report,
  TeamCalendar,
  TeamLeave,
  TeamScope,
} from '@employee-leave/core/schemas/team';

import { ApiError } from './api-error';
import { api, call } from './client';
import { fetchAll, useApiQuery, usePagedQuery } from './queries';

/** Whose leave a calendar shows. */
export interface Team {
  scope: TeamScope;
  department?: string;
}

const paramsFor = (team: Team, { startDate, endDate }: DateRange) => ({
  ...team,
  from: startDate,
  to: endDate,
});

export function useTeamCalendar(team: Team, month: DateRange) {
  const params = paramsFor(team, month);
  return useApiQuery({
    queryKey: ['team-calendar', params],
    queryFn: () => api.get<TeamCalendar>('/team/calendar', params),
    saved: { worth: 'record' },
  });
}

export function useAwayOn(team: Team, date: CalendarDate) {
  return usePagedQuery<Page<TeamLeave>>({
    key: 'team-leave',
    url: '/team/leave',
    params: { ...paramsFor(team, { startDate: date, endDate: date }), only: 'away' },
    saved: true,
  });
}

export function useReports(search: string) {
  return usePagedQuery<Page<Report>>({
    key: 'reports',
    url: '/team/people',
    params: { q: search || undefined },
    saved: search === '',
    keepWhileLoading: true,
  });
}

export function useDepartments() {
  return useApiQuery({
    queryKey: ['departments'],
    queryFn: () => fetchAll<Department>('/admin/departments'),
    saved: { worth: 'record' },
  });
}

const BYTE_ORDER_MARK = [0xef, 0xbb, 0xbf];

/** As bytes, since decoding the file would drop the mark by which Excel knows UTF-8. */
export async function fetchLeaveCsv(
  team: Team,
  month: DateRange,
): Promise<Uint8Array<ArrayBuffer>> {
  const params = paramsFor(team, month);
  const bytes = new Uint8Array(
    await call<ArrayBuffer>({ url: '/team/leave.csv', params, responseType: 'arraybuffer' }),
  );
  if (BYTE_ORDER_MARK.every((byte, index) => bytes[index] === byte)) return bytes;
  throw new ApiError('unreachable', 'The answer did not come from an Employee Leave server');
}
