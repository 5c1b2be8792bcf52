import { formatDays } from '@employee-leave/core/format';
import { typedAllowanceDays } from '@employee-leave/core/schemas/allowance';
import type { Balance } from '@employee-leave/core/schemas/leave';
import type { Person } from '@employee-leave/core/schemas/people';
import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { z } from 'zod';

import { FieldRow, halfRow } from '@/components/form/FormBody';
import { FormNotLoaded } from '@/components/form/FormNotLoaded';
import { FormScreen } from '@/components/form/FormScreen';
import { Card, FactRow, RowCard } from '@/components/ui/Card';
import { PersonRow } from '@/components/ui/PersonRow';
import { confirmSuccess } from '@/components/ui/Toast';
import { useSetAllowance } from '@/hooks/api/allowances';
import { useBalance } from '@/hooks/api/balance';
import { useUser } from '@/hooks/api/users';
import { useSchemaForm } from '@/hooks/useSchemaForm';

import { DaysField } from '../components/DaysField';

const schema = z.object({ entitledDays: typedAllowanceDays, carriedDays: typedAllowanceDays });

const titleOf = (year: number) => `Allowance for ${year}`;

function AllowanceForm({ person, balance }: { person: Person; balance: Balance }) {
  const navigation = useNavigation();
  const form = useSchemaForm({
    defaultValues: {
      entitledDays: String(balance.entitledDays),
      carriedDays: String(balance.carriedDays),
    },
    schema,
    onSubmit: useSetAllowance(person, balance.year).mutateAsync,
    onDone: () => {
      confirmSuccess('Allowance saved');
      navigation.goBack();
    },
  });
  const lastYear = useBalance(balance.year - 1, person.id).data;
  const typed = schema.safeParse(form.values).data;
  return (
    <FormScreen title={titleOf(balance.year)} form={form} submitLabel="Save allowance">
      <Card>
        <PersonRow person={person} />
      </Card>
      <FieldRow>
        <DaysField
          label="Entitled days"
          hint="In steps of 0.5"
          className={halfRow}
          selectTextOnFocus
          {...form.field('entitledDays')}
        />
        <DaysField
          label="Carried days"
          hint={
            lastYear
              ? `${formatDays(lastYear.remaining)} left in ${lastYear.year}`
              : `From ${balance.year - 1}`
          }
          className={halfRow}
          selectTextOnFocus
          {...form.field('carriedDays')}
        />
      </FieldRow>
      <RowCard>
        <FactRow label="Used" value={formatDays(balance.used)} />
        <FactRow label="Reserved by pending requests" value={formatDays(balance.reserved)} />
        {typed && (
          <FactRow
            label="Remaining"
            value={formatDays(typed.entitledDays + typed.carriedDays - balance.used)}
          />
        )}
      </RowCard>
    </FormScreen>
  );
}

export function AllowanceScreen({ route }: StaticScreenProps<{ id: string; year: number }>) {
  const { id, year } = route.params;
  const { query, user } = useUser(id);
  const balance = useBalance(year, id);
  if (!user || !balance.data) {
    return <FormNotLoaded title={titleOf(year)} query={user ? balance : query} />;
  }
  return <AllowanceForm key={`${id} ${year}`} person={user} balance={balance.data} />;
}
