import { Pressable, View } from 'react-native';

import { Icon, type IconName } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { colors } from '@/constants/theme';
import { useIsNarrow } from '@/hooks/screen-room';

import { fieldBox, type ControlLabels } from './FieldFrame';

export interface FieldFaceProps {
  text: string;
  /** The text is a prompt, not a value. */
  empty?: boolean;
  /** Leads the text, where there is room. Without one, a chevron follows it. */
  icon?: IconName;
}

/** What a picker shows while it is closed. */
export function FieldFace({ text, empty, icon }: FieldFaceProps) {
  const narrow = useIsNarrow();
  return (
    <View aria-hidden className="grow flex-row items-center gap-2 px-3 py-2.5">
      {icon && !narrow && <Icon name={icon} size={18} color={colors.ink.faint} />}
      <Text size="input" tone={empty ? 'faint' : 'ink'} className="flex-1">
        {text}
      </Text>
      {!icon && <Icon name="chevron-down" size={18} color={colors.ink.soft} />}
    </View>
  );
}

/** A field that opens a picker. */
export function FieldButton(
  props: FieldFaceProps & { labels: ControlLabels; onPress: () => void },
) {
  const { labels, onPress, ...face } = props;
  return (
    <Pressable
      role="button"
      {...labels}
      aria-label={`${labels['aria-label']}: ${face.text}`}
      disabled={labels['aria-disabled']}
      onPress={onPress}
      className={`${fieldBox(labels)} active:bg-fill`}
    >
      <FieldFace {...face} />
    </Pressable>
  );
}
