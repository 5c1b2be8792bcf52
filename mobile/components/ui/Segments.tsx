import { Pressable, View } from 'react-native';

import { useIsNarrow } from '@/hooks/screen-room';

import { tabRole } from './tab-role';
import { Text } from './Text';

export interface ChoiceProps<Value> {
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

/** Underlined tabs at the top of a card. They wrap where they do not fit, so none is out of sight. */
export function Segments<Value>({ label, options, value, onChange }: ChoiceProps<Value>) {
  const tight = useIsNarrow() && options.length > 3;
  return (
    <View role="tablist" aria-label={label} className="flex-row flex-wrap border-b border-fill">
      {options.map((option, index) => {
        const selected = option.value === value;
        return (
          <Pressable
            key={option.label}
            {...tabRole(index + 1, options.length)}
            aria-selected={selected}
            onPress={() => onChange(option.value)}
            className={`min-h-11 min-w-11 grow items-center justify-end -outline-offset-2 active:bg-fill ${tight ? 'px-0.5' : 'px-1.5'}`}
          >
            <View className={`border-b-2 py-3 ${selected ? 'border-navy' : 'border-transparent'}`}>
              <Text
                size={tight ? 'caption' : 'small'}
                weight="semibold"
                tone={selected ? 'navy' : 'faint'}
              >
                {option.label}
              </Text>
            </View>
          </Pressable>
        );
      })}
    </View>
  );
}
