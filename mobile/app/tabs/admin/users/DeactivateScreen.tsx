import type { User } from '@employee-leave/core/schemas/people';
import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { useEffect } from 'react';

import { ChangeStatus } from '@/components/form/ChangeStatus';
import { FormBody } from '@/components/form/FormBody';
import { FormNotLoaded } from '@/components/form/FormNotLoaded';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { PersonRow } from '@/components/ui/PersonRow';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useOffline } from '@/hooks/api/connection';
import { useChangeUser, useUser } from '@/hooks/api/users';
import { useAccount } from '@/hooks/auth/account';

import { LeftToSettle } from './components/LeftToSettle';

const TITLE = 'Deactivate user';

function Deactivation({ user }: { user: User }) {
  const navigation = useNavigation();
  const isMe = useAccount().me.id === user.id;
  const offline = useOffline();
  const change = useChangeUser(user);
  const isDone = change.status === 'saved' && !isMe;
  useEffect(() => {
    if (isDone && navigation.isFocused()) navigation.goBack();
  }, [isDone, navigation]);
  return (
    <Screen title={TITLE} header="light" exit="close">
      <FormBody
        footer={
          <>
            <ChangeStatus of={change} />
            <Button
              label="Yes, deactivate"
              variant="danger"
              busy={change.status === 'sending'}
              disabled={offline || !user.active}
              onPress={() => change.send({ active: false })}
            />
          </>
        }
      >
        <Card>
          <PersonRow person={user} />
        </Card>
        <Text tone="soft">
          {isMe
            ? 'You are signed out at once, and your open guard exchanges are cancelled. Only another admin can reactivate you.'
            : 'They are signed out, and their open guard exchanges are cancelled. Their records stay, and you can reactivate them.'}
        </Text>
        <LeftToSettle user={user} />
      </FormBody>
    </Screen>
  );
}

/** The question is a screen, so that the admin can go and settle something, and come back to it. */
export function DeactivateScreen({ route }: StaticScreenProps<{ id: string }>) {
  const { query, user } = useUser(route.params.id);
  if (!user) return <FormNotLoaded title={TITLE} query={query} />;
  return <Deactivation key={user.id} user={user} />;
}
