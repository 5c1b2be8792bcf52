import { View } from 'react-native';

import { FieldFace } from './FieldButton';
import { fieldBox } from './FieldFrame';
import type { DateControlProps } from './picker-props';

/** The browser's own input lies over the face, and shows itself while it has the focus. */
export function DateControl({ labels, face, mode, value, onChange, range }: DateControlProps) {
  const { accessibilityHint: _forPhones, ...ariaLabels } = labels;
  return (
    <View className={fieldBox(labels)}>
      <FieldFace {...face} />
      <input
        {...ariaLabels}
        disabled={labels['aria-disabled']}
        type={mode}
        value={value}
        min={range?.startDate}
        // Without a limit, browsers take years of six digits.
        max={mode === 'date' ? (range?.endDate ?? '9998-12-31') : undefined}
        onChange={(event) => onChange(event.target.value)}
        onClick={(event) => event.currentTarget.showPicker()}
        className="absolute inset-0 h-full w-full rounded-field bg-white px-2 font-regular text-body text-ink opacity-0 outline-blue-bright focus:opacity-100"
      />
    </View>
  );
}
