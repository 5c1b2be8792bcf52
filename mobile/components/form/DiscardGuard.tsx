import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState } from 'react';
import { Keyboard } from 'react-native';

import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { useUnloadWarning } from '@/hooks/useUnloadWarning';

const unsavedInput = {
  title: 'Discard your changes?',
  message: 'What you entered here has not been saved.',
  confirmLabel: 'Discard',
  dismissLabel: 'Keep editing',
};

interface Props {
  active: boolean;
  /** Other words, where what would be lost is not typed input. */
  question?: typeof unsavedInput;
  onDiscard?: () => void;
}

/** Asks before the screen is left by any way: its button, back, a swipe or a reload. */
export function DiscardGuard({ active, question = unsavedInput, onDiscard }: Props) {
  const navigation = useNavigation();
  const [leaving, setLeaving] = useState<NavigationAction>();
  useUnloadWarning(active);
  usePreventRemove(active, ({ data }) => {
    Keyboard.dismiss();
    setLeaving(data.action);
  });
  return (
    <ConfirmSheet
      open={!!leaving}
      {...question}
      destructive
      onConfirm={() => {
        onDiscard?.();
        if (leaving) navigation.dispatch(leaving);
      }}
      onClose={() => setLeaving(undefined)}
    />
  );
}
