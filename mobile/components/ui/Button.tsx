import { ActivityIndicator, Pressable, View } from 'react-native';

import { colors } from '@/constants/theme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';

const outlined = 'min-h-12 border border-line-strong bg-white';
const variants = {
  primary: { box: 'min-h-12 bg-navy', tone: 'white', color: colors.white },
  secondary: { box: outlined, tone: 'navy', color: colors.navy },
  danger: { box: outlined, tone: 'red', color: colors.red.DEFAULT },
  link: { box: 'min-h-11', tone: 'blue', color: colors.blue.DEFAULT },
} as const;

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof variants;
  icon?: IconName;
  busy?: boolean;
  disabled?: boolean;
  /** Says more than the label where several buttons share one. */
  spokenLabel?: string;
  className?: string;
}

export function Button(props: ButtonProps) {
  const { label, onPress, variant = 'primary', icon, busy, disabled, spokenLabel } = props;
  const { box, tone, color } = variants[variant];
  return (
    <Pressable
      role="button"
      aria-label={spokenLabel ?? label}
      aria-busy={busy}
      disabled={disabled || busy}
      onPress={() => onPress()}
      className={`flex-row items-center justify-center gap-2 rounded-field px-3 py-2.5 active:opacity-70 ${box} ${disabled ? 'opacity-40' : ''} ${props.className ?? ''}`}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={color} />
      ) : (
        icon && <Icon name={icon} color={color} />
      )}
      <Text weight="semibold" tone={tone} className="shrink text-center">
        {label}
      </Text>
    </Pressable>
  );
}

/** Buttons side by side, or stacked where large text leaves no room. Give each `grow`. */
export function ButtonRow({ children }: { children: React.ReactNode }) {
  return <View className="flex-row flex-wrap gap-2.5">{children}</View>;
}

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  look?: 'light' | 'onNavy' | 'bare';
  disabled?: boolean;
}

const discs = { light: 'bg-line', onNavy: 'bg-white/15', bare: '' };

export function IconButton({ icon, label, onPress, look = 'light', disabled }: IconButtonProps) {
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      className={`h-11 w-11 items-center justify-center rounded-full active:opacity-60 ${disabled ? 'opacity-40' : ''}`}
    >
      <View className={`h-9 w-9 items-center justify-center rounded-full ${discs[look]}`}>
        <Icon name={icon} color={look === 'onNavy' ? colors.white : colors.ink.DEFAULT} />
      </View>
    </Pressable>
  );
}
