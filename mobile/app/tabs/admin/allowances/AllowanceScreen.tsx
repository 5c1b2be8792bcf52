import { yearOf } from '@employee-leave/core/calendar-date';
import { formatDayCount, formatDays } from '@employee-leave/core/format';
import type { LeaveAllowance } from '@employee-leave/core/schemas/allowance';
import type { Person } from '@employee-leave/core/schemas/people';
import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { useState } from 'react';
import { View } from 'react-native';

import { FormNotLoaded } from '@/components/form/FormNotLoaded';
import { FormScreen } from '@/components/form/FormScreen';
import { TextField } from '@/components/form/TextField';
import { Card } from '@/components/ui/Card';
import { Panel } from '@/components/ui/Panel';
import { PersonRow } from '@/components/ui/PersonRow';
import { useAllowance, useCarryLimit, useSetAllowance } from '@/hooks/api/allowances';
import { useUser } from '@/hooks/api/users';
import { useAccount } from '@/hooks/auth/account';
import { useSchemaForm } from '@/hooks/useSchemaForm';

import { DayFigure, dayUnit } from '../../leave/components/DayFigure';
import { CurrentValues } from '../components/CurrentValues';
import { DaysField } from '../components/DaysField';
import { Warning } from '../components/Warning';
import {
  allowanceFigures,
  allowanceForm,
  changedFigures,
  describeCarry,
  remainingWith,
  valuesOf,
} from './allowance-form';

const titleOf = (year: number) => `Allowance for ${year}`;

function Remaining({ days, allowance }: { days: number; allowance: LeaveAllowance }) {
  const { year, reserved } = allowance;
  const pending = reserved > 0 ? `, ${formatDayCount(reserved)} reserved by pending requests` : '';
  return (
    <Panel tint="blue">
      <View className="flex-row">
        <DayFigure days={days} caption={`${dayUnit(days)} remaining in ${year}${pending}`} />
      </View>
    </Panel>
  );
}

function AllowanceForm({ person, allowance }: { person: Person; allowance: LeaveAllowance }) {
  const navigation = useNavigation();
  const { year, entitledFromYear, automaticCarriedDays, previousYearLeft } = allowance;
  const thisYear = yearOf(useAccount().org.today);
  const limit = useCarryLimit(year).data?.days;
  const [opened] = useState(() => valuesOf(allowance));
  const form = useSchemaForm({
    defaultValues: opened,
    schema: allowanceForm(allowance),
    change: useSetAllowance(person, year),
    onDone: navigation.goBack,
  });
  const figures = allowanceFigures.safeParse(form.values).data;
  const isInherited = entitledFromYear !== null && entitledFromYear < year;
  return (
    <FormScreen
      title={titleOf(year)}
      form={form}
      submitLabel="Save allowance"
      submitDisabled={figures && Object.keys(changedFigures(allowance, figures)).length === 0}
    >
      <Card>
        <PersonRow person={person} />
      </Card>
      <DaysField
        label={`Entitled days in ${year}`}
        hint={isInherited ? `Taken over from ${entitledFromYear}` : 'In steps of 0.1'}
        {...form.field('entitledDays')}
      />
      <DaysField
        label="Entitled days in later years"
        placeholder={figures ? `As in ${year}: ${figures.entitledDays}` : `As in ${year}`}
        hint="Each new year starts with these by itself"
        {...form.field('laterYearsDays')}
      />
      <DaysField
        label="Carried days"
        placeholder={`Automatic: ${automaticCarriedDays}`}
        hint={
          form.values.carriedDays.trim()
            ? `Fixed. Empty the field for the automatic figure, now ${automaticCarriedDays}.`
            : describeCarry(year, thisYear, limit)
        }
        {...form.field('carriedDays')}
      />
      {(figures?.carriedDays ?? 0) > previousYearLeft && (
        <Warning
          message={`This is more than the ${formatDays(previousYearLeft)} that ${year - 1} has left, pending requests counted.`}
        />
      )}
      <TextField label="Note" placeholder="Optional" autoComplete="off" {...form.field('note')} />
      {figures && <Remaining days={remainingWith(allowance, figures)} allowance={allowance} />}
    </FormScreen>
  );
}

export function AllowanceScreen({ route }: StaticScreenProps<{ id: string; year: number }>) {
  const { id, year } = route.params;
  const { query, user } = useUser(id);
  const title = titleOf(year);
  return (
    <CurrentValues key={`${id} ${year}`} title={title} query={useAllowance(id, year)}>
      {(allowance) =>
        user ? (
          <AllowanceForm person={user} allowance={allowance} />
        ) : (
          <FormNotLoaded title={title} query={query} />
        )
      }
    </CurrentValues>
  );
}
