import { statusAllows } from '@employee-leave/core/guard/exchange';
import type { GuardExchange } from '@employee-leave/core/schemas/guard';

import { ChangeStatus } from '@/components/form/ChangeStatus';
import { ButtonRow, type ButtonProps } from '@/components/ui/Button';
import { ConfirmButton, type Question } from '@/components/ui/ConfirmButton';
import { useMoveExchange, type ExchangeMove } from '@/hooks/api/guard';

interface Wording extends Pick<ButtonProps, 'label' | 'variant'> {
  question: Question;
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
  },
  decline: {
    label: 'Decline',
    variant: 'danger',
    question: {
      title: 'Decline this exchange?',
      message: 'You both keep your shifts. This cannot be undone.',
      confirmLabel: 'Yes, decline',
    },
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
  },
};

const requesterMoves: ExchangeMove[] = ['cancel'];
const colleagueMoves: ExchangeMove[] = ['decline', 'accept'];

export function ExchangeActions({ exchange, sent }: { exchange: GuardExchange; sent: boolean }) {
  const change = useMoveExchange(exchange.id);
  const moves = (sent ? requesterMoves : colleagueMoves).filter((move) =>
    statusAllows(exchange.status, move),
  );
  const sending = change.status === 'sending';
  return (
    <>
      <ChangeStatus of={change} />
      {moves.length > 0 && (
        <ButtonRow>
          {moves.map((move) => {
            return (
              <ConfirmButton
                key={move}
                {...wording[move]}
                className="grow basis-[7rem]"
                busy={sending && change.input === move}
                disabled={sending && change.input !== move}
                onConfirm={() => change.send(move)}
              />
            );
          })}
        </ButtonRow>
      )}
    </>
  );
}
