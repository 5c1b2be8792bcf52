import type { CountryCode } from '@employee-leave/core/countries';
import type { Role } from '@employee-leave/core/permissions';
import type { Generated, Selectable } from 'kysely';

import type { Flag } from '../columns';

interface OrganisationTable {
  id: string;
  name: string;
  weekendDays: string;
  timeZone: string;
  country: CountryCode;
  createdAt: string;
}

export type OrganisationRow = Selectable<OrganisationTable>;

interface UserTable {
  id: string;
  orgId: string;
  email: string;
  fullName: string;
  employeeNo: string;
  department: string;
  position: string;
  phone: string | null;
  photoId: string | null;
  role: Role;
  superiorId: string | null;
  active: Flag;
  /** Null for someone who works the organisation's week. */
  weekendDays: string | null;
  worksHolidays: Generated<Flag>;
  createdAt: string;
  sortName: string;
  searchText: string;
  /** The employee number without its letter case. */
  numberKey: string;
  passwordHash: string | null;
  codeHash: string | null;
  codeExpiresAt: string | null;
}

export type UserRow = Selectable<UserTable>;

export interface PeopleTables {
  organisations: OrganisationTable;
  users: UserTable;
  photos: { id: string; userId: string; small: Buffer; large: Buffer };
  holidays: { id: string; orgId: string; date: string; name: string };
}
