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
  const options = (shifts.data ?? []).map((shift) => ({
    value: shift.id,
    label: joinFacts(formatShift(shift, org), shift.post),
  }));
  const failure = offline || shifts.data ? undefined : shifts.error?.message;

  function hint() {
    if (!shifts.isEnabled) return 'Choose a colleague first';
    if (shifts.data) return options.length === 0 ? noneHint : undefined;
    return offline ? 'The shifts load when the connection is back' : 'Loading shifts…';
  }

  return (
    <>
      <SelectField
        {...field}
        options={[{ value: '', label: 'Choose' }, ...options]}
        // A chosen shift leaves the list when it starts or is deleted.
        value={options.some((option) => option.value === value) ? value : ''}
        hint={hint()}
        error={failure ?? error}
      />
      {!!failure && <Button label="Try again" variant="secondary" onPress={shifts.refetch} />}
    </>
  );
}
