import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { colors } from '@/constants/theme';

import { Icon } from './Icon';
import { Text } from './Text';

interface Props {
  title: string;
  subtitle?: string;
  /** An icon or an avatar. */
  leading?: ReactNode;
  /** A pill or a figure. */
  trailing?: ReactNode;
  /** By default, a row that can be pressed shows one unless it has `trailing`. */
  chevron?: boolean;
  /** Further lines under the subtitle. */
  children?: ReactNode;
  onPress?: () => void;
}

const layout = 'min-h-12 flex-row items-center gap-3 px-3.5 py-3';

export function Row(props: Props) {
  const { title, subtitle, leading, trailing, chevron = !trailing, children, onPress } = props;
  const content = (
    <>
      {leading && <View className={children ? 'self-start' : 'self-center'}>{leading}</View>}
      <View className="flex-1 flex-row flex-wrap items-center justify-between gap-x-2 gap-y-1">
        <View className="shrink grow basis-[7rem]">
          <Text weight="semibold" className="max-w-full self-start">
            {title}
          </Text>
          {!!subtitle && (
            <Text size="small" tone="soft" className="max-w-full self-start">
              {subtitle}
            </Text>
          )}
          {children}
        </View>
        {trailing}
      </View>
    </>
  );
  if (!onPress) return <View className={layout}>{content}</View>;
  return (
    <Pressable
      role="button"
      onPress={() => onPress()}
      className={`${layout} -outline-offset-2 active:bg-fill`}
    >
      {content}
      {chevron && <Icon name="chevron-forward" size={18} color={colors.ink.faint} />}
    </Pressable>
  );
}
