import { evaluate, useForm, useStore, type AnyFormApi } from '@tanstack/react-form';
import { useEffect, useEffectEvent, useState } from 'react';
import type { z } from 'zod';

import { toApiError, type ApiError } from '@/hooks/api/api-error';

/** What a form hands to each of its fields. */
export interface FieldBinding<Value> {
  value: Value;
  onChange: (value: Value) => void;
  onBlur?: () => void;
  error?: string;
  /** Changes when a submit fails on this field, which should then scroll into sight. */
  failedAttempt?: number;
}

/** What a submit button needs to know. */
export interface Submission {
  submit: () => void;
  submitting: boolean;
  /** Why the last attempt failed, unless a field says so itself. */
  error?: string;
  /** The last attempt got no verdict, so sending the same again may work. */
  canRetry: boolean;
  hasUnsavedChanges: boolean;
}

interface Options<Values, Body, Result> {
  /** Flat values, named as the server names them, so that its refusals find their field. */
  defaultValues: Values;
  schema: z.ZodType<Body>;
  onSubmit: (body: Body) => Promise<Result>;
  /** Runs once nothing is unsaved, so it may leave the screen without a question. */
  onDone?: (result: Result) => void;
}

type Issues = Partial<Record<string, { message: string }[]>>;

/** A form that a zod schema checks. Errors show on blur or submit, and clear when mended. */
export function useSchemaForm<Values extends object, Body, Result>(
  options: Options<Values, Body, Result>,
) {
  const { defaultValues, schema, onSubmit, onDone } = options;
  const [refusal, setRefusal] = useState<{ error: ApiError; values: Values }>();
  const [done, setDone] = useState<{ result: Result; values: Values }>();
  const [fault, setFault] = useState<{ field?: string; attempt: number }>();

  const fieldNamed = (names: string[] = []) =>
    Object.keys(defaultValues).find((name) => names.includes(name));
  const blame = (names?: string[]) =>
    setFault((last) => ({ field: fieldNamed(names), attempt: (last?.attempt ?? 0) + 1 }));

  const form: AnyFormApi = useForm({
    defaultValues,
    canSubmitWhenInvalid: true,
    validators: { onChange: schema as z.ZodType<Body, Values> },
    onSubmitInvalid: ({ formApi }) => blame(Object.keys(formApi.state.errorMap.onChange ?? {})),
    onSubmit: async ({ value: values }) => {
      setRefusal(undefined);
      try {
        setDone({ result: await onSubmit(schema.parse(values)), values });
      } catch (thrown) {
        const error = toApiError(thrown);
        setRefusal({ error, values });
        blame(error.field?.split('.'));
      }
    },
  });
  const state = useStore(form.store, (current) => current);
  const values: Values = state.values;

  const finish = useEffectEvent((result: Result) => onDone?.(result));
  useEffect(() => {
    if (done) finish(done.result);
  }, [done]);

  const attempted = state.submissionAttempts > 0;
  const issues: Issues = state.errorMap.onChange ?? {};
  const refusedField = fieldNamed(refusal?.error.field?.split('.'));
  const standingRefusal = refusal?.values === values ? refusal.error : undefined;
  const issueWithoutField = Object.entries(issues).find(([name]) => !(name in values))?.[1]?.[0];

  function field<Name extends keyof Values & string>(name: Name): FieldBinding<Values[Name]> {
    const shown = attempted || state.fieldMeta[name]?.isBlurred;
    const refused = name === refusedField && refusal?.values[name] === values[name];
    return {
      value: values[name],
      onChange: (value) => form.setFieldValue(name, value),
      onBlur: () => {
        // Passing through an empty field is no mistake yet.
        if (!form.getFieldMeta(name)?.isDirty) return;
        form.setFieldMeta(name, (meta) => ({ ...meta, isBlurred: true }));
      },
      error:
        (shown ? issues[name]?.[0]?.message : undefined) ??
        (refused ? refusal?.error.message : undefined),
      failedAttempt: name === fault?.field ? fault.attempt : undefined,
    };
  }

  const submission: Submission = {
    submit: () => void (form.state.isSubmitting || form.handleSubmit()),
    submitting: state.isSubmitting,
    error:
      (attempted ? issueWithoutField?.message : undefined) ??
      (refusedField ? undefined : standingRefusal?.message),
    canRetry: !!standingRefusal?.isConnectionFailure,
    hasUnsavedChanges: !evaluate(values, done?.values ?? defaultValues),
  };
  return { ...submission, values, field };
}
