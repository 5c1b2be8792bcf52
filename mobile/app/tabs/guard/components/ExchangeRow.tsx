import type { ExchangedShift, GuardExchange } from '@employee-leave/core/schemas/guard';
import { View } from 'react-native';

import { PersonRow } from '@/components/ui/PersonRow';
import { Pill, StatusPill } from '@/components/ui/Pill';
import { Text } from '@/components/ui/Text';
import { useAccount } from '@/hooks/auth/account';
import { joinFacts } from '@/utils/names';
import { formatShift } from '@/utils/time-formats';

import { ExchangeActions } from './ExchangeActions';

function Line({ label, text, detail }: { label: string; text: string; detail?: string }) {
  return (
    <View accessible className="flex-row flex-wrap gap-x-2">
      <Text size="small" tone="soft" className="basis-[4.25rem]">
        {label}
      </Text>
      <View className="max-w-full grow basis-[10rem]">
        <Text size="small" weight={detail ? 'semibold' : 'regular'} lettersPerLine={17}>
          {text}
        </Text>
        {!!detail && (
          <Text size="small" tone="soft">
            {detail}
          </Text>
        )}
      </View>
    </View>
  );
}

/** An exchange as one of its two people sees it. */
export function ExchangeRow({ exchange, isNew }: { exchange: GuardExchange; isNew: boolean }) {
  const { me, org } = useAccount();
  const { requesterShift, colleagueShift, status, note, decisionNote } = exchange;
  const sent = exchange.requesterId === me.id;
  const awaitsMe = !sent && status === 'AwaitingColleague';
  const describe = (label: string, shift: ExchangedShift) => ({
    label: shift.removed ? 'Removed' : label,
    text: formatShift(shift, org),
    detail: joinFacts(shift.post, shift.removed ? 'An administrator removed this shift' : ''),
  });
  return (
    <View>
      <PersonRow
        person={sent ? exchange.colleague : exchange.requester}
        unseen={isNew}
        trailing={
          awaitsMe ? <Pill tint="amber" label="Awaiting you" /> : <StatusPill status={status} />
        }
      />
      <View className="gap-2.5 px-3.5 pb-3.5">
        <Line {...describe('You give', sent ? requesterShift : colleagueShift)} />
        <Line {...describe('You take', sent ? colleagueShift : requesterShift)} />
        {!!note && <Line label={sent ? 'Your note' : 'Their note'} text={note} />}
        {!!decisionNote && (
          <Line label={status === 'Cancelled' ? 'Reason' : "Approver's note"} text={decisionNote} />
        )}
        <ExchangeActions exchange={exchange} sent={sent} />
      </View>
    </View>
  );
}
