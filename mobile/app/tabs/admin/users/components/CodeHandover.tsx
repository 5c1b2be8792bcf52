import type { InvitedUser } from '@employee-leave/core/schemas/people';
import { useNavigation } from '@react-navigation/native';
import { setStringAsync } from 'expo-clipboard';
import { useState } from 'react';

import { DiscardGuard } from '@/components/form/DiscardGuard';
import { FormBody } from '@/components/form/FormBody';
import { Button, ButtonRow } from '@/components/ui/Button';
import { FactRow, RowCard } from '@/components/ui/Card';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { ErrorText } from '@/components/ui/ErrorText';
import { Panel } from '@/components/ui/Panel';
import { PersonRow } from '@/components/ui/PersonRow';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { confirmSuccess } from '@/components/ui/Toast';
import { useAccount } from '@/hooks/auth/account';
import { useSessionStore } from '@/hooks/auth/session';
import { canShare, shareText } from '@/utils/share';

const VALIDITY = 'It works once and lasts 7 days.';

const question = {
  title: 'Have you handed the code over?',
  message: 'It is not shown again. If it gets lost, you can issue a new one.',
  confirmLabel: 'Yes, close',
  dismissLabel: 'Keep the code open',
};

interface Props extends InvitedUser {
  onInviteAnother?: () => void;
}

/** Shows a code that exists nowhere else, so leaving asks first until it is copied. */
export function CodeHandover({ user, code, onInviteAnother }: Props) {
  const navigation = useNavigation();
  const { org } = useAccount();
  const server = useSessionStore((state) => state.session?.server ?? '');
  const [copied, setCopied] = useState(false);
  const [asking, setAsking] = useState(false);
  const [failure, setFailure] = useState<string>();

  async function copy() {
    const done = await setStringAsync(code).catch(() => false);
    setFailure(done ? undefined : 'The code could not be copied. Select it, or write it down.');
    if (!done) return;
    setCopied(true);
    confirmSuccess('Code copied');
  }

  function share() {
    const message = [
      `${user.fullName}, here is your sign-in to Employee Leave at ${org.name}.`,
      `Server: ${server}`,
      `E-mail: ${user.email}`,
      `One-time code: ${code}`,
      VALIDITY,
    ].join('\n');
    setFailure(undefined);
    shareText(message).catch(() => setFailure('Sharing did not work. Copy the code instead.'));
  }

  return (
    <Screen title="One-time code" header="light" exit="close">
      <FormBody
        footer={
          <>
            {onInviteAnother && (
              <Button
                label="Invite another"
                icon="add"
                variant="secondary"
                onPress={copied ? onInviteAnother : () => setAsking(true)}
              />
            )}
            <Button label="Done" onPress={navigation.goBack} />
          </>
        }
      >
        <Panel tint="blue">
          <Text size="title" weight="bold" tone="navy" selectable className="py-2 text-center">
            {code}
          </Text>
          <Text size="small" tone="soft" className="text-center">
            {`Hand this over yourself; no mail is sent. ${VALIDITY}`}
          </Text>
        </Panel>
        <ButtonRow>
          <Button
            label="Copy"
            icon="copy-outline"
            variant="secondary"
            className="grow basis-[7rem]"
            onPress={copy}
          />
          {canShare && (
            <Button
              label="Share"
              icon="share-outline"
              variant="secondary"
              className="grow basis-[7rem]"
              onPress={share}
            />
          )}
        </ButtonRow>
        <ErrorText message={failure} />
        <RowCard>
          <PersonRow person={user} />
          <FactRow label="Signs in with" value={user.email} />
          <FactRow label="Server address" value={server} />
        </RowCard>
      </FormBody>
      <ConfirmSheet
        {...question}
        confirmLabel="Yes, invite another"
        open={asking}
        worksOffline
        onConfirm={() => onInviteAnother?.()}
        onClose={() => setAsking(false)}
      />
      <DiscardGuard active={!copied} question={question} />
    </Screen>
  );
}
