import { Picker, type PickerProps } from '@react-native-picker/picker';

import type { SelectControlProps } from './picker-props';

/** The platform's own picker: a wheel on iOS, a dialog on Android, a select in a browser. */
export function OptionPicker<Value extends string>(
  props: SelectControlProps<Value> & Pick<PickerProps, 'style' | 'itemStyle' | 'numberOfLines'>,
) {
  const { labels, options, value, onChange, ...look } = props;
  return (
    <Picker
      {...labels}
      accessibilityLabel={labels['aria-label']}
      prompt={labels['aria-label']}
      enabled={!labels['aria-disabled']}
      selectedValue={value}
      onValueChange={(picked) => onChange(picked)}
      {...look}
    >
      {options.map((option) => (
        <Picker.Item key={option.value} {...option} />
      ))}
    </Picker>
  );
}
