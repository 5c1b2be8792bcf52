import { evaluate, useForm, useStore, type AnyFormApi } from '@tanstack/react-form';
import { useEffect, useEffectEvent, useState } from 'react';
import type { z } from 'zod';

import { reportOutcome } from '@/components/ui/Toast';
import type { ApiError } from '@/hooks/api/api-error';
import type { Change, ChangeStatus } from '@/hooks/api/writes/useChange';

/** What a form hands to each of its fields. */
export interface FieldBinding<Value> {
  value: Value;
  onChange: (value: Value) => void;
  onBlur?: () => void;
  error?: string;
  /** Changes when a submit fails on this field, which should then scroll into sight. */
  failedAttempt?: number;
  /** The form is being sent, so the field cannot change. */
  locked?: boolean;
}

/** What a submit button needs to know. */
export interface Submission {
  submit: () => void;
  status: ChangeStatus;
  /** Why the form as it stands was not saved, unless a field says so itself. */
  error?: Pick<ApiError, 'code' | 'message'>;
  /** The form as it stands got no verdict on its contents, so sending it again may work. */
  canRetry: boolean;
  hasUnsavedChanges: boolean;
}

interface Options<Values, Body, Result> {
  /** Flat values, named as the server names them, so that its refusals find their field. */
  defaultValues: Values;
  /** Checks the values, and turns them into the change's input. */
  schema: z.ZodType<Body>;
  change: Omit<Change<Body, Result>, 'input'>;
  /** Runs once nothing is unsaved, so it may leave the screen without a question. */
  onDone?: (result: Result) => void;
  /**
   * What was typed while a write was unconfirmed stays, if that write turns out to be saved, and
   * `onDone` does not run. Otherwise it is dropped, with a message.
   */
  keepsLaterEdits?: boolean;
}

type Issues = Partial<Record<string, { message: string }[]>>;

// No other field can mend these. Any other refusal may have been mended by any edit.
const refusalsOfOneField: ApiError['code'][] = ['duplicate', 'wrong_password', 'bad_setup_code'];

/** A form that a zod schema checks. Errors show on blur or submit, and clear when mended. */
export function useSchemaForm<Values extends object, Body, Result>(
  options: Options<Values, Body, Result>,
) {
  const { defaultValues, schema, change, onDone, keepsLaterEdits } = options;
  // A new object each time, which tells two sends of the same values apart.
  const [lastSend, setLastSend] = useState<{ values: Values }>();
  const sent = lastSend?.values;
  const [savedValues, setSavedValues] = useState<Values>();

  const form: AnyFormApi = useForm({
    defaultValues,
    canSubmitWhenInvalid: true,
    validators: { onChange: schema as z.ZodType<Body, Values> },
    onSubmit: ({ value }) => change.send(schema.parse(value), () => setLastSend({ values: value })),
  });
  const state = useStore(form.store, (current) => current);
  const values: Values = state.values;
  const status = sent ? change.status : 'idle';
  const editedSinceSent = !evaluate(values, sent);

  const [concluded, setConcluded] = useState<{ send: typeof lastSend; edited: boolean }>();
  if (status === 'saved' && concluded?.send !== lastSend) {
    setConcluded({ send: lastSend, edited: editedSinceSent });
    setSavedValues(keepsLaterEdits ? sent : values);
  }
  const finish = useEffectEvent((edited: boolean) => {
    if (edited) reportOutcome('What you sent first was saved. Your later changes were not sent.');
    if (!(edited && keepsLaterEdits)) onDone?.(change.result as Result);
  });
  useEffect(() => {
    if (concluded) finish(concluded.edited);
  }, [concluded]);

  const fieldNamed = (names: string[] = []) =>
    Object.keys(defaultValues).find((name) => names.includes(name)) as keyof Values | undefined;

  const attempts = state.submissionAttempts;
  const issues: Issues = state.errorMap.onChange ?? {};
  const issueWithoutField = Object.entries(issues).find(([name]) => !(name in values))?.[1]?.[0];

  const lastRefusal = status === 'refused' ? change.error : undefined;
  const refusedField = fieldNamed(lastRefusal?.field?.split('.'));
  const stillStands =
    refusedField && lastRefusal && refusalsOfOneField.includes(lastRefusal.code)
      ? evaluate(values[refusedField], sent?.[refusedField])
      : !editedSinceSent;
  const refusal = stillStands ? lastRefusal : undefined;

  // Fixed at each attempt, or mending one field would scroll to the next while the user types.
  const [invalid, setInvalid] = useState<{ attempt: number; field?: keyof Values }>();
  if (!state.isSubmitting && attempts > (invalid?.attempt ?? 0)) {
    setInvalid({ attempt: attempts, field: fieldNamed(Object.keys(issues)) });
  }
  const fieldAtFault = invalid?.field ?? refusedField;

  function field<Name extends keyof Values & string>(name: Name): FieldBinding<Values[Name]> {
    const shown = attempts > 0 || state.fieldMeta[name]?.isBlurred;
    const locked = status === 'sending';
    return {
      value: values[name],
      locked,
      onChange: (value) => void (locked || form.setFieldValue(name, value)),
      onBlur: () => {
        // Passing through an empty field is no mistake yet.
        if (!form.getFieldMeta(name)?.isDirty) return;
        form.setFieldMeta(name, (meta) => ({ ...meta, isBlurred: true }));
      },
      error:
        (shown ? issues[name]?.[0]?.message : undefined) ??
        (name === refusedField ? refusal?.message : undefined),
      failedAttempt: name === fieldAtFault ? invalid?.attempt : undefined,
    };
  }

  const formIssue = attempts > 0 ? issueWithoutField : undefined;
  const submission: Submission = {
    submit: () => void (status === 'sending' || form.handleSubmit()),
    status,
    error: formIssue
      ? { code: 'invalid', message: formIssue.message }
      : refusedField
        ? undefined
        : refusal,
    canRetry: (status === 'unconfirmed' && !editedSinceSent) || refusal?.code === 'not_saved',
    hasUnsavedChanges: !evaluate(values, savedValues ?? defaultValues),
  };

  /** Starts again from these values, with nothing unsaved and no error shown. */
  function restart(next: Values) {
    form.reset(next, { keepDefaultValues: true });
    change.reset();
    setLastSend(undefined);
    setSavedValues(next);
    setInvalid(undefined);
  }

  return { ...submission, values, field, restart };
}
