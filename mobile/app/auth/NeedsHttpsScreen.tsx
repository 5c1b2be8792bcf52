import { Text } from '@/components/ui/Text';

import { WelcomeLayout } from './components/WelcomeLayout';

export function NeedsHttpsScreen() {
  return (
    <WelcomeLayout title="This page needs HTTPS">
      <Text tone="soft" className="pb-6">
        Over plain HTTP, your password and PIN cannot be protected. Open the address that starts
        with https://, or ask your administrator to set one up.
      </Text>
    </WelcomeLayout>
  );
}
