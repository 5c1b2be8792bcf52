import type { PersonDetails } from '@employee-leave/core/schemas/people';

import { RowCard } from '@/components/ui/Card';
import { PersonRow } from '@/components/ui/PersonRow';
import { Text } from '@/components/ui/Text';
import { useAccount } from '@/hooks/auth/account';

function describeOutcome({ approver, fullName }: PersonDetails, myId: string): string {
  if (!approver) return `No approver assigned. ${fullName} needs a superior first.`;
  return approver.id === myId
    ? 'Leave that you record is approved at once.'
    : `Leave that you record waits for ${approver.fullName} to approve it.`;
}

/** Whose leave is being recorded, and what will become of it. */
export function RecordedFor({ person }: { person: PersonDetails }) {
  const { me } = useAccount();
  return (
    <RowCard>
      <PersonRow person={person} />
      <Text size="small" tone={person.approver ? 'soft' : 'amber'} className="px-3.5 py-3">
        {describeOutcome(person, me.id)}
      </Text>
    </RowCard>
  );
}
