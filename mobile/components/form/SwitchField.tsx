import { Pressable, View } from 'react-native';

import { ErrorText } from '@/components/ui/ErrorText';
import { Text } from '@/components/ui/Text';
import type { FieldBinding } from '@/hooks/useSchemaForm';

interface Props extends FieldBinding<boolean> {
  label: string;
  hint?: string;
  disabled?: boolean;
}

/** The whole row is the switch, which makes it easy to hit. */
export function SwitchField({ label, hint, value, onChange, error, disabled }: Props) {
  // Browsers press a switch with the space bar; react-native-web only does so for buttons.
  const spaceBar = {
    onKeyDown(event: { key: string; preventDefault: () => void }) {
      if (event.key !== ' ' || disabled) return;
      event.preventDefault();
      onChange(!value);
    },
  };
  return (
    <View>
      <Pressable
        role="switch"
        aria-label={label}
        aria-checked={value}
        accessibilityHint={hint}
        disabled={disabled}
        onPress={() => onChange(!value)}
        className="min-h-11 flex-row items-center gap-3 active:opacity-70"
        {...spaceBar}
      >
        <View className="flex-1">
          <Text size="small" weight="semibold">
            {label}
          </Text>
          {!!hint && (
            <Text size="small" tone="soft">
              {hint}
            </Text>
          )}
        </View>
        <View
          className={`w-12 rounded-full p-0.5 ${value ? 'items-end bg-blue' : 'items-start bg-line-strong'} ${disabled ? 'opacity-50' : ''}`}
        >
          <View className="h-6 w-6 rounded-full bg-white" />
        </View>
      </Pressable>
      <ErrorText message={error} />
    </View>
  );
}
