import { roles, type Role } from '@employee-leave/core/permissions';
import type { Person } from '@employee-leave/core/schemas/people';

import { FieldRow, halfRow } from '@/components/form/FormBody';
import { PersonField } from '@/components/form/PersonField';
import { SelectField } from '@/components/form/SelectField';
import { SwitchField } from '@/components/form/SwitchField';
import { EmailField, TextField, verbatim } from '@/components/form/TextField';
import type { FieldBinding } from '@/hooks/useSchemaForm';

import { Warning } from '../../components/Warning';
import { roleHints, roleNames } from '../roles';
import type { UserValues } from '../user-form';
import { OwnWeekFields } from './OwnWeekFields';

const roleOptions = roles.map((value) => ({ value, label: roleNames[value] }));

interface Props {
  field: {
    (name: 'role'): FieldBinding<Role>;
    (name: 'weekendDays'): FieldBinding<number[] | null>;
    (name: 'worksHolidays'): FieldBinding<boolean>;
    (
      name: Exclude<keyof UserValues, 'role' | 'weekendDays' | 'worksHolidays'>,
    ): FieldBinding<string>;
  };
  /** Who is being edited. */
  userId?: string;
  /** The superior that the form opened with. */
  superior?: Person | null;
  roleWarning?: string;
  superiorWarning?: string;
}

/** Autofill is off throughout: it would offer the admin's own details. */
export function UserFields({ field, userId, superior, roleWarning, superiorWarning }: Props) {
  const role = field('role');
  const superiorId = field('superiorId');
  return (
    <>
      <TextField
        label="Full name"
        autoComplete="off"
        autoCapitalize="words"
        autoCorrect={false}
        {...field('fullName')}
      />
      <EmailField
        autoComplete="off"
        hint="Used to sign in. No mail is sent to it"
        {...field('email')}
      />
      <TextField
        label="Employee number"
        autoComplete="off"
        {...verbatim}
        {...field('employeeNo')}
      />
      <FieldRow>
        <TextField
          label="Department"
          placeholder="Optional"
          autoComplete="off"
          className={halfRow}
          {...field('department')}
        />
        <TextField
          label="Position"
          placeholder="Optional"
          autoComplete="off"
          className={halfRow}
          {...field('position')}
        />
      </FieldRow>
      <SelectField label="Role" options={roleOptions} hint={roleHints[role.value]} {...role} />
      {!!roleWarning && <Warning message={roleWarning} />}
      <PersonField
        label="Superior"
        source="approvers"
        emptyLabel="Nobody"
        initial={superior}
        excludeId={userId}
        hint={
          superiorId.value
            ? 'Decides their requests'
            : 'Needed to submit requests. Lists superiors and admins who are already invited'
        }
        {...superiorId}
      />
      {!!superiorWarning && <Warning message={superiorWarning} />}
      <OwnWeekFields {...field('weekendDays')} />
      <SwitchField
        label="Works on holidays"
        hint="Leave on a holiday then costs a day, like any working day"
        {...field('worksHolidays')}
      />
    </>
  );
}
