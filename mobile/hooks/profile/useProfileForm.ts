import { phoneEntry, readPhone, type PhoneEntry } from '@employee-leave/core/phone';
import type { ProfileChanges } from '@employee-leave/core/schemas/people';
import { useEffect, useEffectEvent, useMemo, useState } from 'react';

import { toApiError } from '@/hooks/api/api-error';
import { useOffline } from '@/hooks/api/connection';
import { useSaveProfile } from '@/hooks/api/me';
import { useAccount } from '@/hooks/auth/account';
import { useSchemaForm, type FieldBinding, type Submission } from '@/hooks/useSchemaForm';

import { readDraft, updateDraft } from './draft';
import { changesSchema, noEdits } from './profile-edits';

/** The name and phone form. An untouched field shows the latest saved value, a touched one never. */
export function useProfileForm(onSaved: () => void) {
  const { me, org } = useAccount();
  const offline = useOffline();
  const saveProfile = useSaveProfile().mutateAsync;
  const [unconfirmed, setUnconfirmed] = useState<ProfileChanges>({});
  const schema = useMemo(() => changesSchema(unconfirmed), [unconfirmed]);

  async function save(changes: ProfileChanges) {
    try {
      await saveProfile(changes);
    } catch (error) {
      if (toApiError(error).isConnectionFailure) setUnconfirmed({ ...unconfirmed, ...changes });
      throw error;
    }
  }

  const form = useSchemaForm({ defaultValues: noEdits, schema, onSubmit: save, onDone: onSaved });
  const edits = form.values;
  const { data: changes } = schema.safeParse(edits);
  const unsaved = form.hasUnsavedChanges && (!changes || Object.keys(changes).length > 0);

  const restoreDraft = useEffectEvent(() => {
    const kept = readDraft(me.id).edits;
    if (kept?.fullName) form.field('fullName').onChange(kept.fullName);
    if (kept?.phone) form.field('phone').onChange(kept.phone);
  });
  useEffect(() => restoreDraft(), []);
  useEffect(
    () => updateDraft(me.id, { edits: unsaved ? edits : undefined }),
    [me.id, edits, unsaved],
  );

  const nameField = form.field('fullName');
  const name: FieldBinding<string> = {
    ...nameField,
    value: edits.fullName?.text ?? me.fullName,
    onChange: (text) => nameField.onChange({ was: me.fullName, ...edits.fullName, text }),
  };

  const phoneField = form.field('phone');
  const phone: FieldBinding<PhoneEntry> = {
    ...phoneField,
    value: edits.phone ?? phoneEntry(me.phone, org.country),
    onChange: ({ text, country }) =>
      phoneField.onChange({ was: me.phone, ...edits.phone, text, country }),
    onBlur: leavePhone,
  };

  /** Formats a good number, and shows what is wrong with any other. */
  function leavePhone() {
    if (!edits.phone) return;
    const { value, problem } = readPhone(edits.phone.text, edits.phone.country);
    if (problem) return phoneField.onBlur?.();
    const tidy = phoneEntry(value, edits.phone.country);
    if (tidy.text !== edits.phone.text || tidy.country !== edits.phone.country) {
      phone.onChange(tidy);
    }
  }

  const submission: Submission = {
    ...form,
    hasUnsavedChanges: unsaved,
    submit() {
      // The return key gets here even while the button is disabled.
      if (!unsaved || offline) return;
      // Formatting during the call would look like a further edit.
      leavePhone();
      form.submit();
    },
  };
  const discard = () => updateDraft(me.id, { edits: undefined });
  return { submission, name, phone, discard };
}
