import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { colors } from '@/constants/theme';
import { useIsCramped } from '@/hooks/screen-room';

import { Icon } from './Icon';
import { Text } from './Text';

interface Props {
  title: string;
  subtitle?: string;
  /** An icon or an avatar. It gives its room to very large text. */
  leading?: ReactNode;
  /** A pill or a figure. */
  trailing?: ReactNode;
  /** By default, a row that can be pressed shows one unless it has `trailing`. */
  chevron?: boolean;
  /** Marks a change that the user has not opened yet. */
  unseen?: boolean;
  /** Further lines under the subtitle. */
  children?: ReactNode;
  onPress?: () => void;
}

const layout = 'min-h-12 flex-row items-center gap-3 px-3.5 py-3';

export function Row(props: Props) {
  const { title, subtitle, leading, trailing, unseen, children, onPress } = props;
  const { chevron = !trailing } = props;
  const cramped = useIsCramped();
  const content = (
    <>
      {leading && !cramped && (
        <View className={children ? 'self-start' : 'self-center'}>{leading}</View>
      )}
      <View className="flex-1 flex-row flex-wrap items-center justify-between gap-x-2 gap-y-1">
        {/* Not `shrink`: a phone starts a row's only flexible child at no width, and never wraps it. */}
        <View className="max-w-full grow basis-[7rem]">
          <View className="flex-row items-center gap-1.5">
            {unseen && (
              <View
                role="img"
                accessible
                aria-label="New"
                className="h-2.5 w-2.5 rounded-full bg-red"
              />
            )}
            <Text weight="semibold" className="min-w-0 shrink">
              {title}
            </Text>
          </View>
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
