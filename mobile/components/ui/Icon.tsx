import Ionicons from '@expo/vector-icons/Ionicons';
import { View } from 'react-native';

import { colors } from '@/constants/theme';

export type IconName = keyof typeof Ionicons.glyphMap;

interface Props {
  name: IconName;
  size?: number;
  color?: string;
}

/** Decoration only: the control around it carries the label. */
export function Icon({ name, size = 20, color = colors.blue.deep }: Props) {
  return (
    <View aria-hidden style={{ width: size, height: size }} className="items-center justify-center">
      <Ionicons name={name} size={size} color={color} />
    </View>
  );
}

export function IconDisc({ name, large }: { name: IconName; large?: boolean }) {
  return (
    <View
      className={`items-center justify-center rounded-full bg-blue-pale ${large ? 'h-14 w-14' : 'h-10 w-10'}`}
    >
      <Icon name={name} size={large ? 24 : 20} />
    </View>
  );
}
