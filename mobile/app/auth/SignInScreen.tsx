import { useNavigation, type NavigationProp } from '@react-navigation/native';
import { useEffect, useState } from 'react';

import { Button } from '@/components/ui/Button';
import { Panel } from '@/components/ui/Panel';
import { Text } from '@/components/ui/Text';
import { fetchHealth } from '@/hooks/api/auth';
import { useSessionStore } from '@/hooks/auth/session';

import type { AuthRoutes } from './AuthNavigator';
import { ServerChoice } from './components/ServerChoice';
import { SignInForm } from './components/SignInForm';
import { WelcomeLayout } from './components/WelcomeLayout';

function useNeedsSetup(): boolean {
  const server = useSessionStore((state) => state.server);
  const [emptyServer, setEmptyServer] = useState<string>();
  useEffect(() => {
    if (!server) return;
    fetchHealth(server).then(
      ({ needsSetup }) => needsSetup && setEmptyServer(server),
      // Signing in reports an unreachable server.
      () => undefined,
    );
  }, [server]);
  return emptyServer === server;
}

export function SignInScreen() {
  const navigation = useNavigation<NavigationProp<AuthRoutes>>();
  const notice = useSessionStore((state) => state.notice);
  const needsSetup = useNeedsSetup();
  const create = {
    label: 'Create organisation',
    onPress: () => navigation.navigate('CreateOrganisation'),
  };
  return (
    <WelcomeLayout title={needsSetup ? 'Welcome' : 'Sign in'}>
      <ServerChoice>
        {!!notice && (
          <Panel tint="amber">
            <Text role="alert" size="small" tone="amber">
              {notice}
            </Text>
          </Panel>
        )}
        {needsSetup ? (
          <>
            <Text tone="soft">
              This server is new. Create your organisation with the set-up code that the server
              printed.
            </Text>
            <Button {...create} className="mb-4" />
          </>
        ) : (
          <>
            <SignInForm />
            <Button {...create} variant="link" className="-mt-3.5" />
          </>
        )}
      </ServerChoice>
    </WelcomeLayout>
  );
}
