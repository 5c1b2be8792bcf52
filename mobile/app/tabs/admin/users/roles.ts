import type { Role } from '@employee-leave/core/permissions';

export const roleNames: Record<Role, string> = {
  employee: 'Employee',
  superior: 'Superior',
  admin: 'Admin',
};

export const roleHints: Record<Role, string> = {
  employee: 'Requests leave and guard exchanges',
  superior: 'Also decides the requests of those who report to them',
  admin: 'Manages the organisation, and can be a superior too',
};
