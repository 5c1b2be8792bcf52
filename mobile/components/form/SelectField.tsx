import type { FieldBinding } from '@/hooks/useSchemaForm';

import { FieldFrame, type FieldFrameProps } from './FieldFrame';
import type { Option } from './picker-props';
import { SelectControl } from './SelectControl';

interface Props<Value extends string> extends FieldBinding<Value>, FieldFrameProps {
  /** An option with the value "" stands for no choice. */
  options: readonly Option<Value>[];
}

export function SelectField<Value extends string>(props: Props<Value>) {
  const { options, value, onChange, ...frame } = props;
  return (
    <FieldFrame {...frame}>
      {(labels) => <SelectControl {...{ labels, options, value, onChange }} />}
    </FieldFrame>
  );
}
