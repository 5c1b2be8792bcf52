import type { Person } from '@employee-leave/core/schemas/people';
import type { ComponentProps } from 'react';

import { joinFacts } from '@/utils/names';

import { Avatar } from './Avatar';
import { Row } from './Row';

type Props = { person: Person } & Omit<ComponentProps<typeof Row>, 'title' | 'leading'>;

/** People edit their own names, so the employee number always stands beside one. */
export function PersonRow({ person, ...row }: Props) {
  return (
    <Row
      leading={<Avatar person={person} />}
      title={person.fullName}
      subtitle={joinFacts(person.employeeNo, person.department)}
      {...row}
    />
  );
}
