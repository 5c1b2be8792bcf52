import type { LeaveRequest } from '@employee-leave/core/schemas/leave';

import { Pill, StatusPill } from '@/components/ui/Pill';

/** A request stays Approved when all of its dates are given back, but no longer reads so. */
export function LeavePill({ request }: { request: Pick<LeaveRequest, 'status' | 'givenBack'> }) {
  if (request.givenBack) return <Pill label="Given back" tint="soft" />;
  return <StatusPill status={request.status} />;
}
