import { useOffline } from '@/hooks/api/connection';

import { Button } from './Button';
import { Sheet } from './Sheet';
import { Text } from './Text';

interface Props {
  open: boolean;
  title: string;
  message: string;
  confirmLabel: string;
  /** The way out, where "Go back" would be unclear. */
  dismissLabel?: string;
  destructive?: boolean;
  /** Confirming sends nothing to the server. */
  worksOffline?: boolean;
  onConfirm: () => void;
  onClose: () => void;
}

/** Asks before something final. It closes on either answer. */
export function ConfirmSheet({ open, title, message, onConfirm, onClose, ...look }: Props) {
  const offline = useOffline() && !look.worksOffline;
  function confirm() {
    // The button can still be hit while the sheet fades out.
    if (!open) return;
    onClose();
    onConfirm();
  }
  return (
    <Sheet title={title} open={open} onClose={onClose}>
      <Text tone="soft" className="pb-2">
        {message}
      </Text>
      {offline && (
        <Text size="small" weight="semibold" tone="amber">
          This needs a connection.
        </Text>
      )}
      <Button
        label={look.confirmLabel}
        variant={look.destructive ? 'danger' : 'primary'}
        disabled={offline}
        onPress={confirm}
      />
      <Button label={look.dismissLabel ?? 'Go back'} variant="link" onPress={onClose} />
    </Sheet>
  );
}
