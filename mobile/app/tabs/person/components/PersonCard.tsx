import { formatWorkingWeek } from '@employee-leave/core/format';
import { workWeekOf } from '@employee-leave/core/leave/working-days';
import type { PersonDetails } from '@employee-leave/core/schemas/people';

import { Avatar } from '@/components/ui/Avatar';
import { RowCard } from '@/components/ui/Card';
import { Pill } from '@/components/ui/Pill';
import { Row } from '@/components/ui/Row';
import { useAccount } from '@/hooks/auth/account';
import { joinFacts } from '@/utils/names';

import { CallRow } from '../../approvals/components/CallRow';

export function PersonCard({ person }: { person: PersonDetails }) {
  const week = workWeekOf(person, useAccount().org);
  const works = `Works ${formatWorkingWeek(week.weekendDays)}${week.worksHolidays ? ' and holidays' : ''}`;
  return (
    <RowCard>
      <Row
        leading={<Avatar person={person} />}
        title={joinFacts(person.position, person.department) || person.fullName}
        subtitle={joinFacts(person.employeeNo, works)}
        trailing={!person.active && <Pill label="Deactivated" tint="soft" />}
      />
      {!!person.phone && <CallRow phone={person.phone} />}
    </RowCard>
  );
}
