import { useNavigation } from '@react-navigation/native';

import { PeopleList, useSearch } from '@/components/form/PeopleList';
import { Button } from '@/components/ui/Button';
import { PersonRow } from '@/components/ui/PersonRow';
import { Screen } from '@/components/ui/Screen';
import { useUsers } from '@/hooks/api/users';
import { joinFacts } from '@/utils/names';

import { userFlag } from './components/user-flag';
import { roleNames } from './roles';

export function UsersScreen() {
  const { navigate } = useNavigation();
  const search = useSearch();
  return (
    <Screen title="Users" exit="back">
      <PeopleList
        list={useUsers(search.words)}
        search={search}
        above={<Button label="Invite user" icon="add" onPress={() => navigate('Invite')} />}
        renderItem={(user) => (
          <PersonRow
            person={user}
            subtitle={joinFacts(
              user.employeeNo,
              user.department,
              user.role !== 'employee' && roleNames[user.role],
            )}
            trailing={userFlag(user)}
            chevron
            onPress={() => navigate('User', { id: user.id })}
          />
        )}
      />
    </Screen>
  );
}
