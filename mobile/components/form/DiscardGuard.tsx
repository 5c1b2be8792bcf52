import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState } from 'react';
import { Keyboard } from 'react-native';

import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import type { ChangeStatus } from '@/hooks/api/writes/useChange';
import { useUnloadWarning } from '@/hooks/useUnloadWarning';

import { MAY_BE_SAVED } from './ChangeStatus';

const unsavedInput = {
  title: 'Discard your changes?',
  message: 'What you entered here has not been saved.',
  confirmLabel: 'Discard',
  dismissLabel: 'Keep editing',
};

const outcomeUnknown = {
  title: 'Close without waiting?',
  message: `${MAY_BE_SAVED}. You will get a message when the server has answered.`,
  confirmLabel: 'Close anyway',
  dismissLabel: 'Wait',
};

interface Props {
  active: boolean;
  /** Of the write that sends what was entered. */
  status?: ChangeStatus;
  /** Other words, where what would be lost is not typed input. */
  question?: typeof unsavedInput;
  onDiscard?: () => void;
}

/** Asks before the screen is left by any way: its button, back, a swipe or a reload. */
export function DiscardGuard({ active, status, question = unsavedInput, onDiscard }: Props) {
  const navigation = useNavigation();
  const [leaving, setLeaving] = useState<NavigationAction>();
  const underWay = status === 'sending' || status === 'unconfirmed';
  if (leaving && !active) setLeaving(undefined);
  useUnloadWarning(active);
  usePreventRemove(active, ({ data }) => {
    Keyboard.dismiss();
    setLeaving(data.action);
  });
  return (
    <ConfirmSheet
      open={!!leaving}
      {...(underWay ? outcomeUnknown : question)}
      destructive={!underWay}
      worksOffline
      onConfirm={() => {
        onDiscard?.();
        if (leaving) navigation.dispatch(leaving);
      }}
      onClose={() => setLeaving(undefined)}
    />
  );
}
