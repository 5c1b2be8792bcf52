import { asciiDigits } from '@employee-leave/core/digits';
import { useRef, useState, type ReactNode } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';

import { ErrorText } from '@/components/ui/ErrorText';
import { Icon } from '@/components/ui/Icon';
import { useBottomClearance } from '@/components/ui/ScrollBody';
import { Heading, Text } from '@/components/ui/Text';
import { colors } from '@/constants/theme';
import { PIN_LENGTH } from '@/hooks/auth/pin';
import { haptics } from '@/utils/haptics';

import { DELETE_KEY, Keypad } from './Keypad';
import { useTypedKeys } from './useTypedKeys';

/** On a shorter screen the icon gives way, so that the whole keypad shows. */
const ROOMY_HEIGHT = 740;

const centred = {
  flexGrow: 1,
  alignItems: 'center',
  justifyContent: 'center',
  gap: 8,
  padding: 16,
} as const;

interface Props {
  title: string;
  subtitle?: string;
  error?: string;
  /** Shown where the error would be, while there is none. */
  note?: string;
  /** No key counts until this settles, so that two checks never run at once. */
  onComplete: (pin: string) => Promise<void> | void;
  /** Under the keypad. */
  children?: ReactNode;
}

export function PinEntry({ title, subtitle, error, note, onComplete, children }: Props) {
  // Keys can arrive faster than renders, so the digits are read from a ref.
  const digits = useRef('');
  const [length, setLength] = useState(0);
  const [failure, setFailure] = useState<string>();

  function enter(pin: string) {
    digits.current = pin;
    setLength(pin.length);
  }

  async function onKey(key: string) {
    if (digits.current.length === PIN_LENGTH) return;
    if (key === DELETE_KEY) return enter(digits.current.slice(0, -1));
    const digit = asciiDigits(key);
    if (!/^\d$/.test(digit)) return;
    haptics.tap();
    enter(digits.current + digit);
    if (digits.current.length < PIN_LENGTH) return;
    try {
      setFailure(undefined);
      await onComplete(digits.current);
    } catch {
      setFailure('This device could not read or store the PIN. Try again.');
    }
    enter('');
  }
  useTypedKeys(onKey);
  const roomy = useWindowDimensions().height >= ROOMY_HEIGHT;

  return (
    <ScrollView contentContainerStyle={{ ...centred, paddingBottom: useBottomClearance() }}>
      {roomy && (
        <View className="mb-2 h-20 w-20 items-center justify-center rounded-bar bg-blue-tint">
          <Icon name="lock-closed-outline" size={38} color={colors.blue.DEFAULT} />
        </View>
      )}
      <Heading size={roomy ? 'display' : 'title'} tone="navy" className="text-center">
        {title}
      </Heading>
      <Text tone="soft" numberOfLines={2} className="max-w-full text-center">
        {subtitle}
      </Text>
      <View
        accessible
        role="img"
        aria-label={`${length} of ${PIN_LENGTH} digits entered`}
        className="flex-row gap-3.5 pt-4"
      >
        {Array.from({ length: PIN_LENGTH }, (_, index) => (
          <View
            key={index}
            className={`h-4 w-4 rounded-full border-2 border-navy ${index < length ? 'bg-navy' : ''}`}
          />
        ))}
      </View>
      <View className="min-h-9 max-w-full justify-center">
        <ErrorText message={failure ?? error} />
        {!failure && !error && !!note && (
          <Text size="small" tone="amber">
            {note}
          </Text>
        )}
      </View>
      <Keypad onKey={onKey} roomy={roomy} />
      {children}
    </ScrollView>
  );
}
