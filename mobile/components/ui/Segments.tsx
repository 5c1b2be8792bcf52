import { Pressable, ScrollView, View } from 'react-native';

import { Text } from './Text';

export interface ChoiceProps<Value> {
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

/** Underlined tabs at the top of a card. They scroll where they do not fit. */
export function Segments<Value>({ label, options, value, onChange }: ChoiceProps<Value>) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      className="border-b border-fill"
      contentContainerClassName="grow"
    >
      <View role="tablist" aria-label={label} className="grow flex-row">
        {options.map((option) => {
          const selected = option.value === value;
          return (
            <Pressable
              key={option.label}
              role="tab"
              aria-selected={selected}
              onPress={() => onChange(option.value)}
              className="min-h-11 min-w-11 grow items-center justify-end px-1.5 -outline-offset-2 active:bg-fill"
            >
              <View
                className={`border-b-2 py-3 ${selected ? 'border-navy' : 'border-transparent'}`}
              >
                <Text size="small" weight="semibold" tone={selected ? 'navy' : 'faint'}>
                  {option.label}
                </Text>
              </View>
            </Pressable>
          );
        })}
      </View>
    </ScrollView>
  );
}
