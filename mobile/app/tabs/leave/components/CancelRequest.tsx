import { yearOf } from '@employee-leave/core/calendar-date';
import { liveLeaveStatuses } from '@employee-leave/core/leave/status';
import type { LeaveRequest, LinkedPart } from '@employee-leave/core/schemas/leave';

import { ChangeStatus } from '@/components/form/ChangeStatus';
import { ConfirmButton } from '@/components/ui/ConfirmButton';
import { useCancelLeave } from '@/hooks/api/leave';

interface Props {
  request: LeaveRequest;
  otherParts: LinkedPart[];
}

function describeCancelling({ request, otherParts }: Props): string {
  const final = 'This cannot be undone. You can file a new request for the same dates.';
  const staying = otherParts
    .filter(({ status, givenBack }) => liveLeaveStatuses.includes(status) && !givenBack)
    .map((part) => `The ${yearOf(part.startDate)} part stays ${part.status.toLowerCase()}.`);
  if (staying.length === 0) return final;
  return [`This cancels only the ${yearOf(request.startDate)} part.`, ...staying, final].join(' ');
}

export function CancelRequest({ request, otherParts }: Props) {
  const cancel = useCancelLeave();
  return (
    <>
      <ChangeStatus of={cancel} />
      {request.status === 'Pending' && (
        <ConfirmButton
          label="Cancel request"
          variant="danger"
          busy={cancel.status === 'sending'}
          question={{
            title: 'Cancel this request?',
            message: describeCancelling({ request, otherParts }),
            confirmLabel: 'Yes, cancel it',
            dismissLabel: 'Keep request',
          }}
          onConfirm={() => cancel.send(request.id)}
        />
      )}
    </>
  );
}
