import { Pressable, View } from 'react-native';

import { ErrorText } from '@/components/ui/ErrorText';
import { Text } from '@/components/ui/Text';
import type { FieldBinding } from '@/hooks/useSchemaForm';

import { hintWith } from './FieldFrame';
import { onSpaceBar } from './space-bar';

interface Props extends FieldBinding<boolean> {
  label: string;
  hint?: string;
  disabled?: boolean;
}

/** The whole row is the switch, which makes it easy to hit. */
export function SwitchField(props: Props) {
  const { label, hint, value, onChange, error } = props;
  const disabled = props.disabled || props.locked;
  return (
    <View>
      <Pressable
        role="switch"
        aria-label={label}
        aria-checked={value}
        accessibilityHint={hintWith(error, hint)}
        disabled={disabled}
        onPress={() => onChange(!value)}
        className="min-h-11 flex-row items-center gap-3 active:opacity-70"
        {...onSpaceBar(() => onChange(!value), disabled)}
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
