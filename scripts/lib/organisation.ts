import { randomBytes } from 'node:crypto';

import { yearOf } from '@employee-leave/core/calendar-date';
import type { SignedIn } from '@employee-leave/core/schemas/auth';
import type { LeaveRequest, LeaveType, NewLeaveRequest } from '@employee-leave/core/schemas/leave';
import type { Page } from '@employee-leave/core/schemas/lists';
import type { NewOrganisation, Organisation } from '@employee-leave/core/schemas/org';
import type { Invitation, InvitedUser, User } from '@employee-leave/core/schemas/people';

import { connect, type Api } from './api';
import type { RunningServer } from './server';

/** A user who has chosen a password, with the API as they see it. */
export interface Member extends User {
  password: string;
  token: string;
  api: Api;
}

type LeaveDetails = Partial<NewLeaveRequest> & Pick<NewLeaveRequest, 'startDate' | 'endDate'>;

export type NewOrg = Awaited<ReturnType<typeof createOrganisation>>;

const randomPassword = () => randomBytes(6).toString('hex');

/** Sets an organisation up through the HTTP API, as its admin would. */
export async function createOrganisation(
  server: RunningServer,
  details: Pick<NewOrganisation, 'name' | 'timeZone' | 'country'>,
  founder: { fullName: string; email: string },
) {
  const nobody = connect(server.url);

  function member({ token, user }: SignedIn, password: string): Member {
    return { ...user, needsPassword: false, password, token, api: connect(server.url, token) };
  }

  const password = randomPassword();
  const setupCode = await server.command('setup-code');
  const admin = member(
    await nobody.post('/orgs', { ...details, setupCode, admin: { ...founder, password } }),
    password,
  );
  const org = await admin.api.get<Organisation>('/org');
  const types = await admin.api.get<Page<LeaveType>>('/leave-types');

  function typeNamed(name: string): LeaveType {
    const type = types.items.find((candidate) => candidate.name === name);
    if (!type) throw new Error(`A new organisation should have the leave type "${name}"`);
    return type;
  }

  const year = yearOf(org.today);
  const leaveTypes = {
    annual: typeNamed('Annual leave'),
    sick: typeNamed('Sick leave'),
    unpaid: typeNamed('Unpaid leave'),
  };

  async function setAllowance(
    user: User,
    inYear: number,
    entitledDays: number,
    carriedDays?: number,
  ) {
    const path = `/admin/users/${user.id}/allowances/${inYear}`;
    await admin.api.put(path, { entitledDays, carriedDays });
  }

  /** Invites someone and gives them a password. */
  async function enrol(invitation: Invitation): Promise<Member> {
    const { user, code } = await admin.api.post<InvitedUser>('/admin/users', invitation);
    const session = await nobody.post<SignedIn>('/auth/sign-in', { email: user.email, code });
    const joined = member(session, randomPassword());
    await joined.api.put('/me/password', { password: joined.password });
    return joined;
  }

  /** Submits annual leave unless told otherwise. Over New Year, this gives the earlier part. */
  async function requestLeave(sender: Member, leave: LeaveDetails): Promise<LeaveRequest> {
    const body = { leaveTypeId: leaveTypes.annual.id, reason: 'Family visit', ...leave };
    const { items } = await sender.api.post<{ items: [LeaveRequest] }>('/leave-requests', body);
    return items[0];
  }

  return { ...org, year, admin, leaveTypes, setAllowance, enrol, requestLeave };
}

/** Decides a leave request or a guard exchange. */
export async function decide(
  approver: Member,
  item: { id: string },
  approve: boolean,
  note?: string,
) {
  await approver.api.post(`/approvals/${item.id}/decision`, { approve, note });
}
