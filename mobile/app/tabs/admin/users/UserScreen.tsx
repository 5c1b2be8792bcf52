import { yearOf } from '@employee-leave/core/calendar-date';
import type { User } from '@employee-leave/core/schemas/people';
import { useNavigation, type StaticScreenProps } from '@react-navigation/native';

import { FactRow, RowCard } from '@/components/ui/Card';
import { ConfirmButton } from '@/components/ui/ConfirmButton';
import { NotLoaded } from '@/components/ui/EmptyState';
import { ErrorText } from '@/components/ui/ErrorText';
import { Icon } from '@/components/ui/Icon';
import { PersonRow } from '@/components/ui/PersonRow';
import { Row } from '@/components/ui/Row';
import { Screen } from '@/components/ui/Screen';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { useIssueCode, useUser } from '@/hooks/api/users';
import { useAccount } from '@/hooks/auth/account';
import { joinFacts } from '@/utils/names';

import { Activation } from './components/Activation';
import { CodeHandover } from './components/CodeHandover';
import { userFlag } from './components/user-flag';
import { roleNames } from './roles';

const TITLE = 'User';

function describeSuperior({ approver, superiorId }: User): string {
  if (approver) return joinFacts(approver.fullName, approver.employeeNo);
  return superiorId ? 'Deactivated' : 'Nobody';
}

function UserDetail({ user }: { user: User }) {
  const { navigate } = useNavigation();
  const thisYear = yearOf(useAccount().org.today);
  const { id } = user;
  const issue = useIssueCode(id);

  if (issue.data) return <CodeHandover user={user} code={issue.data.code} />;
  return (
    <Screen title={TITLE} exit="back" action={userFlag(user)}>
      <ScrollBody>
        <RowCard>
          <PersonRow person={user} />
          <FactRow label="E-mail" value={user.email} />
          {!!user.position && <FactRow label="Position" value={user.position} />}
          <FactRow label="Role" value={roleNames[user.role]} />
          <FactRow label="Superior" value={describeSuperior(user)} />
          {user.needsPassword && <FactRow label="Password" value="Not chosen yet" />}
        </RowCard>
        <RowCard>
          <Row
            leading={<Icon name="create-outline" />}
            title="Edit user"
            onPress={() => navigate('EditUser', { id })}
          />
          {[thisYear, thisYear + 1].map((year) => (
            <Row
              key={year}
              leading={<Icon name="hourglass-outline" />}
              title={`Allowance for ${year}`}
              onPress={() => navigate('Allowance', { id, year })}
            />
          ))}
        </RowCard>
        <ErrorText message={issue.error?.message} />
        {user.active && (
          <ConfirmButton
            label="Issue a new code"
            variant="secondary"
            busy={issue.isPending}
            question={{
              title: 'Issue a new code?',
              message: `Any earlier code stops working. Signing in with the new one voids ${user.fullName}'s password and signs their other devices out.`,
              confirmLabel: 'Yes, issue it',
            }}
            onConfirm={() => issue.mutate()}
          />
        )}
        <Activation user={user} />
      </ScrollBody>
    </Screen>
  );
}

export function UserScreen({ route }: StaticScreenProps<{ id: string }>) {
  const { query, user } = useUser(route.params.id);
  if (user) return <UserDetail key={user.id} user={user} />;
  return (
    <Screen title={TITLE} exit="back">
      <NotLoaded query={query} />
    </Screen>
  );
}
