import type { CalendarDate } from '@employee-leave/core/calendar-date';
import { formatDateRange, formatDayCount, formatDays } from '@employee-leave/core/format';
import type { LeaveRequest } from '@employee-leave/core/schemas/leave';
import type { BalanceStatement } from '@employee-leave/core/schemas/statement';
import { useNavigation } from '@react-navigation/native';

import { RowCard } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';
import { SectionTitle, Text } from '@/components/ui/Text';
import { useAccount } from '@/hooks/auth/account';
import { joinFacts } from '@/utils/names';

/** Which line of the sum a request belongs to. */
function lineOf(request: LeaveRequest, today: CalendarDate): string {
  if (request.status === 'Pending') return 'Pending';
  if (request.startDate > today) return 'Booked';
  return request.endDate > today ? 'Under way' : 'Taken';
}

function describe(request: LeaveRequest, today: CalendarDate): string {
  if (request.givenBack) return 'Given back';
  const { givenBackDays } = request;
  return joinFacts(
    lineOf(request, today),
    givenBackDays > 0 && `${formatDays(givenBackDays)} given back`,
  );
}

/** The requests behind a balance. */
export function CountedRequests({ statement }: { statement: BalanceStatement }) {
  const navigation = useNavigation();
  const { today } = useAccount().org;
  const { year, requests } = statement;
  return (
    <>
      <SectionTitle>{`Annual leave in ${year}`}</SectionTitle>
      <RowCard>
        {requests.length === 0 && (
          <Text size="small" tone="soft" className="p-3.5">
            None is taken, booked or pending.
          </Text>
        )}
        {requests.map((request) => (
          <Row
            key={request.id}
            title={formatDateRange(request, { impliedYear: year })}
            subtitle={describe(request, today)}
            trailing={
              <Text weight="semibold" accessibilityLabel={formatDays(request.days)}>
                {formatDayCount(request.days)}
              </Text>
            }
            chevron
            onPress={() => navigation.navigate('Request', { id: request.id })}
          />
        ))}
      </RowCard>
    </>
  );
}
