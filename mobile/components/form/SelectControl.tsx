import { View } from 'react-native';

import { colors } from '@/constants/theme';
import { useLocked } from '@/hooks/auth/lock';

import { fieldBox } from './FieldFrame';
import { OptionPicker } from './OptionPicker';
import { linesFor, type SelectControlProps } from './picker-props';

/** Android's picker draws its own value and arrow. */
export function SelectControl<Value extends string>(props: SelectControlProps<Value>) {
  return (
    <View className={`${fieldBox(props.labels)} justify-center`}>
      <OptionPicker
        // Its dialog would stay above the lock, and closes with the picker that opened it.
        key={String(useLocked())}
        {...props}
        numberOfLines={linesFor(props)}
        style={{ color: props.value ? colors.ink.DEFAULT : colors.ink.faint }}
      />
    </View>
  );
}
