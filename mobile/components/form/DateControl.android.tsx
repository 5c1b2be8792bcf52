import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect } from 'react';

import { useLocked } from '@/hooks/auth/lock';

import { FieldButton } from './FieldButton';
import { nativePickerProps } from './native-date-picker';
import type { DateControlProps } from './picker-props';

export function DateControl(props: DateControlProps) {
  const locked = useLocked();
  // The dialog is a window of its own, above the lock.
  useEffect(() => {
    if (locked) void DateTimePickerAndroid.dismiss(props.mode);
  }, [locked, props.mode]);

  const show = () => DateTimePickerAndroid.open({ ...nativePickerProps(props), is24Hour: true });
  return <FieldButton labels={props.labels} {...props.face} onPress={show} />;
}
