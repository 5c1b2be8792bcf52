import type { User } from '@employee-leave/core/schemas/people';

import { Button } from '@/components/ui/Button';
import { ConfirmButton } from '@/components/ui/ConfirmButton';
import { ErrorText } from '@/components/ui/ErrorText';
import { confirmSuccess } from '@/components/ui/Toast';
import { useOffline } from '@/hooks/api/connection';
import { useChangeUser } from '@/hooks/api/users';
import { useAccount } from '@/hooks/auth/account';

function consequences({ hasReports }: User, isMe: boolean): string {
  const effects = isMe
    ? 'You are signed out at once, and your open guard exchanges are cancelled. Only another admin can reactivate you.'
    : 'They are signed out, and their open guard exchanges are cancelled. Their records stay, and you can reactivate them.';
  return hasReports ? `${effects} Direct reports are left without an approver.` : effects;
}

export function Activation({ user }: { user: User }) {
  const isMe = useAccount().me.id === user.id;
  const offline = useOffline();
  const change = useChangeUser(user.id);

  function setActive(active: boolean) {
    const done = active ? 'User reactivated' : 'User deactivated';
    change.mutate({ active }, { onSuccess: () => isMe || confirmSuccess(done) });
  }

  // A change that timed out may have gone through after all.
  const failure = change.variables?.active === user.active ? undefined : change.error?.message;
  return (
    <>
      <ErrorText message={failure} />
      {user.active ? (
        <ConfirmButton
          label="Deactivate"
          variant="danger"
          busy={change.isPending}
          question={{
            title: isMe ? 'Deactivate yourself?' : `Deactivate ${user.fullName}?`,
            message: consequences(user, isMe),
            confirmLabel: 'Yes, deactivate',
          }}
          onConfirm={() => setActive(false)}
        />
      ) : (
        <Button
          label="Reactivate"
          variant="secondary"
          busy={change.isPending}
          disabled={offline}
          onPress={() => setActive(true)}
        />
      )}
    </>
  );
}
