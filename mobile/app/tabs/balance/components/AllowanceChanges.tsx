import { describeAllowanceChange } from '@employee-leave/core/leave/allowance-change';
import type { AllowanceChange } from '@employee-leave/core/schemas/allowance';

import { RowCard } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';
import { SectionTitle } from '@/components/ui/Text';
import { useAccount } from '@/hooks/auth/account';
import { joinFacts } from '@/utils/names';
import { formatInstant } from '@/utils/time-formats';

/** Who changed an allowance or a carry limit, when and why. */
export function AllowanceChanges({ changes }: { changes: AllowanceChange[] }) {
  const { timeZone } = useAccount().org;
  if (changes.length === 0) return null;
  return (
    <>
      <SectionTitle>Allowance changes</SectionTitle>
      <RowCard>
        {changes.map((change) => (
          <Row
            key={change.id}
            title={describeAllowanceChange(change)}
            subtitle={joinFacts(
              `${change.actorName}, ${formatInstant(change.at, timeZone)}`,
              change.note,
            )}
          />
        ))}
      </RowCard>
    </>
  );
}
