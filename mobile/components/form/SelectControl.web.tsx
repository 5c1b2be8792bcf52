import { View } from 'react-native';

import { FieldFace } from './FieldButton';
import { fieldBox } from './FieldFrame';
import { OptionPicker } from './OptionPicker';
import { selectFace, type SelectControlProps } from './picker-props';

const unseen = { position: 'absolute', width: '100%', height: '100%', opacity: 0 } as const;

/** The browser's select lies unseen over a face that matches the other fields. */
export function SelectControl<Value extends string>(props: SelectControlProps<Value>) {
  return (
    <View
      className={`${fieldBox(props.labels)} outline-2 outline-blue-bright focus-within:outline`}
    >
      <FieldFace {...selectFace(props)} />
      <OptionPicker {...props} style={unseen} />
    </View>
  );
}
