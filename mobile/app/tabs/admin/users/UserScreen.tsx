import { yearOf } from '@employee-leave/core/calendar-date';
import { formatWorkingWeek } from '@employee-leave/core/format';
import { workWeekOf } from '@employee-leave/core/leave/working-days';
import type { User } from '@employee-leave/core/schemas/people';
import { useNavigation, type StaticScreenProps } from '@react-navigation/native';

import { ChangeStatus } from '@/components/form/ChangeStatus';
import { Button } from '@/components/ui/Button';
import { FactRow, RowCard } from '@/components/ui/Card';
import { ConfirmButton } from '@/components/ui/ConfirmButton';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { NotLoaded } from '@/components/ui/EmptyState';
import { Icon } from '@/components/ui/Icon';
import { PersonRow } from '@/components/ui/PersonRow';
import { Row } from '@/components/ui/Row';
import { Screen } from '@/components/ui/Screen';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { useOffline } from '@/hooks/api/connection';
import { useChangeUser, useIssueCode, useUser } from '@/hooks/api/users';
import { useAccount } from '@/hooks/auth/account';
import { joinFacts } from '@/utils/names';

import { CodeHandover } from './components/CodeHandover';
import { LeftToSettle } from './components/LeftToSettle';
import { userFlag } from './components/user-flag';
import { roleNames } from './roles';

const TITLE = 'User';

function describeSuperior({ approver, superiorId }: User): string {
  if (approver) return joinFacts(approver.fullName, approver.employeeNo);
  return superiorId ? 'Deactivated' : 'Nobody';
}

function Facts({ user }: { user: User }) {
  const week = formatWorkingWeek(workWeekOf(user, useAccount().org).weekendDays);
  return (
    <RowCard>
      <PersonRow person={user} />
      <FactRow label="E-mail" value={user.email} />
      {!!user.position && <FactRow label="Position" value={user.position} />}
      <FactRow label="Role" value={roleNames[user.role]} />
      <FactRow label="Superior" value={describeSuperior(user)} />
      <FactRow label="Works" value={user.worksHolidays ? `${week}, holidays too` : week} />
      {user.needsPassword && <FactRow label="Password" value="Not chosen yet" />}
    </RowCard>
  );
}

function Links({ user: { id, hasReports } }: { user: User }) {
  const { navigate } = useNavigation();
  const thisYear = yearOf(useAccount().org.today);
  return (
    <RowCard>
      <Row
        leading={<Icon name="create-outline" />}
        title="Edit user"
        onPress={() => navigate('EditUser', { id })}
      />
      <Row
        leading={<Icon name="calendar-outline" />}
        title="Leave and balance"
        onPress={() => navigate('Person', { id })}
      />
      {[thisYear, thisYear + 1].map((year) => (
        <Row
          key={year}
          leading={<Icon name="hourglass-outline" />}
          title={`Allowance for ${year}`}
          onPress={() => navigate('Allowance', { id, year })}
        />
      ))}
      {hasReports && (
        <Row
          leading={<Icon name="people-outline" />}
          title="Move all reports to…"
          onPress={() => navigate('MoveReports', { id })}
        />
      )}
    </RowCard>
  );
}

function UserDetail({ user }: { user: User }) {
  const { navigate } = useNavigation();
  const offline = useOffline();
  const issue = useIssueCode(user);
  const reactivation = useChangeUser(user);

  if (issue.result) return <CodeHandover user={user} code={issue.result.code} />;
  return (
    <Screen title={TITLE} exit="back" action={userFlag(user)}>
      <ScrollBody>
        <Facts user={user} />
        {!user.active && !offline && <LeftToSettle user={user} />}
        <Links user={user} />
        <ChangeStatus of={issue} />
        <ChangeStatus of={reactivation} />
        {user.active ? (
          <>
            <ConfirmButton
              label="Issue a new code"
              variant="secondary"
              busy={issue.status === 'sending'}
              question={{
                title: 'Issue a new code?',
                message: `Any earlier code stops working. Signing in with the new one voids ${user.fullName}'s password and signs their other devices out.`,
                confirmLabel: 'Yes, issue it',
              }}
              onConfirm={() => issue.send()}
            />
            <Button
              label="Deactivate"
              variant="danger"
              disabled={offline}
              onPress={() => navigate('Deactivate', { id: user.id })}
            />
          </>
        ) : (
          <Button
            label="Reactivate"
            variant="secondary"
            busy={reactivation.status === 'sending'}
            disabled={offline}
            onPress={() => reactivation.send({ active: true })}
          />
        )}
      </ScrollBody>
      <ConfirmSheet
        open={!!reactivation.result?.needsPassword}
        title="Issue a new code?"
        message={`${user.fullName} is active again, but has no password, and their earlier code no longer works. They need a new one to sign in.`}
        confirmLabel="Yes, issue it"
        dismissLabel="Not now"
        onConfirm={() => issue.send()}
        onClose={reactivation.reset}
      />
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
