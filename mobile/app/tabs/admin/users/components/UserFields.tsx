import { roles, type Role } from '@employee-leave/core/permissions';
import type { User } from '@employee-leave/core/schemas/people';

import { FieldRow, halfRow } from '@/components/form/FormBody';
import { PersonField } from '@/components/form/PersonField';
import { SelectField } from '@/components/form/SelectField';
import { EmailField, TextField, verbatim } from '@/components/form/TextField';
import type { FieldBinding } from '@/hooks/useSchemaForm';

import { roleHints, roleNames } from '../roles';
import type { UserValues } from '../user-form';

const roleOptions = roles.map((value) => ({ value, label: roleNames[value] }));

interface Props {
  field: {
    (name: 'role'): FieldBinding<Role>;
    (name: Exclude<keyof UserValues, 'role'>): FieldBinding<string>;
  };
  /** Who is being edited. */
  user?: User;
}

/** Autofill is off throughout: it would offer the admin's own details. */
export function UserFields({ field, user }: Props) {
  const role = field('role');
  const superior = field('superiorId');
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
      <PersonField
        label="Superior"
        source="approvers"
        emptyLabel="Nobody"
        initial={user?.approver}
        excludeId={user?.id}
        hint={
          superior.value
            ? 'Decides their requests'
            : 'Needed to submit requests. Lists superiors and admins who are already invited'
        }
        {...superior}
      />
    </>
  );
}
