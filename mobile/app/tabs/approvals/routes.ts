import { onDemand } from '@/app/on-demand';
import { useAccount } from '@/hooks/auth/account';

const useIsAdmin = () => useAccount().me.role === 'admin';

export const approvalRoutes = {
  Approval: { screen: onDemand((screens) => screens.ApprovalScreen), linking: 'approvals/:id' },
  Overlaps: {
    screen: onDemand((screens) => screens.OverlapsScreen),
    linking: 'approvals/:id/overlaps',
  },
  OrganisationCalendar: {
    screen: onDemand((screens) => screens.OrganisationCalendarScreen),
    linking: 'admin/calendar',
    if: useIsAdmin,
  },
};
