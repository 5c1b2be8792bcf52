import { issueSetupCode } from '../setup/create-organisation';
import { ok, startServer, type Client, type TestServer } from './server';

export const PASSWORD = 'lantern gate 42';

export type Member = Client & { id: string; email: string };

let serial = 0;

export function organisationForm(setupCode: string, details = {}) {
  const admin = {
    fullName: 'Ada Admin',
    email: `admin${++serial}@example.org`,
    password: PASSWORD,
  };
  return {
    setupCode,
    name: 'Harbour',
    timeZone: 'Europe/London',
    country: 'GB',
    admin,
    ...details,
  };
}

export function invitationForm(details = {}) {
  serial += 1;
  return {
    email: `user${serial}@example.org`,
    fullName: `User ${serial}`,
    employeeNo: `E${serial}`,
    department: 'Gates',
    position: 'Guard',
    role: 'employee',
    ...details,
  };
}

/** A new organisation on the server, made through the API as its admin would. */
export async function addOrganisation(server: TestServer, details = {}) {
  async function signedIn(url: string, body: object): Promise<Member> {
    const { token, user } = await ok(server.nobody.post(url, body));
    return { ...server.client(token), id: user.id, email: user.email };
  }
  const admin = await signedIn('/orgs', organisationForm(await issueSetupCode(server), details));
  const [annual, sick] = (await admin.read('/leave-types')).items;

  async function invite(person = {}) {
    const { user, code } = await ok(admin.post('/admin/users', invitationForm(person)));
    return signedIn('/auth/sign-in', { email: user.email, code });
  }

  const leaveForm = (startDate: string, endDate = startDate, rest = {}) => ({
    leaveTypeId: annual.id,
    startDate,
    endDate,
    reason: 'A rest',
    ...rest,
  });
  const ask = (member: Member, ...form: Parameters<typeof leaveForm>) =>
    member.post('/leave-requests', leaveForm(...form));

  const shiftForm = (member: { id: string }, startsAt: string, hours = 8) => ({
    userId: member.id,
    startsAt,
    endsAt: new Date(Date.parse(startsAt) + hours * 3_600_000).toISOString(),
    post: 'North gate',
  });

  return {
    admin,
    annual,
    sick,
    invite,
    leaveForm,
    ask,
    /** The first stored part of a request that must be accepted. */
    file: async (...args: Parameters<typeof ask>) => (await ok(ask(...args))).items[0],
    record: (by: Member, owner: Member, startDate: string, endDate = startDate, rest = {}) =>
      ask(by, startDate, endDate, { ...rest, userId: owner.id }),
    change: (member: { id: string }, changes: object) =>
      admin.patch(`/admin/users/${member.id}`, changes),
    allow: (member: Member, year: number, entitledDays: number, carriedDays?: number) =>
      ok(admin.put(`/admin/users/${member.id}/allowances/${year}`, { entitledDays, carriedDays })),
    limitCarry: (year: number, days: number) =>
      ok(admin.put(`/admin/carry-limits/${year}`, { days })),
    addHoliday: (date: string) => ok(admin.post('/admin/holidays', { date, name: 'Feast' })),
    shiftForm,
    addShift: (...args: Parameters<typeof shiftForm>) =>
      ok(admin.post('/admin/guard-shifts', shiftForm(...args))),
  };
}

/** An admin, a superior, and two of the superior's reports with 12 days each for 2027. */
export async function startTeam(details = {}, server?: TestServer) {
  server ??= await startServer();
  const org = await addOrganisation(server, details);
  const superior = await org.invite({ fullName: 'Sam Superior', role: 'superior' });
  const report = (fullName: string) =>
    org.invite({ fullName, superiorId: superior.id, entitledDays: 12 });
  const employee = await report('Eve Employee');
  const colleague = await report('Col League');
  return { server, ...org, superior, employee, colleague };
}

export const approve = (approver: Client, { id }: { id: string }) =>
  approver.post(`/approvals/${id}/decision`, { approve: true });

export const reject = (approver: Client, { id }: { id: string }, note = 'Short of people') =>
  approver.post(`/approvals/${id}/decision`, { approve: false, note });

export const cancel = (owner: Client, { id }: { id: string }) =>
  owner.post(`/leave-requests/${id}/cancel`);

export const giveBack = (
  giver: Client,
  { id }: { id: string },
  startDate: string,
  endDate = startDate,
) => giver.post(`/leave-requests/${id}/give-back`, { startDate, endDate, note: 'Came back early' });

export const offer = (requester: Client, own: { id: string }, other: { id: string }) =>
  requester.post('/guard-exchanges', { requesterShiftId: own.id, colleagueShiftId: other.id });

export const answer = (colleague: Client, { id }: { id: string }, accept = true) =>
  colleague.post(`/guard-exchanges/${id}/respond`, { accept });

export const idsOf = ({ items }: { items: { id: string }[] }) => items.map(({ id }) => id);
