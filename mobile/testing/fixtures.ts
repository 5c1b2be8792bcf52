const idOf = (number) => `00000000-0000-4000-8000-${String(number).padStart(12, '0')}`;

export const person = (number, fullName) => ({
  id: idOf(number),
  fullName,
  employeeNo: `E-00${number}`,
  department: 'Security',
  position: 'Guard',
  photoUrl: null,
});

export const superior = person(11, 'Rosa Marek');
export const employee = person(12, 'Tomas Reyes');
export const colleague = person(13, 'Imani Cole');

const ORG_ID = idOf(1);

export const user = (who, changes = {}) => ({
  ...who,
  orgId: ORG_ID,
  authId: who.id,
  email: `${who.fullName.split(' ')[0].toLowerCase()}@example.org`,
  phone: null,
  role: 'employee',
  superiorId: superior.id,
  active: true,
  createdAt: '2027-01-04T09:00:00.000Z',
  needsPassword: false,
  approver: superior,
  hasReports: false,
  ...changes,
});

export const annualLeave = {
  id: idOf(21),
  orgId: ORG_ID,
  name: 'Annual leave',
  deductsAnnual: true,
  active: true,
};
export const sickLeave = {
  id: idOf(22),
  orgId: ORG_ID,
  name: 'Sick leave',
  deductsAnnual: false,
  active: true,
};

export const balance = (changes = {}) => ({
  year: 2027,
  entitledDays: 12,
  carriedDays: 0,
  used: 0,
  remaining: 12,
  reserved: 0,
  counts: { pending: 0, approved: 0, rejected: 0 },
  ...changes,
});

export const leaveRequest = (number, changes = {}) => ({
  id: idOf(100 + number),
  userId: employee.id,
  leaveTypeId: annualLeave.id,
  leaveTypeName: annualLeave.name,
  deductsAnnual: true,
  startDate: '2027-03-08',
  endDate: '2027-03-12',
  halfDay: false,
  days: 5,
  reason: 'Family visit',
  handoverUserId: null,
  status: 'Pending',
  approverId: null,
  decisionNote: null,
  submittedAt: '2027-03-01T09:00:00.000Z',
  decidedAt: null,
  handover: null,
  otherParts: [],
  timeline: [
    { kind: 'submitted', at: '2027-03-01T09:00:00.000Z', actorName: employee.fullName, note: null },
  ],
  ...changes,
});

export const leaveApproval = (number, changes = {}) => ({
  ...leaveRequest(number, { userId: colleague.id }),
  kind: 'leave',
  requester: { ...colleague, phone: null },
  balance: balance({ reserved: 5 }),
  teamOverlaps: [],
  shifts: [],
  ...changes,
});

/** What the stand-in answers with until a test changes it. Today is Monday 1 March 2027. */
export const freshFixtures = () => ({
  me: user(employee),
  org: {
    id: ORG_ID,
    name: 'Harbour Gate',
    weekendDays: [6, 0],
    timeZone: 'Europe/London',
    country: 'GB',
    createdAt: '2027-01-04T09:00:00.000Z',
    today: '2027-03-01',
  },
  holidays: [],
  leaveTypes: [annualLeave, sickLeave],
  colleagues: [colleague, superior],
  balances: [balance(), balance({ year: 2028 })],
  leaveRequests: [],
  approvals: [],
  shifts: [],
  exchanges: [],
  users: [],
});
