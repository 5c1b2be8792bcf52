import { yearOf } from '@employee-leave/core/calendar-date';
import type { LinkedPart } from '@employee-leave/core/schemas/leave';

import { RowCard } from '@/components/ui/Card';
import { SectionTitle } from '@/components/ui/Text';

import { RequestRow } from './RequestRow';

/** The rest of a request that was split at New Year. */
export function OtherParts({
  parts,
  onOpen,
}: {
  parts: LinkedPart[];
  onOpen: (id: string) => void;
}) {
  if (parts.length === 0) return null;
  return (
    <>
      <SectionTitle>Filed together, decided separately</SectionTitle>
      <RowCard>
        {parts.map((part) => (
          <RequestRow
            key={part.id}
            title={`The ${yearOf(part.startDate)} part`}
            request={part}
            onOpen={onOpen}
          />
        ))}
      </RowCard>
    </>
  );
}
