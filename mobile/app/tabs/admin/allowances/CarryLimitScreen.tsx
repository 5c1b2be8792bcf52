import { yearOf } from '@employee-leave/core/calendar-date';
import {
  carryLimitInput,
  typedAllowanceDays,
  type CarryLimit,
} from '@employee-leave/core/schemas/allowance';
import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { useState } from 'react';

import { FormScreen } from '@/components/form/FormScreen';
import { TextField } from '@/components/form/TextField';
import { Text } from '@/components/ui/Text';
import { useCarryLimit, useSetCarryLimit } from '@/hooks/api/allowances';
import { useAccount } from '@/hooks/auth/account';
import { useSchemaForm } from '@/hooks/useSchemaForm';

import { AllowanceChanges } from '../../balance/components/AllowanceChanges';
import { CurrentValues } from '../components/CurrentValues';
import { DaysField } from '../components/DaysField';
import { Warning } from '../components/Warning';

const schema = carryLimitInput.extend({ days: typedAllowanceDays });

const titleOf = (year: number) => `Carry limit for ${year}`;

function CarryLimitForm({ limit: { year, days, fromYear, changes } }: { limit: CarryLimit }) {
  const navigation = useNavigation();
  const hasBegun = year <= yearOf(useAccount().org.today);
  const [opened] = useState({ days: String(days), note: '' });
  const form = useSchemaForm({
    defaultValues: opened,
    schema,
    change: useSetCarryLimit(year),
    onDone: navigation.goBack,
  });
  const isChanged = typedAllowanceDays.safeParse(form.values.days).data !== days;
  return (
    <FormScreen
      title={titleOf(year)}
      form={form}
      submitLabel="Save limit"
      submitDisabled={!isChanged}
    >
      <Text tone="soft">
        {`The days that each person has left at the end of ${year - 1} come into ${year}, up to this limit. It also holds for later years without a limit of their own.`}
      </Text>
      <DaysField
        label="Days that may be carried"
        hint={
          fromYear !== null && fromYear < year
            ? `Taken over from ${fromYear}`
            : 'In steps of 0.1. With 0, unused days lapse'
        }
        {...form.field('days')}
      />
      {hasBegun && isChanged && (
        <Warning
          message={`${year - 1} has ended, so balances for ${year} change at once. Carried days that were typed stay as they are.`}
        />
      )}
      <TextField label="Note" placeholder="Optional" autoComplete="off" {...form.field('note')} />
      <AllowanceChanges changes={changes} />
    </FormScreen>
  );
}

export function CarryLimitScreen({ route }: StaticScreenProps<{ year: number }>) {
  const { year } = route.params;
  return (
    <CurrentValues key={year} title={titleOf(year)} query={useCarryLimit(year)}>
      {(limit) => <CarryLimitForm limit={limit} />}
    </CurrentValues>
  );
}
