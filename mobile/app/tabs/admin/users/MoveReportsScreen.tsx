import { reportsMove, type User } from '@employee-leave/core/schemas/people';
import { useNavigation, type StaticScreenProps } from '@react-navigation/native';

import { FormNotLoaded } from '@/components/form/FormNotLoaded';
import { FormScreen } from '@/components/form/FormScreen';
import { PersonField } from '@/components/form/PersonField';
import { FactRow, RowCard } from '@/components/ui/Card';
import { PersonRow } from '@/components/ui/PersonRow';
import { usePersonDetails } from '@/hooks/api/people';
import { useLeftToSettle, useMoveReports, useUser } from '@/hooks/api/users';
import { useSchemaForm } from '@/hooks/useSchemaForm';

import { Warning } from '../components/Warning';

const TITLE = 'Move all reports';

const defaultValues = { superiorId: '' };

function MoveReportsForm({ user }: { user: User }) {
  const navigation = useNavigation();
  const form = useSchemaForm({
    defaultValues,
    schema: reportsMove,
    change: useMoveReports(user),
    onDone: navigation.goBack,
  });
  const reports = useLeftToSettle(user.id).data?.reports;
  const { superiorId } = form.values;
  const successor = usePersonDetails(superiorId, { enabled: superiorId !== '' }).data;
  return (
    <FormScreen title={TITLE} form={form} submitLabel="Move reports">
      <RowCard>
        <PersonRow person={user} />
        {reports !== undefined && <FactRow label="Active reports" value={String(reports)} />}
      </RowCard>
      <PersonField
        label="New superior"
        source="approvers"
        excludeId={user.id}
        hint="Decides their requests from now on, open ones included"
        {...form.field('superiorId')}
      />
      {successor?.superiorId === user.id && (
        <Warning
          message={`${successor.fullName} is one of these reports, and stays with ${user.fullName}. Choose their superior in Edit user.`}
        />
      )}
    </FormScreen>
  );
}

export function MoveReportsScreen({ route }: StaticScreenProps<{ id: string }>) {
  const { query, user } = useUser(route.params.id);
  if (!user) return <FormNotLoaded title={TITLE} query={query} />;
  return <MoveReportsForm key={user.id} user={user} />;
}
