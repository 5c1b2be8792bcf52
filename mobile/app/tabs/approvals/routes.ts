import { onDemand } from '@/app/on-demand';

export const approvalRoutes = {
  Approval: { screen: onDemand((screens) => screens.ApprovalScreen), linking: 'approvals/:id' },
};
