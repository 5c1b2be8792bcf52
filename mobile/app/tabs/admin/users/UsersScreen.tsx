import { useNavigation } from '@react-navigation/native';

import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';

import { UserList } from '../components/UserList';

export function UsersScreen() {
  const { navigate } = useNavigation();
  return (
    <Screen title="Users" exit="back">
      <UserList
        above={<Button label="Invite user" icon="add" onPress={() => navigate('Invite')} />}
        onOpen={(id) => navigate('User', { id })}
      />
    </Screen>
  );
}
