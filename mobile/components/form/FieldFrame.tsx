import { useEffect, useEffectEvent, useId, useRef, type ReactNode } from 'react';
import { View } from 'react-native';

import { ErrorText } from '@/components/ui/ErrorText';
import { Text } from '@/components/ui/Text';

import { useReveal } from './KeyboardSafeScroll';

export interface FieldFrameProps {
  label: string;
  hint?: string;
  error?: string;
  failedAttempt?: number;
  locked?: boolean;
  /** At the end of the line under the field, such as a counter. */
  aside?: ReactNode;
  className?: string;
}

/** What ties a control to its label and messages for screen readers. */
export interface ControlLabels {
  'aria-label': string;
  'aria-invalid': boolean;
  'aria-describedby'?: string;
  /** Phones ignore the two above, and read this after the label. */
  accessibilityHint?: string;
  'aria-disabled'?: boolean;
}

export const hintWith = (error?: string, hint?: string) => (error ? `Error: ${error}` : hint);

/** The outline that every kind of field shares. */
export function fieldBox(labels: ControlLabels): string {
  const border = labels['aria-invalid'] ? 'border-red' : 'border-line-strong';
  return `min-h-12 rounded-field border ${labels['aria-disabled'] ? 'bg-fill' : 'bg-white'} ${border}`;
}

/** A label above a control, and its hint or error below. */
export function FieldFrame(
  props: FieldFrameProps & { children: (labels: ControlLabels) => ReactNode },
) {
  const { label, hint, error, failedAttempt, locked, aside, className = '', children } = props;
  const messageId = useId();
  const frame = useRef<View>(null);
  const reveal = useEffectEvent(useReveal());
  useEffect(() => {
    if (failedAttempt && frame.current) reveal(frame.current);
  }, [failedAttempt]);

  return (
    <View ref={frame} className={`gap-1.5 ${className}`}>
      <Text size="small" weight="semibold">
        {label}
      </Text>
      {children({
        'aria-label': label,
        'aria-invalid': !!error,
        'aria-describedby': error || hint ? messageId : undefined,
        accessibilityHint: hintWith(error, hint),
        'aria-disabled': locked || undefined,
      })}
      {!!(error || hint || aside) && (
        <View className="flex-row gap-3">
          <View className="flex-1">
            <ErrorText id={messageId} message={error} />
            {!error && !!hint && (
              <Text id={messageId} size="small" tone="soft">
                {hint}
              </Text>
            )}
          </View>
          {aside}
        </View>
      )}
    </View>
  );
}
