import { openExchangeStatuses, type ExchangeStatus } from '@employee-leave/core/guard/status';
import type { GuardExchange } from '@employee-leave/core/schemas/guard';

import { ButtonRow, type ButtonProps } from '@/components/ui/Button';
import { ConfirmButton, type Question } from '@/components/ui/ConfirmButton';
import { ErrorText } from '@/components/ui/ErrorText';
import { confirmSuccess } from '@/components/ui/Toast';
import { useMoveExchange, type ExchangeMove } from '@/hooks/api/guard';

interface Wording extends Pick<ButtonProps, 'label' | 'variant'> {
  question: Question;
  done: string;
}

const wording: Record<ExchangeMove, Wording> = {
  accept: {
    label: 'Accept',
    variant: 'primary',
    question: {
      title: 'Accept this exchange?',
      message:
        "You cannot take this back. The shifts are swapped once your colleague's superior approves.",
      confirmLabel: 'Yes, accept',
    },
    done: 'Exchange accepted',
  },
  decline: {
    label: 'Decline',
    variant: 'danger',
    question: {
      title: 'Decline this exchange?',
      message: 'You both keep your shifts. This cannot be undone.',
      confirmLabel: 'Yes, decline',
    },
    done: 'Exchange declined',
  },
  cancel: {
    label: 'Cancel exchange',
    variant: 'danger',
    question: {
      title: 'Cancel this exchange?',
      message: 'You both keep your shifts. You can ask again later.',
      confirmLabel: 'Yes, cancel it',
      dismissLabel: 'Keep exchange',
    },
    done: 'Exchange cancelled',
  },
};

function movesFor(status: ExchangeStatus, sent: boolean): ExchangeMove[] {
  if (sent) return openExchangeStatuses.includes(status) ? ['cancel'] : [];
  return status === 'AwaitingColleague' ? ['decline', 'accept'] : [];
}

export function ExchangeActions({ exchange, sent }: { exchange: GuardExchange; sent: boolean }) {
  const change = useMoveExchange(exchange.id);
  const moves = movesFor(exchange.status, sent);
  // A call that got no answer may have gone through, and then the new status says it all.
  const overtaken = moves.length === 0 && change.error?.isConnectionFailure;
  return (
    <>
      <ErrorText message={overtaken ? undefined : change.error?.message} />
      {moves.length > 0 && (
        <ButtonRow>
          {moves.map((move) => {
            const { done, ...button } = wording[move];
            return (
              <ConfirmButton
                key={move}
                {...button}
                className="grow basis-[7rem]"
                busy={change.isPending && change.variables === move}
                disabled={change.isPending && change.variables !== move}
                onConfirm={() => change.mutate(move, { onSuccess: () => confirmSuccess(done) })}
              />
            );
          })}
        </ButtonRow>
      )}
    </>
  );
}
