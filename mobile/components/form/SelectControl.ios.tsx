import { useState } from 'react';
import { Keyboard } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { colors, typeScale } from '@/constants/theme';

import { FieldButton } from './FieldButton';
import { OptionPicker } from './OptionPicker';
import { linesFor, selectFace, type SelectControlProps } from './picker-props';

const wheelText = { color: colors.ink.DEFAULT, fontSize: typeScale.heading[0] };

/** The iOS picker is a tall wheel, so it opens in a sheet. */
export function SelectControl<Value extends string>(props: SelectControlProps<Value>) {
  const [open, setOpen] = useState(false);
  const close = () => setOpen(false);
  function show() {
    Keyboard.dismiss();
    setOpen(true);
  }
  return (
    <>
      <FieldButton labels={props.labels} {...selectFace(props)} onPress={show} />
      <Sheet title={props.labels['aria-label']} open={open} onClose={close}>
        <OptionPicker {...props} itemStyle={wheelText} numberOfLines={linesFor(props)} />
        <Button label="Done" onPress={close} />
      </Sheet>
    </>
  );
}
