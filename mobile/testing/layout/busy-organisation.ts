import { addDays } from '@employee-leave/core/calendar-date';

import * as fixtures from '../fixtures';
import { idOf, page } from '../fixtures/lists';
import { standIn } from '../stand-in';

const { balance, colleague, employee, leaveApproval, leaveRequest, shiftOf, user } = fixtures;

export const report = {
  ...fixtures.person(14, 'Alexandra Montgomery Okonkwo'),
  department: 'Operations and night security',
  position: 'Control room operator',
};
const phone = '+447400123456';
const note = 'A family wedding abroad, booked long before the new roster came out';
const at = '2027-03-01T09:00:00.000Z';

const figures = {
  entitledDays: 25.5,
  carriedDays: 3.5,
  used: 12,
  remaining: 17,
  reserved: 4.5,
  counts: { pending: 12, approved: 14, rejected: 10 },
};

const event = (kind) => ({ kind, at, actorName: report.fullName, note, summary: null });

export const pending = leaveRequest(1, { reason: note, handover: report });
export const decided = leaveRequest(2, {
  status: 'Approved',
  startDate: '2027-09-27',
  endDate: '2027-10-08',
  days: 10,
  unseen: true,
  decidedAt: at,
  deciderName: report.fullName,
  timeline: ['submitted', 'approved'].map(event),
});
export const ofReport = leaveRequest(3, {
  status: 'Approved',
  userId: report.id,
  ownerName: report.fullName,
  canGiveBack: true,
  decidedAt: at,
  givenBackDates: [{ startDate: '2027-03-15', endDate: '2027-03-17' }],
  givenBackDays: 3,
});

const exchange = (number, status, requester, asked) => ({
  id: idOf(300 + number),
  status,
  note,
  decisionNote: status === 'Rejected' ? note : null,
  createdAt: at,
  decidedAt: null,
  unseen: status === 'Rejected',
  requester,
  requesterId: requester.id,
  requesterShift: shiftOf(requester, 10, { endsAt: '2099-03-11T06:00:00.000Z' }),
  colleague: asked,
  colleagueId: asked.id,
  colleagueShift: shiftOf(asked, 12),
});

const context = {
  requester: { ...report, phone, active: true },
  balance: balance(figures),
  teamOverlaps: [{ ...colleague, ...leaveRequest(4), userId: colleague.id }],
  teamOverlapCount: 12,
};
export const leaveToDecide = leaveApproval(5, {
  ...context,
  reason: note,
  handover: colleague,
  shifts: [shiftOf(report, 10)],
  shiftCount: 5,
});
export const exchangeToDecide = {
  ...exchange(1, 'AwaitingApproval', report, colleague),
  ...context,
  kind: 'exchange',
};

const allowance = {
  ...figures,
  userId: report.id,
  year: 2027,
  laterYearsDays: 26,
  entitledFromYear: 2027,
  laterYearsIsSet: true,
  carriedIsTyped: true,
  automaticCarriedDays: 2,
  previousYearLeft: 2,
  carriedTooHigh: true,
};
const change = {
  id: idOf(400),
  at,
  actorName: report.fullName,
  year: 2027,
  from: 24,
  to: 25.5,
  note,
};

/** Fills every list, with long names and notes, for an admin who also has reports. */
export function fillOrganisation() {
  const users = [
    user(report, { phone, superiorId: employee.id, approver: employee }),
    user(colleague),
  ];
  Object.assign(standIn.data, {
    me: user(employee, { role: 'admin', hasReports: true, phone }),
    users,
    colleagues: [report, colleague],
    holidays: [{ id: idOf(500), date: '2027-05-03', name: 'Early May bank holiday' }],
    balances: [balance(figures), balance({ year: 2028 })],
    statements: [
      fixtures.statement({
        ...figures,
        requests: [pending, decided, ofReport],
        changes: [{ ...change, field: 'entitledDays' }],
      }),
    ],
    leaveRequests: [pending, decided, ofReport],
    leaveOverview: { comingUp: [pending, decided], unseen: [decided], unseenCount: 1 },
    teamDays: Array.from({ length: 31 }, (_, index) => ({
      date: addDays('2027-03-01', index),
      approved: index % 2 ? 0 : 12 + index * 10,
      pending: index % 3,
      holiday: index === 0 ? 'Saint David’s Day' : null,
    })),
    leftToSettle: {
      pendingRequests: 12,
      firstPendingYear: 2027,
      futureApprovedDays: 10.5,
      firstApprovedYear: 2027,
      shifts: 140,
      reports: 25,
    },
    teamLeave: [fixtures.teamLeave(6, { user: { ...report, active: true } })],
    reports: [{ ...report, active: true, balance: balance(figures) }],
    approvals: [leaveToDecide, exchangeToDecide],
    shifts: [
      shiftOf(employee, 10),
      shiftOf(employee, 11, { inExchange: true }),
      shiftOf(report, 12),
    ],
    exchanges: [
      exchange(2, 'AwaitingColleague', employee, report),
      exchange(3, 'Rejected', employee, report),
      exchange(4, 'AwaitingColleague', report, employee),
    ],
  });

  const answers = {
    'GET /approvals/:id/overlaps': page(context.teamOverlaps),
    'GET /admin/departments': page([{ name: report.department }]),
    'POST /admin/users/:id/code': { code: 'MWMW-4W8M-WM6W' },
    'GET /admin/leave-types': page(standIn.data.leaveTypes),
    'GET /admin/guard-shifts': page([
      { ...shiftOf(report, 12), user: report, needsCover: 'leave' },
    ]),
    'GET /admin/allowances': page([{ ...report, allowance }]),
    'GET /admin/users/:id/allowances/2027': allowance,
    'GET /admin/carry-limits/2027': {
      year: 2027,
      days: 5,
      fromYear: 2027,
      changes: [{ ...change, field: 'carryLimit' }],
    },
  };
  for (const [route, answer] of Object.entries(answers)) standIn.on(route, () => answer);
}
