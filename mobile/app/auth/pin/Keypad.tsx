import { Pressable, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { colors } from '@/constants/theme';

export const DELETE_KEY = 'Backspace';

const rows = [
  ['1', '2', '3'],
  ['4', '5', '6'],
  ['7', '8', '9'],
  ['', '0', DELETE_KEY],
];

export function Keypad({ onKey, roomy }: { onKey: (key: string) => void; roomy: boolean }) {
  const keySize = `w-[76px] ${roomy ? 'min-h-16' : 'min-h-12'}`;
  return (
    <View className="gap-2.5">
      {rows.map((row) => (
        <View key={row.join()} className="flex-row gap-5">
          {row.map((key) =>
            key === '' ? (
              <View key={key} className={keySize} />
            ) : (
              <Pressable
                key={key}
                role="button"
                aria-label={key === DELETE_KEY ? 'Delete' : key}
                onPress={() => onKey(key)}
                className={`${keySize} items-center justify-center rounded-bar active:bg-line-strong ${key === DELETE_KEY ? '' : 'bg-fill'}`}
              >
                {key === DELETE_KEY ? (
                  <Icon name="backspace-outline" size={24} color={colors.ink.DEFAULT} />
                ) : (
                  <Text size="title" weight="bold">
                    {key}
                  </Text>
                )}
              </Pressable>
            ),
          )}
        </View>
      ))}
    </View>
  );
}
