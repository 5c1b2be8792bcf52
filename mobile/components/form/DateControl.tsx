import DateTimePicker from '@react-native-community/datetimepicker';
import { useState } from 'react';
import { Keyboard } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { colors } from '@/constants/theme';

import { FieldButton } from './FieldButton';
import { nativePickerProps } from './native-date-picker';
import type { DateControlProps } from './picker-props';

/** iOS: the calendar or the time wheel, in a sheet. */
export function DateControl(props: DateControlProps) {
  const [open, setOpen] = useState(false);
  function show() {
    Keyboard.dismiss();
    setOpen(true);
  }
  function accept() {
    // The picker reports changes only, so the value that it opened on has not arrived yet.
    if (!props.value) props.onChange(props.suggestion);
    setOpen(false);
  }
  return (
    <>
      <FieldButton labels={props.labels} {...props.face} onPress={show} />
      <Sheet title={props.labels['aria-label']} open={open} onClose={() => setOpen(false)}>
        <DateTimePicker
          {...nativePickerProps(props)}
          display={props.mode === 'date' ? 'inline' : 'spinner'}
          themeVariant="light"
          accentColor={colors.blue.DEFAULT}
          style={{ alignSelf: 'center' }}
        />
        <Button label="Done" onPress={accept} />
      </Sheet>
    </>
  );
}
