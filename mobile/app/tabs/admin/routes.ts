import { formOptions } from '@/app/navigation-options';
import { onDemand } from '@/app/on-demand';

export const adminRoutes = {
  Admin: { screen: onDemand((screens) => screens.AdminScreen), linking: 'admin' },
  Users: { screen: onDemand((screens) => screens.UsersScreen), linking: 'admin/users' },
  Invite: {
    screen: onDemand((screens) => screens.InviteScreen),
    linking: 'admin/invite',
    options: formOptions,
  },
  User: { screen: onDemand((screens) => screens.UserScreen), linking: 'admin/users/:id' },
  EditUser: {
    screen: onDemand((screens) => screens.EditUserScreen),
    linking: 'admin/users/:id/edit',
    options: formOptions,
  },
  Deactivate: {
    screen: onDemand((screens) => screens.DeactivateScreen),
    linking: 'admin/users/:id/deactivate',
    options: formOptions,
  },
  MoveReports: {
    screen: onDemand((screens) => screens.MoveReportsScreen),
    linking: 'admin/users/:id/move-reports',
    options: formOptions,
  },
  Allowances: {
    screen: onDemand((screens) => screens.AllowancesScreen),
    linking: 'admin/allowances',
  },
  Allowance: {
    screen: onDemand((screens) => screens.AllowanceScreen),
    linking: { path: 'admin/users/:id/allowances/:year', parse: { year: Number } },
    options: formOptions,
  },
  CarryLimit: {
    screen: onDemand((screens) => screens.CarryLimitScreen),
    linking: { path: 'admin/carry-limits/:year', parse: { year: Number } },
    options: formOptions,
  },
  OrganisationCalendar: {
    screen: onDemand((screens) => screens.OrganisationCalendarScreen),
    linking: 'admin/calendar',
  },
  LeaveTypes: {
    screen: onDemand((screens) => screens.LeaveTypesScreen),
    linking: 'admin/leave-types',
  },
  NewLeaveType: {
    screen: onDemand((screens) => screens.NewLeaveTypeScreen),
    linking: 'admin/new-leave-type',
    options: formOptions,
  },
  EditLeaveType: {
    screen: onDemand((screens) => screens.EditLeaveTypeScreen),
    linking: 'admin/leave-types/:id',
    options: formOptions,
  },
  Shifts: { screen: onDemand((screens) => screens.ShiftsScreen), linking: 'admin/shifts' },
  NewShift: {
    screen: onDemand((screens) => screens.NewShiftScreen),
    linking: 'admin/new-shift',
    options: formOptions,
  },
  Holidays: {
    screen: onDemand((screens) => screens.HolidaysScreen),
    linking: { path: 'admin/holidays', parse: { year: Number } },
  },
  NewHoliday: {
    screen: onDemand((screens) => screens.NewHolidayScreen),
    linking: 'admin/new-holiday',
    options: formOptions,
  },
  Organisation: {
    screen: onDemand((screens) => screens.OrganisationScreen),
    linking: 'admin/organisation',
    options: formOptions,
  },
};
