import type { Outcome } from '../problem';
import type { TimeSpan } from '../zoned-time';
import { openExchangeStatuses, type ExchangeStatus } from './status';

export type ExchangeAction = 'accept' | 'decline' | 'approve' | 'reject' | 'cancel';

export interface ExchangeState {
  status: ExchangeStatus;
  /** When the earlier of its two shifts starts. */
  lapsesAt: string;
}

export const LAPSED_REASON = 'A shift started before the exchange was decided';

type Transitions = Partial<Record<ExchangeAction, ExchangeStatus>>;

const transitions: Partial<Record<ExchangeStatus, Transitions>> = {
  AwaitingColleague: {
    accept: 'AwaitingApproval',
    decline: 'ColleagueDeclined',
    cancel: 'Cancelled',
  },
  AwaitingApproval: { approve: 'Approved', reject: 'Rejected', cancel: 'Cancelled' },
};

/** Who may take the action is the caller's to check. */
export function statusAllows(status: ExchangeStatus, action: ExchangeAction): boolean {
  return transitions[status]?.[action] !== undefined;
}

const whyNot: Record<ExchangeStatus, string> = {
  AwaitingColleague: 'The colleague has not answered this exchange yet',
  AwaitingApproval: 'This exchange is already accepted',
  ColleagueDeclined: 'This exchange is already declined',
  Approved: 'This exchange is already approved',
  Rejected: 'This exchange is already rejected',
  Cancelled: 'This exchange is already cancelled',
};

export function lapseTime(a: TimeSpan, b: TimeSpan): string {
  return a.startsAt < b.startsAt ? a.startsAt : b.startsAt;
}

/** An exchange that was still open when one of its shifts started counts as cancelled. */
export function hasLapsed({ status, lapsesAt }: ExchangeState, now: string): boolean {
  return openExchangeStatuses.includes(status) && lapsesAt <= now;
}

export function nextExchangeStatus(
  exchange: ExchangeState,
  action: ExchangeAction,
  now: string,
): Outcome<ExchangeStatus> {
  if (hasLapsed(exchange, now)) {
    const code = action === 'accept' || action === 'approve' ? 'shift_started' : 'already_decided';
    return { problem: { code, message: 'A shift has started, so this exchange is cancelled' } };
  }
  const next = transitions[exchange.status]?.[action];
  if (next) return { value: next };
  return { problem: { code: 'already_decided', message: whyNot[exchange.status] } };
}
