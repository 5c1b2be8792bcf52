import { formatWorkingWeek } from '@employee-leave/core/format';

import { SwitchField } from '@/components/form/SwitchField';
import { inWeekOrder } from '@/components/form/WeekdaysField';
import { useAccount } from '@/hooks/auth/account';
import type { FieldBinding } from '@/hooks/useSchemaForm';

import { WorkingDaysField } from '../../components/WorkingDaysField';

/** The value is the person's own weekend, or null while they work the organisation's week. */
export function OwnWeekFields({ value, ...field }: FieldBinding<number[] | null>) {
  const { weekendDays } = useAccount().org;
  return (
    <>
      <SwitchField
        label="Own working week"
        hint={`The organisation works ${formatWorkingWeek(weekendDays)}`}
        value={value !== null}
        locked={field.locked}
        onChange={(own) => field.onChange(own ? inWeekOrder(weekendDays) : null)}
      />
      {value && <WorkingDaysField value={value} {...field} />}
    </>
  );
}
