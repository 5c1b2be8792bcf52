import { useEffect } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { create } from 'zustand';

import { colors, floatingShadow } from '@/constants/theme';
import { useAway, useLocked } from '@/hooks/auth/lock';
import { announce } from '@/utils/announce';
import { haptics } from '@/utils/haptics';

import { Icon } from './Icon';
import { Text } from './Text';

const CONFIRMATION_SHOWN_MS = 2500;
const OUTCOME_SHOWN_MS = 8000;
const ABOVE_TAB_BAR = 100;

interface Message {
  text: string;
  failed?: boolean;
  /** It is news, so it outlasts touches and later messages. */
  lasting?: boolean;
}

const useMessages = create<Message[]>(() => []);

const keepOnly = (isKept: (message: Message) => unknown) =>
  useMessages.setState((messages) => messages.filter(isKept), true);

function show(message: Message) {
  keepOnly(({ lasting, text }) => lasting && text !== message.text);
  useMessages.setState((messages) => [...messages, message], true);
  if (message.failed) haptics.failure();
  else haptics.success();
}

/** Confirms what the user has just done: briefly on screen, aloud, and with a haptic. */
export const confirmSuccess = (text: string) => show({ text });

/** Tells what became of something that the user is no longer watching. */
export const reportOutcome = (text: string, { failed = false } = {}) =>
  show({ text, failed, lasting: true });

/** A confirmation gives way to the next touch, or it would seem to speak of the next screen. */
export function dismissConfirmation() {
  if (useMessages.getState().some(({ lasting }) => !lasting)) keepOnly(({ lasting }) => lasting);
}

function Bubble({ message }: { message: Message }) {
  const [locked, away] = [useLocked(), useAway()];
  const canBeRead = !locked && !away;
  useEffect(() => {
    if (!canBeRead) return;
    announce(message.text);
    const shownMs = message.lasting ? OUTCOME_SHOWN_MS : CONFIRMATION_SHOWN_MS;
    const timer = setTimeout(() => keepOnly((other) => other !== message), shownMs);
    return () => clearTimeout(timer);
  }, [message, canBeRead]);

  return (
    <View
      className="max-w-full flex-row items-center gap-2 rounded-bar bg-ink px-4 py-2.5"
      style={{ boxShadow: floatingShadow }}
    >
      {message.failed ? (
        <Icon name="alert-circle" color={colors.red.line} />
      ) : (
        <Icon name="checkmark-circle" color={colors.green.line} />
      )}
      <Text weight="semibold" tone="white" className="shrink">
        {message.text}
      </Text>
    </View>
  );
}

export function Toast() {
  const messages = useMessages();
  const insets = useSafeAreaInsets();
  // Those left from the last session are not for this user.
  useEffect(() => keepOnly(() => false), []);

  return (
    <View
      role="status"
      className="absolute inset-x-4 items-center gap-2"
      style={{ bottom: insets.bottom + ABOVE_TAB_BAR, pointerEvents: 'none' }}
    >
      {messages.map((message) => (
        <Bubble key={message.text} message={message} />
      ))}
    </View>
  );
}
