import { useState, type ComponentProps } from 'react';

import { useOffline } from '@/hooks/api/connection';

import { Button, type ButtonProps } from './Button';
import { ConfirmSheet } from './ConfirmSheet';

export type Question = Pick<
  ComponentProps<typeof ConfirmSheet>,
  'title' | 'message' | 'confirmLabel' | 'dismissLabel'
>;

interface Props extends Omit<ButtonProps, 'onPress'> {
  question: Question;
  onConfirm: () => void;
  /** The change is made on the device. */
  worksOffline?: boolean;
}

/** A button for a change that is final: it asks first, and needs a connection. */
export function ConfirmButton({ question, onConfirm, disabled, worksOffline, ...button }: Props) {
  const offline = useOffline() && !worksOffline;
  const [asking, setAsking] = useState(false);
  return (
    <>
      <Button {...button} disabled={disabled || offline} onPress={() => setAsking(true)} />
      <ConfirmSheet
        {...question}
        open={asking}
        worksOffline={worksOffline}
        destructive={button.variant === 'danger'}
        onConfirm={onConfirm}
        onClose={() => setAsking(false)}
      />
    </>
  );
}
