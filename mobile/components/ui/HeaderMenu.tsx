import { useState } from 'react';
import { Pressable, View } from 'react-native';

import { colors } from '@/constants/theme';

import { RowCard } from './Card';
import { Icon } from './Icon';
import { Row } from './Row';
import type { ChoiceProps } from './Segments';
import { Sheet } from './Sheet';
import { Text } from './Text';

/** A pill on a navy header that opens its choices in a sheet. */
export function HeaderMenu<Value>({ label, options, value, onChange }: ChoiceProps<Value>) {
  const [open, setOpen] = useState(false);
  const chosen = options.find((option) => option.value === value)?.label;
  return (
    <>
      <Pressable
        role="button"
        aria-label={`${label}: ${chosen}`}
        onPress={() => setOpen(true)}
        className="min-h-11 justify-center active:opacity-70"
      >
        <View className="flex-row items-center gap-1 rounded-full border border-white/30 bg-white/15 px-3 py-1.5">
          <Text size="small" weight="semibold" tone="white">
            {chosen}
          </Text>
          <Icon name="chevron-down" size={14} color={colors.white} />
        </View>
      </Pressable>
      <Sheet title={label} open={open} onClose={() => setOpen(false)}>
        <RowCard>
          {options.map((option) => (
            <Row
              key={option.label}
              title={option.label}
              trailing={option.value === value && <Icon name="checkmark" />}
              chevron={false}
              onPress={() => {
                setOpen(false);
                onChange(option.value);
              }}
            />
          ))}
        </RowCard>
      </Sheet>
    </>
  );
}
