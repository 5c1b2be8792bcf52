import { onDemand } from '@/app/on-demand';

export const approvalRoutes = {
  Approval: { screen: onDemand((screens) => screens.ApprovalScreen), linking: 'approvals/:id' },
  Overlaps: {
    screen: onDemand((screens) => screens.OverlapsScreen),
    linking: 'approvals/:id/overlaps',
  },
};
