import { SelectField } from '@/components/form/SelectField';
import { Button } from '@/components/ui/Button';
import { useOffline } from '@/hooks/api/connection';
import type { useUpcomingShifts } from '@/hooks/api/guard';
import { useAccount } from '@/hooks/auth/account';
import type { FieldBinding } from '@/hooks/useSchemaForm';
import { joinFacts } from '@/utils/names';
import { formatShift } from '@/utils/time-formats';

interface Props extends FieldBinding<string> {
  label: string;
  shifts: ReturnType<typeof useUpcomingShifts>;
  /** What to do when there are none. */
  noneHint: string;
}

export function ShiftField({ shifts, noneHint, value, error, ...field }: Props) {
  const { org } = useAccount();
  const offline = useOffline();
  const free = (shifts.data ?? []).filter(({ inExchange }) => !inExchange);
  const options = free.map((shift) => ({
    value: shift.id,
    label: joinFacts(formatShift(shift, org), shift.post),
  }));
  const failure = offline || shifts.data ? undefined : shifts.error?.message;

  function hint() {
    if (!shifts.isEnabled) return 'Choose a colleague first';
    if (shifts.data?.length === 0) return noneHint;
    if (shifts.data) {
      return free.length < shifts.data.length
        ? 'Shifts in an open exchange are not listed'
        : undefined;
    }
    return offline ? 'The shifts load when the connection is back' : 'Loading shifts…';
  }

  return (
    <>
      <SelectField
        {...field}
        options={[{ value: '', label: 'Choose' }, ...options]}
        // A chosen shift leaves the list when it starts, is deleted or is asked for by someone else.
        value={options.some((option) => option.value === value) ? value : ''}
        hint={hint()}
        error={failure ?? error}
      />
      {!!failure && <Button label="Try again" variant="secondary" onPress={shifts.refetch} />}
    </>
  );
}
